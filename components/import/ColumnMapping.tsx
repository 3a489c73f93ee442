import { View } from "react-native";

import { Card } from "@/components/ui/Card";
import { FieldRow } from "@/components/ui/fields/FieldRow";
import { SelectField } from "@/components/ui/fields/SelectField";
import { RowGroup } from "@/components/ui/RowGroup";
import { SectionLabel } from "@/components/ui/SectionLabel";
import { Text } from "@/components/ui/Text";
import {
  getCellText,
  getColumnLetter,
  hasContent,
} from "@/services/import/cells";
import { IMPORT_KINDS, type ImportType } from "@/services/import/importKinds";
import {
  MAX_HEADER_ROW_COUNT,
  readColumnHeaders,
} from "@/services/import/suggestHeader";
import { suggestSettings } from "@/services/import/suggestSettings";
import type { Cell, ImportSettings, SourceFile } from "@/services/import/types";
import { joinDetails } from "@/utils/text";

import { ImportOptions } from "./ImportOptions";

const EXAMPLE_COUNT = 3;
const MAX_EXAMPLE_LENGTH = 80;
const HEADER_HEIGHTS = [
  { value: 1, label: "One row" },
  { value: 2, label: "Two rows" },
  { value: 0, label: "No header" },
] as const;

function joinCells(cells: (Cell | undefined)[]): string {
  return joinDetails(...cells.map(getCellText)).slice(0, MAX_EXAMPLE_LENGTH);
}

interface ColumnMappingProps {
  type: ImportType;
  file: SourceFile;
  settings: ImportSettings;
  hasTarget: boolean;
  onChange(settings: ImportSettings): void;
}

export function ColumnMapping({
  type,
  file,
  settings,
  hasTarget,
  onChange,
}: ColumnMappingProps) {
  const kind = IMPORT_KINDS[type];
  const { sheetIndex, header, mapping } = settings;
  const rows = file.sheets[sheetIndex]?.rows ?? [];
  const bodyIndex = header.rowIndex + header.rowCount;
  const exampleRows = rows
    .slice(bodyIndex, bodyIndex + MAX_HEADER_ROW_COUNT)
    .filter(hasContent)
    .slice(0, EXAMPLE_COUNT);

  const rowOptions = rows
    .slice(0, header.rowIndex + MAX_HEADER_ROW_COUNT)
    .flatMap((row, index) =>
      hasContent(row)
        ? [
            {
              value: index,
              label: `Row ${index + 1}`,
              description: joinCells(row),
            },
          ]
        : [],
    );
  const fieldOptions = [
    { value: null, label: "Leave out" },
    ...kind.fields.map(({ name, label }) => ({ value: name, label })),
  ];

  function changeHeader(change: Partial<typeof header>) {
    onChange(
      suggestSettings(file, kind, {
        sheetIndex,
        header: { ...header, ...change },
      }),
    );
  }

  function assignField(columnIndex: number, fieldName: string | null) {
    const isRepeatable = kind.fields.some(
      (field) => field.name === fieldName && field.isRepeatable,
    );
    const clearedMapping = mapping.map((name) =>
      name === fieldName && !isRepeatable ? null : name,
    );
    onChange({
      ...settings,
      mapping: clearedMapping.map((name, index) =>
        index === columnIndex ? fieldName : name,
      ),
    });
  }

  return (
    <>
      <Card title="Where the table is">
        {file.sheets.length > 1 && (
          <SelectField
            label="Sheet"
            options={file.sheets.map(({ name }, index) => ({
              value: index,
              label: name,
            }))}
            value={sheetIndex}
            onChange={(index) =>
              onChange(suggestSettings(file, kind, { sheetIndex: index }))
            }
          />
        )}
        <FieldRow>
          <SelectField
            label="Starts at"
            options={rowOptions}
            value={header.rowIndex}
            onChange={(rowIndex) => changeHeader({ rowIndex })}
          />
          <SelectField
            label="Header"
            options={HEADER_HEIGHTS}
            value={header.rowCount}
            onChange={(rowCount) => changeHeader({ rowCount })}
          />
        </FieldRow>
      </Card>
      {!hasTarget && (
        <ImportOptions type={type} settings={settings} onChange={onChange} />
      )}
      <SectionLabel>What each column holds</SectionLabel>
      <RowGroup>
        {readColumnHeaders(rows, header, mapping.length).map(
          ({ group, text }, columnIndex) => (
            <View key={columnIndex} className="px-4 py-2">
              <FieldRow minWidths={[120, 168]}>
                <View className="grow justify-center">
                  <Text
                    variant="label"
                    weight="semibold"
                    color="textPrimary"
                    numberOfLines={2}
                  >
                    {joinDetails(getColumnLetter(columnIndex), group, text)}
                  </Text>
                  <Text variant="caption" numberOfLines={1}>
                    {joinCells(exampleRows.map((row) => row[columnIndex])) ||
                      "Empty"}
                  </Text>
                </View>
                <SelectField
                  label={`Column ${getColumnLetter(columnIndex)}`}
                  isLabelHidden
                  placeholder="Leave out"
                  options={fieldOptions}
                  value={mapping[columnIndex] ?? undefined}
                  onChange={(fieldName) => assignField(columnIndex, fieldName)}
                />
              </FieldRow>
            </View>
          ),
        )}
      </RowGroup>
    </>
  );
}
