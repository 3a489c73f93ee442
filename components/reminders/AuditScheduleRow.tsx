import { getAreaKey } from "@taktwell/domain";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import { useState } from "react";

import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { useSite } from "@/hooks/useSite";
import { useListAuditSchedulesQuery } from "@/store/auditSchedulesApi";
import type { SiteRecord } from "@/types/records";
import { formatDate } from "@/utils/dates";
import { joinDetails } from "@/utils/text";

import { formatInterval } from "./auditIntervals";
import { AuditScheduleSheet } from "./AuditScheduleSheet";

/** Shows and sets how often `area` is audited. */
export function AuditScheduleRow({ area }: { area: string }) {
  const { canEdit } = useSite();
  const { data: entries } = useListAuditSchedulesQuery();
  const [editing, setEditing] = useState<{
    schedule?: SiteRecord<"five_s_schedule">;
  } | null>(null);
  const { schedule, dueDate } =
    entries?.find(
      (entry) => getAreaKey(entry.schedule.data.area) === getAreaKey(area),
    ) ?? {};

  if (!entries || (!canEdit && !dueDate)) return null;
  return (
    <>
      <RowGroup>
        <ListRow
          icon={CalendarClock}
          tone="success"
          title="Repeat this audit"
          subtitle={joinDetails(
            formatInterval(schedule?.data.intervalDays ?? null),
            dueDate && `Next on ${formatDate(dueDate)}`,
          )}
          onPress={canEdit ? () => setEditing({ schedule }) : undefined}
        />
      </RowGroup>
      {editing && (
        <AuditScheduleSheet
          area={area}
          schedule={editing.schedule}
          onClose={() => setEditing(null)}
        />
      )}
    </>
  );
}
