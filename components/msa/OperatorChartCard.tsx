import { listIndices } from "@taktwell/domain";
import { useState } from "react";

import { ResponsiveChart } from "@/components/charts/ResponsiveChart";
import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { getOperatorName, type Study } from "@/services/tools/msa/studyText";
import {
  buildOperatorChart,
  findNearestPartIndex,
} from "@/utils/charts/buildOperatorChart";
import { formatNumberInput } from "@/utils/numbers";

export function OperatorChartCard({
  study,
  cellMeans,
}: {
  study: Study;
  cellMeans: number[][];
}) {
  const [selectedPartIndex, setSelectedPartIndex] = useState<number | null>(
    null,
  );
  const operatorNames = listIndices(study.operators).map((index) =>
    getOperatorName(study, index),
  );

  function describeSelection(): string {
    if (selectedPartIndex === null)
      return "The lines should lie on top of each other. Tap a part for its readings.";
    const lines = operatorNames.map((name, operatorIndex) => {
      const readings = study.readings[selectedPartIndex]?.[operatorIndex] ?? [];
      return `${name}: ${readings.map(formatNumberInput).join(" · ")}`;
    });
    return [`Part ${selectedPartIndex + 1}`, ...lines].join("\n");
  }

  return (
    <Card title="Each operator's average, by part">
      <ResponsiveChart
        accessibilityLabel={`The average reading of ${study.parts} parts, one line for each of ${operatorNames.join(", ")}`}
        buildDrawing={(width) =>
          buildOperatorChart(
            { cellMeans, operatorNames, selectedPartIndex },
            width,
          )
        }
        onPressPoint={(point, width) =>
          setSelectedPartIndex(findNearestPartIndex(cellMeans, point, width))
        }
      />
      <Text variant="caption">{describeSelection()}</Text>
    </Card>
  );
}
