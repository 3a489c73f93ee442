import { RecordLoader } from "@/components/records/RecordLoader";
import { RecordNotices } from "@/components/records/RecordNotices";
import { RecordScreen } from "@/components/records/RecordScreen";
import { RecordSections } from "@/components/records/RecordSections";
import type { ScreenProps } from "@/types/navigation";

export function MachineScreen({ route }: ScreenProps<"Machine">) {
  return (
    <RecordLoader type="machine" id={route.params.id}>
      {(tree) => (
        <RecordScreen tree={tree} subtitle={tree.root.data.area}>
          <RecordNotices tree={tree} />
          <RecordSections tree={tree} />
        </RecordScreen>
      )}
    </RecordLoader>
  );
}
