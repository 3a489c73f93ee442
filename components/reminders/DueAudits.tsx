import { useIsFocused } from "@react-navigation/native";
import RotateCw from "lucide-react-native/icons/rotate-cw";

import { Banner } from "@/components/ui/Banner";
import { RowGroup } from "@/components/ui/RowGroup";
import { SectionLabel } from "@/components/ui/SectionLabel";
import type { ActionFilter } from "@/services/actions/actionQueries";
import { useListAuditSchedulesQuery } from "@/store/auditSchedulesApi";

import { DueAuditRow } from "./DueAuditRow";

/** The areas whose 5S audit is due. They are listed with the open actions only. */
export function DueAudits({ filter }: { filter: ActionFilter }) {
  const { state, today, ownerId } = filter;
  const {
    data: entries = [],
    isError,
    refetch,
  } = useListAuditSchedulesQuery(undefined, { skip: !useIsFocused() });

  if (state !== "open") return null;
  if (isError) {
    return (
      <Banner
        tone="warning"
        icon={RotateCw}
        title="Due audits did not load"
        message="Tap to try again."
        onPress={refetch}
      />
    );
  }
  const dueEntries = entries.flatMap((entry) => {
    const { dueDate, schedule } = entry;
    const isInScope = !ownerId || schedule.data.ownerId === ownerId;
    return isInScope && dueDate && dueDate <= today ? { entry, dueDate } : [];
  });
  if (dueEntries.length === 0) return null;
  return (
    <>
      <SectionLabel>5S audits due</SectionLabel>
      <RowGroup>
        {dueEntries.map((props) => (
          <DueAuditRow key={props.entry.schedule.id} today={today} {...props} />
        ))}
      </RowGroup>
    </>
  );
}
