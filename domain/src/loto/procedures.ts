import { getSiteDate } from "../records";

export const ENERGY_TYPES = [
  "electric",
  "hydraulic",
  "pneumatic",
  "mechanical",
  "thermal",
  "chemical",
] as const;

export type EnergyType = (typeof ENERGY_TYPES)[number];

export const MAX_LOTO_STEP_COUNT = 100;
export const MAX_ENERGY_SOURCE_COUNT = 50;

interface ApprovalFields {
  data: { signatureType: string; signedAt: string };
}

/**
 * Returns the site date, as YYYY-MM-DD, of the yearly review that OSHA 29 CFR
 * 1910.147(c)(6) requires: a year after the latest approval, or after creation.
 */
export function getProcedureReviewDate(
  procedure: { createdAt: string },
  signatures: ApprovalFields[],
  timeZone: string,
): string {
  const approvalTimesMs = signatures
    .filter(({ data }) => data.signatureType === "approved")
    .map(({ data }) => Date.parse(data.signedAt));
  const lastDate = getSiteDate(
    approvalTimesMs.length > 0
      ? Math.max(...approvalTimesMs)
      : Date.parse(procedure.createdAt),
    timeZone,
  );
  const monthAndDay = lastDate.slice(5).replace("02-29", "02-28");
  return `${Number(lastDate.slice(0, 4)) + 1}-${monthAndDay}`;
}

export function listUnlinkedSourceIds(procedure: {
  energySources: { id: string }[];
  steps: { energySourceId?: string | null }[];
}): string[] {
  const linkedIds = procedure.steps.map(({ energySourceId }) => energySourceId);
  return procedure.energySources
    .map(({ id }) => id)
    .filter((id) => !linkedIds.includes(id));
}
