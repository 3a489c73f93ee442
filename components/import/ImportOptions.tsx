import { listIndices, MAX_SUBGROUP_SIZE } from "@taktwell/domain";

import { Card } from "@/components/ui/Card";
import { CheckRow } from "@/components/ui/CheckRow";
import { SelectField } from "@/components/ui/fields/SelectField";
import { RowGroup } from "@/components/ui/RowGroup";
import { SPC_CHARTS } from "@/config/tools/spc";
import type { ImportType } from "@/services/import/importKinds";
import type { ImportSettings } from "@/services/import/types";

const SUBGROUP_SIZES = listIndices(MAX_SUBGROUP_SIZE).map((index) => ({
  value: index + 1,
  label:
    index === 0
      ? "Each reading stands alone"
      : `Every ${index + 1} rows are a subgroup`,
}));
const COUNT_CHARTS = (["p", "u"] as const).map((value) => ({
  value,
  label: SPC_CHARTS[value].label,
  description: SPC_CHARTS[value].description,
}));

interface ImportOptionsProps {
  type: ImportType;
  settings: ImportSettings;
  onChange(settings: ImportSettings): void;
}

/** The one choice, if any, that the mapped columns leave open. */
export function ImportOptions({
  type,
  settings,
  onChange,
}: ImportOptionsProps) {
  const { mapping } = settings;
  const readingCount = mapping.filter((name) => name === "reading").length;

  if (type === "fmea") {
    return (
      <RowGroup>
        <CheckRow
          title="Repeat the cell above"
          subtitle="For an item, failure mode, effect or cause that spans several rows"
          isChecked={settings.shouldFillDown ?? true}
          onChange={(shouldFillDown) =>
            onChange({ ...settings, shouldFillDown })
          }
        />
      </RowGroup>
    );
  }
  if (
    type === "characteristic" &&
    readingCount === 1 &&
    !mapping.includes("label")
  ) {
    return (
      <Card>
        <SelectField
          label="Subgroups"
          options={SUBGROUP_SIZES}
          value={settings.subgroupSize ?? 1}
          onChange={(subgroupSize) => onChange({ ...settings, subgroupSize })}
        />
      </Card>
    );
  }
  if (readingCount === 0 && mapping.includes("sampleSize")) {
    return (
      <Card>
        <SelectField
          label="Chart"
          options={COUNT_CHARTS}
          value={settings.countChartType}
          placeholder="As in the file, or share defective"
          onChange={(countChartType) =>
            onChange({ ...settings, countChartType })
          }
        />
      </Card>
    );
  }
  return null;
}
