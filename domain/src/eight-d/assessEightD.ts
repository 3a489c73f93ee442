import {
  EIGHT_D_STEP_KEYS,
  type EightDStatus,
  type EightDStepKey,
  INTERIM_STEP_KEYS,
} from "./steps";

interface EightDFields {
  status: EightDStatus;
  steps: Record<EightDStepKey, { text: string; done: boolean }>;
}

interface SignatureScope {
  signedSections: string[] | null;
}

export interface EightDAssessment {
  status: EightDStatus;
  /** The steps that are not done, in order. */
  openStepKeys: EightDStepKey[];
  areInterimStepsDone: boolean;
  /** A valid signature covers at least D0 to D3. */
  isContainmentSigned: boolean;
  /** One valid signature covers D0 to D8. */
  isFullySigned: boolean;
  canClose: boolean;
}

/**
 * Derives the status that is shown. The stored `closed` counts only while the
 * closing conditions hold, because steps and signatures sync separately.
 */
export function assessEightD(
  report: EightDFields,
  validSignatures: SignatureScope[],
): EightDAssessment {
  const areStepsSigned = (stepKeys: readonly EightDStepKey[]) =>
    validSignatures.some(
      ({ signedSections }) =>
        signedSections === null ||
        stepKeys.every((key) => signedSections.includes(key)),
    );
  const openStepKeys = EIGHT_D_STEP_KEYS.filter(
    (key) => !report.steps[key].done,
  );
  const isFullySigned = areStepsSigned(EIGHT_D_STEP_KEYS);
  const canClose = openStepKeys.length === 0 && isFullySigned;

  function deriveStatus(): EightDStatus {
    if (canClose && report.status === "closed") return "closed";
    if (openStepKeys.length === 0) return "awaiting_signature";
    const isStarted = EIGHT_D_STEP_KEYS.some(
      (key) => report.steps[key].done || report.steps[key].text.trim() !== "",
    );
    return isStarted ? "in_progress" : "draft";
  }

  return {
    status: deriveStatus(),
    openStepKeys,
    areInterimStepsDone: INTERIM_STEP_KEYS.every(
      (key) => report.steps[key].done,
    ),
    isContainmentSigned: areStepsSigned(INTERIM_STEP_KEYS),
    isFullySigned,
    canClose,
  };
}
