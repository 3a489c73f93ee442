import { STANDARD_CHECKLIST } from "@taktwell/domain";
import ListChecks from "lucide-react-native/icons/list-checks";

import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { Screen } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import { useRecords } from "@/hooks/useRecords";
import { getChecklistTitle } from "@/services/tools/five-s/auditText";
import type { ScreenProps } from "@/types/navigation";
import { formatCount } from "@/utils/numbers";

export function ChecklistListScreen({
  navigation,
}: ScreenProps<"FiveSChecklistList">) {
  const checklists = useRecords({
    type: "five_s_checklist",
    order: "descending",
  });
  return (
    <Screen title="Checklists" subtitle="5S audits">
      <RowGroup>
        {checklists?.map(({ id, data }) => (
          <ListRow
            key={id}
            icon={ListChecks}
            tone="success"
            title={getChecklistTitle(data)}
            subtitle={formatCount(data.questions.length, "question")}
            onPress={() => navigation.navigate("FiveSChecklist", { id })}
          />
        ))}
        <ListRow
          icon={ListChecks}
          tone="neutral"
          title={STANDARD_CHECKLIST.name}
          subtitle={`${formatCount(STANDARD_CHECKLIST.questions.length, "question")} · Built in`}
          onPress={() => navigation.navigate("FiveSChecklist")}
        />
      </RowGroup>
      <Text variant="caption">
        Copy a checklist to word the questions your way. An audit keeps the
        questions it was started with.
      </Text>
    </Screen>
  );
}
