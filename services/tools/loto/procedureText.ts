import { ENERGY_LABELS } from "@/config/loto";
import type { RecordData } from "@/types/records";
import { joinDetails } from "@/utils/text";

type Procedure = RecordData<"loto_procedure">;
export type EnergySource = Procedure["energySources"][number];
type ProcedureStep = Procedure["steps"][number];

/** "Electric 400 V" */
export function formatEnergy({ type, magnitude = "" }: EnergySource): string {
  return `${ENERGY_LABELS[type]} ${magnitude}`.trim();
}

/** "Electric 400 V · Isolator Q1" */
export function formatEnergySource(source: EnergySource): string {
  return joinDetails(formatEnergy(source), source.isolationPoint);
}

export function formatStepSource(
  { energySources }: Pick<Procedure, "energySources">,
  step: ProcedureStep,
): string | null {
  const source = energySources.find(({ id }) => id === step.energySourceId);
  return source ? formatEnergySource(source) : null;
}

export function getStepLabel(
  { steps }: Pick<Procedure, "steps">,
  stepId: string | null | undefined,
): string | null {
  const index = steps.findIndex(({ id }) => id === stepId);
  const step = steps[index];
  return step ? `Step ${index + 1}: ${step.text}` : null;
}
