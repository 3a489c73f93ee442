import { sumValues } from "../records";
import {
  calculateFTestPValue,
  type VariationSource,
} from "./calculateFTestPValue";
import {
  buildGageResult,
  type GageRrInput,
  type GageRrResult,
} from "./gageResult";
import { summarizeReadings } from "./summarizeReadings";

const INTERACTION_POOLING_ALPHA = 0.05;

export interface AnovaResult extends GageRrResult {
  interactionPValue: number;
  /** True when the interaction is not significant and counts as repeatability. */
  isInteractionPooled: boolean;
}

function getMeanSquare({
  sumOfSquares,
  degreesOfFreedom,
}: VariationSource): number {
  return sumOfSquares / degreesOfFreedom;
}

function partitionVariation(input: GageRrInput) {
  const {
    parts,
    operators,
    trials,
    grandMean,
    partMeans,
    operatorMeans,
    cellMeans,
    snapToZero,
  } = summarizeReadings(input);
  const buildSource = (
    deviations: number[],
    degreesOfFreedom: number,
  ): VariationSource => {
    const readingsPerDeviation =
      (parts * operators * trials) / deviations.length;
    const sum = sumValues(
      deviations.map((deviation) => snapToZero(deviation) ** 2),
    );
    return { sumOfSquares: readingsPerDeviation * sum, degreesOfFreedom };
  };

  const interactionDeviations = cellMeans.flatMap((means, partIndex) =>
    means.map(
      (mean, operatorIndex) =>
        mean -
        (partMeans[partIndex] ?? 0) -
        (operatorMeans[operatorIndex] ?? 0) +
        grandMean,
    ),
  );
  const errorDeviations = input.readings.flatMap((part, partIndex) =>
    part.flatMap((values, operatorIndex) =>
      values.map(
        (value) => value - (cellMeans[partIndex]?.[operatorIndex] ?? 0),
      ),
    ),
  );
  return {
    size: { parts, operators, trials },
    part: buildSource(
      partMeans.map((mean) => mean - grandMean),
      parts - 1,
    ),
    operator: buildSource(
      operatorMeans.map((mean) => mean - grandMean),
      operators - 1,
    ),
    interaction: buildSource(
      interactionDeviations,
      (parts - 1) * (operators - 1),
    ),
    error: buildSource(errorDeviations, parts * operators * (trials - 1)),
  };
}

/** Two-way crossed ANOVA with random effects. A negative variance estimate counts as 0. */
export function calculateGageRrAnova(input: GageRrInput): AnovaResult {
  const { size, part, operator, interaction, error } =
    partitionVariation(input);
  const interactionPValue = calculateFTestPValue(interaction, error);
  const isInteractionPooled = interactionPValue > INTERACTION_POOLING_ALPHA;
  const pooledError = {
    sumOfSquares: error.sumOfSquares + interaction.sumOfSquares,
    degreesOfFreedom: error.degreesOfFreedom + interaction.degreesOfFreedom,
  };
  const errorSquare = getMeanSquare(isInteractionPooled ? pooledError : error);
  const interactionSquare = isInteractionPooled
    ? errorSquare
    : getMeanSquare(interaction);

  const interactionVariance =
    Math.max(0, interactionSquare - errorSquare) / size.trials;
  const operatorVariance =
    Math.max(0, getMeanSquare(operator) - interactionSquare) /
    (size.parts * size.trials);
  const partVariance =
    Math.max(0, getMeanSquare(part) - interactionSquare) /
    (size.operators * size.trials);

  const components = {
    ev: Math.sqrt(errorSquare),
    av: Math.sqrt(operatorVariance + interactionVariance),
    pv: Math.sqrt(partVariance),
  };
  return {
    ...buildGageResult(components, input.tolerance),
    interactionPValue,
    isInteractionPooled,
  };
}
