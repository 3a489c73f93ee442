import type { OeeAnalysis } from "@taktwell/domain";

import { Card } from "@/components/ui/Card";
import { LabelledBar } from "@/components/ui/ProgressBar";
import { Text } from "@/components/ui/Text";
import { formatPercent } from "@/utils/numbers";
import { formatTarget } from "@/utils/oee/formatOee";
import { joinDetails } from "@/utils/text";

export function MachineComparisonCard({
  machines,
}: Pick<OeeAnalysis, "machines">) {
  if (machines.length < 2) return null;
  const rankedMachines = [...machines].sort(
    (left, right) => (left.result.oee ?? 0) - (right.result.oee ?? 0),
  );
  return (
    <Card
      title="By machine"
      accessory={<Text variant="caption">Lowest first</Text>}
    >
      {rankedMachines.map(({ machine: { id, name, oeeTarget }, result }) => (
        <LabelledBar
          key={id}
          label={joinDetails(
            name,
            oeeTarget !== null && formatTarget(oeeTarget),
          )}
          valueText={formatPercent(result.oee)}
          ratio={result.oee}
          target={oeeTarget}
        />
      ))}
    </Card>
  );
}
