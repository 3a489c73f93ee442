import { buildAuditAnswers, STANDARD_CHECKLIST } from "@taktwell/domain";

import { Button } from "@/components/ui/Button";
import { ListRow } from "@/components/ui/ListRow";
import { TOOL_ICONS } from "@/config/toolIcons";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useRecords } from "@/hooks/useRecords";
import { useRecordWriter } from "@/hooks/useRecordWriter";
import { useSite } from "@/hooks/useSite";
import type { AuditScheduleEntry } from "@/services/reminders/loadAuditSchedules";
import { formatShortDate } from "@/utils/dates";
import { joinDetails } from "@/utils/text";

interface DueAuditRowProps {
  entry: AuditScheduleEntry;
  dueDate: string;
  today: string;
}

export function DueAuditRow({ entry, dueDate, today }: DueAuditRowProps) {
  const navigation = useAppNavigation();
  const { canEdit, getMemberName } = useSite();
  const { createRecord } = useRecordWriter();
  const checklists = useRecords({ type: "five_s_checklist" });
  const { schedule, latestAudit, isInProgress } = entry;
  const { area, ownerId } = schedule.data;
  const verb = isInProgress ? "Continue" : "Start";

  /** Uses the checklist of the area's last audit, unless it was deleted or emptied. */
  function createAudit() {
    const checklist = checklists?.find(
      ({ id, data }) =>
        id === latestAudit?.data.checklistId && data.questions.length > 0,
    );
    const { questions } = checklist?.data ?? STANDARD_CHECKLIST;
    return createRecord({
      type: "audit_5s",
      data: {
        area,
        date: today,
        checklistId: checklist?.id ?? null,
        scores: buildAuditAnswers(questions),
      },
    });
  }

  async function openAudit() {
    const id = isInProgress ? latestAudit?.id : await createAudit();
    if (id) navigation.navigate("FiveSQuestion", { id });
  }

  return (
    <ListRow
      icon={TOOL_ICONS.audit_5s}
      tone={dueDate < today ? "danger" : "warning"}
      title={area}
      subtitle={joinDetails(
        dueDate < today ? `Due since ${formatShortDate(dueDate)}` : "Due today",
        ownerId && getMemberName(ownerId),
      )}
      trailing={
        canEdit &&
        checklists && (
          <Button
            label={verb}
            accessibilityLabel={`${verb} the audit of ${area}`}
            variant="secondary"
            size="compact"
            onPress={openAudit}
          />
        )
      }
    />
  );
}
