import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { SectionLabel } from "@/components/ui/SectionLabel";
import { TOOL_ICONS } from "@/config/toolIcons";
import { getStatusConfig, TOOLS } from "@/config/tools";
import { useOpenRecord } from "@/hooks/useAppNavigation";
import { useToday } from "@/hooks/useToday";
import type { MachineOverview } from "@/services/machines/loadMachineOverview";
import { formatDate } from "@/utils/dates";
import { joinDetails } from "@/utils/text";

import { CharacteristicRow } from "./CharacteristicRow";
import { MachineActions } from "./MachineActions";

/** The records of other tools that belong to a machine. An empty section is left out. */
export function MachineRecords({ overview }: { overview: MachineOverview }) {
  const openRecord = useOpenRecord();
  const today = useToday();
  const { characteristics, procedures, openProblems, openActions } = overview;
  return (
    <>
      {characteristics.length > 0 && (
        <SectionLabel>Characteristics</SectionLabel>
      )}
      <RowGroup>
        {characteristics.map((summary) => (
          <CharacteristicRow key={summary.id} summary={summary} />
        ))}
      </RowGroup>

      {procedures.length > 0 && <SectionLabel>Lockout procedures</SectionLabel>}
      <RowGroup>
        {procedures.map(({ id, type, title, status, detail }) => (
          <ListRow
            key={id}
            icon={TOOL_ICONS.loto_procedure}
            tone={TOOLS.loto_procedure.tone}
            title={title}
            subtitle={joinDetails(
              getStatusConfig("loto_procedure", status).label,
              detail.reviewDate < today
                ? "Review overdue"
                : `Review due ${formatDate(detail.reviewDate)}`,
            )}
            onPress={() => openRecord({ type, id })}
          />
        ))}
      </RowGroup>

      {openProblems.length > 0 && <SectionLabel>Open problems</SectionLabel>}
      <RowGroup>
        {openProblems.map(({ type, summary }) => (
          <ListRow
            key={summary.id}
            icon={TOOL_ICONS[type]}
            tone={TOOLS[type].tone}
            title={summary.title}
            subtitle={joinDetails(
              summary.number,
              getStatusConfig(type, summary.status).label,
            )}
            onPress={() => openRecord(summary)}
          />
        ))}
      </RowGroup>

      <MachineActions entries={openActions} />
    </>
  );
}
