import { skipToken } from "@reduxjs/toolkit/query";
import FileQuestion from "lucide-react-native/icons/file-question-mark";
import { useState } from "react";

import { RecordLoader } from "@/components/records/RecordLoader";
import { EmptyState } from "@/components/ui/EmptyState";
import { ErrorState } from "@/components/ui/ErrorState";
import { Screen } from "@/components/ui/Screen";
import { Skeleton } from "@/components/ui/Skeleton";
import { ViewOnlyState } from "@/components/ui/ViewOnlyState";
import { useSite } from "@/hooks/useSite";
import type { Characteristic, Subgroup } from "@/services/tools/spc/types";
import { useGetSubgroupQuery } from "@/store/spcApi";
import type { ScreenProps } from "@/types/navigation";

import { SubgroupForm } from "./SubgroupForm";

interface SubgroupEntryProps {
  characteristic: Characteristic;
  subgroupId?: string;
}

function SubgroupEntry({ characteristic, subgroupId }: SubgroupEntryProps) {
  const { canEdit } = useSite();
  const [next, setNext] = useState<{
    entryIndex: number;
    defaults: Partial<Subgroup["data"]>;
  }>({
    entryIndex: 0,
    defaults: {},
  });
  const { data, isError, refetch } = useGetSubgroupQuery(
    subgroupId ? { characteristic, subgroupId } : skipToken,
  );
  const { name, chartType, subgroupSize } = characteristic.data;

  if (canEdit && (!subgroupId || data)) {
    return (
      <SubgroupForm
        // The fields follow the chart's shape, which a sync can change while it has no data.
        key={[next.entryIndex, chartType ?? "xbar_r", subgroupSize].join()}
        characteristic={characteristic}
        subgroup={data?.subgroup}
        defaults={next.defaults}
        onNext={(defaults) =>
          setNext({ entryIndex: next.entryIndex + 1, defaults })
        }
      />
    );
  }

  function renderState() {
    if (!canEdit) {
      return <ViewOnlyState />;
    }
    if (isError) return <ErrorState onRetry={refetch} />;
    if (data === undefined) return <Skeleton />;
    return (
      <EmptyState
        icon={FileQuestion}
        tone="neutral"
        title="No longer here"
        message="It was deleted. Look in the trash to restore it."
      />
    );
  }
  return <Screen title={name}>{renderState()}</Screen>;
}

export function SubgroupEntryScreen({ route }: ScreenProps<"SubgroupEntry">) {
  const { id, subgroupId } = route.params;
  return (
    <RecordLoader type="characteristic" id={id}>
      {({ root }) => (
        <SubgroupEntry characteristic={root} subgroupId={subgroupId} />
      )}
    </RecordLoader>
  );
}
