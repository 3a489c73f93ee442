import {
  countGageReadings,
  GAGE_STUDY_RANGES,
  type GageStudySize,
  resizeGageGrid,
} from "@taktwell/domain";

import { describeStudySize } from "@/services/tools/msa/studyText";
import { formatCount, formatNumberInput } from "@/utils/numbers";
import { joinDetails } from "@/utils/text";

import { getLabelKey } from "../cells";
import { ImportRefusal } from "../ImportRefusal";
import { READING_WORD, suggestReadingColumns } from "../suggestReadingColumns";
import type { ImportField, ImportKind } from "../types";
import { type Observation, readObservations } from "./readObservations";

const NUMBER_SUFFIX = "( (no|nr|id|number|name))?";
const TRIAL_WORD =
  "(trials?|rep|repeat|replicate|repetition|run|versuch|essai|ensayo)";

const MSA_FIELDS: ImportField[] = [
  {
    name: "operator",
    label: "Operator",
    valueType: "text",
    pattern: new RegExp(
      `^(operators?|op|appraisers?|inspector|technician|prufer|bediener|operateur|operador)${NUMBER_SUFFIX}$`,
    ),
  },
  {
    name: "part",
    label: "Part",
    valueType: "text",
    pattern: new RegExp(
      `^(parts?|sample|piece|item|teil|pieza)${NUMBER_SUFFIX}$`,
    ),
  },
  {
    // A lone "Run" is the order of measurement.
    name: "trial",
    label: "Trial",
    valueType: "text",
    pattern: new RegExp(`^(?!run)${TRIAL_WORD}${NUMBER_SUFFIX}$`),
  },
  {
    name: "reading",
    label: "Reading",
    valueType: "number",
    isRepeatable: true,
    pattern: new RegExp(
      `^((measured )?${READING_WORD}|((${READING_WORD}|${TRIAL_WORD}|[tmp]|part) ?(no )?)?\\d{1,2}(st|nd|rd)?( ${TRIAL_WORD})?)$`,
    ),
  },
];

/** Returns the distinct labels, in natural order if all are numbered and otherwise in file order. */
function listLabels(labels: string[]): string[] {
  const labelsByKey = new Map<string, string>();
  for (const label of labels) {
    if (!labelsByKey.has(getLabelKey(label)))
      labelsByKey.set(getLabelKey(label), label);
  }
  const distinctLabels = [...labelsByKey.values()];
  const getNumber = (label: string) => Number(/\d+$/.exec(label)?.[0]);
  return distinctLabels.every((label) => Number.isFinite(getNumber(label)))
    ? distinctLabels.sort((left, right) => getNumber(left) - getNumber(right))
    : distinctLabels;
}

function findLabelIndex(labels: string[], label: string): number {
  return labels.findIndex(
    (candidate) => getLabelKey(candidate) === getLabelKey(label),
  );
}

function checkCount(dimension: keyof GageStudySize, count: number): void {
  const { min, max } = GAGE_STUDY_RANGES[dimension];
  if (count >= min && count <= max) return;
  throw new ImportRefusal(
    `A study has ${min} to ${max} ${dimension}, and this file has ${count}.`,
  );
}

function locateObservations(observations: Observation[]) {
  const parts = listLabels(observations.map(({ part }) => part));
  const operators = listLabels(observations.map(({ operator }) => operator));
  checkCount("parts", parts.length);
  checkCount("operators", operators.length);

  const trials = listLabels(observations.flatMap(({ trial }) => trial ?? []));
  if (trials.length > 0) checkCount("trials", trials.length);
  const countsByCell = new Map<string, number>();
  const cells = observations.map((observation) => {
    const partIndex = findLabelIndex(parts, observation.part);
    const operatorIndex = findLabelIndex(operators, observation.operator);
    const earlierCount = countsByCell.get(`${partIndex} ${operatorIndex}`) ?? 0;
    countsByCell.set(`${partIndex} ${operatorIndex}`, earlierCount + 1);
    const trialIndex =
      observation.trial === null
        ? earlierCount
        : findLabelIndex(trials, observation.trial);
    return { ...observation, partIndex, operatorIndex, trialIndex };
  });
  const trialCount = cells.reduce(
    (count, { trialIndex }) => Math.max(count, trialIndex + 1),
    0,
  );
  checkCount("trials", trialCount);
  return {
    cells,
    parts,
    operators,
    size: {
      parts: parts.length,
      operators: operators.length,
      trials: trialCount,
    },
  };
}

export const msaImport: ImportKind = {
  fields: MSA_FIELDS,
  refineSettings: suggestReadingColumns,

  async buildContent(table, { createId }) {
    const { cells, parts, operators, size } = locateObservations(
      await readObservations(table),
    );
    const readings = resizeGageGrid([], size);
    for (const {
      row,
      columnIndex,
      partIndex,
      operatorIndex,
      trialIndex,
      value,
    } of cells) {
      const trials = readings[partIndex]?.[operatorIndex] ?? [];
      if (trials[trialIndex] === null) trials[trialIndex] = value;
      else
        table.skipRow(
          row,
          columnIndex,
          "An earlier row has this operator, part and trial.",
        );
    }

    const rootId = createId();
    const tolerance = table.findLabelledNumber(/^(total )?tolerance$/i);
    const data = {
      ...size,
      gauge:
        table.findLabelledText(/^gau?ge( name)?$/i) || table.getDefaultTitle(),
      feature: table.findLabelledText(/^(what is measured|characteristic)$/i),
      unit: table.findLabelledText(/^units?$/i),
      tolerance: tolerance !== null && tolerance > 0 ? tolerance : null,
      operatorNames: operators,
      readings,
    };
    return {
      rootId,
      records: [{ type: "msa_study", id: rootId, data }],
      countText: joinDetails(
        formatCount(countGageReadings(readings), "reading"),
        describeStudySize(size),
      ),
      // Every part is shown, because a study stores part numbers and no labels.
      samples: parts.map((label, partIndex) => ({
        title:
          label === String(partIndex + 1)
            ? `Part ${label}`
            : `Part ${partIndex + 1} is “${label}”`,
        detail: operators
          .map(
            (name, index) =>
              `${name}: ${(readings[partIndex]?.[index] ?? []).map((value) => formatNumberInput(value) || "–").join(" · ")}`,
          )
          .join("\n"),
      })),
    };
  },
};
