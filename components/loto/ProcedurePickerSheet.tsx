import { IconTile } from "@/components/ui/IconTile";
import { OptionSheet } from "@/components/ui/OptionSheet";
import { TOOL_ICONS } from "@/config/toolIcons";
import { getStatusConfig } from "@/config/tools";
import { useOpenRecord } from "@/hooks/useAppNavigation";
import type { RecordSummary } from "@/types/records";
import { joinDetails } from "@/utils/text";

interface ProcedurePickerSheetProps {
  procedures: RecordSummary[];
  onClose(): void;
}

/** Opens the procedure, so that its hazards are read before the lockout starts. */
export function ProcedurePickerSheet(props: ProcedurePickerSheetProps) {
  const openRecord = useOpenRecord();
  const options = props.procedures
    .map(({ id, title, number, status }) => ({
      value: id,
      label: title,
      leading: (
        <IconTile
          icon={TOOL_ICONS.loto_procedure}
          tone="neutral"
          size="small"
        />
      ),
      description: joinDetails(
        number,
        getStatusConfig("loto_procedure", status).label,
      ),
    }))
    .sort((left, right) => left.label.localeCompare(right.label));
  return (
    <OptionSheet
      title="Which equipment?"
      options={options}
      value={undefined}
      onSelect={(id) => openRecord({ type: "loto_procedure", id })}
      onClose={props.onClose}
    />
  );
}
