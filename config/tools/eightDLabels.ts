import type { EightDStepKey } from "@taktwell/domain";

interface StepLabels {
  /** One word, for the step rail. */
  name: string;
  /** The heading that customers know, for reports. */
  reportTitle: string;
  guidance: string;
  textLabel: string;
}

export const EIGHT_D_STEPS: Record<EightDStepKey, StepLabels> = {
  D0: {
    name: "Prepare",
    reportTitle: "Emergency response",
    guidance: "Record the symptom and what was done at once.",
    textLabel: "Symptom and emergency response",
  },
  D1: {
    name: "Team",
    reportTitle: "Team",
    guidance: "Pick people who know the part and the process.",
    textLabel: "Notes and people from outside the site",
  },
  D2: {
    name: "Problem",
    reportTitle: "Problem description",
    guidance: "State the deviation against the requirement, in numbers.",
    textLabel: "Problem statement",
  },
  D3: {
    name: "Contain",
    reportTitle: "Containment",
    guidance: "Protect the customer until the cause is fixed.",
    textLabel: "Containment and first good shipment",
  },
  D4: {
    name: "Cause",
    reportTitle: "Root cause",
    guidance: "Find why it happened and why it was not caught.",
    textLabel: "How the causes were verified",
  },
  D5: {
    name: "Correct",
    reportTitle: "Permanent corrective actions",
    guidance: "Choose a permanent action for each cause.",
    textLabel: "Chosen corrections and why they work",
  },
  D6: {
    name: "Validate",
    reportTitle: "Implementation and validation",
    guidance: "Show with data that it works, then lift the containment.",
    textLabel: "Implementation date and results",
  },
  D7: {
    name: "Prevent",
    reportTitle: "Prevention of recurrence",
    guidance: "Update the FMEA, control plan and similar products.",
    textLabel: "Documents and processes changed",
  },
  D8: {
    name: "Recognise",
    reportTitle: "Closure and recognition",
    guidance: "Note the lessons and thank the team.",
    textLabel: "Lessons and recognition",
  },
};

export function getStepLabel(stepKey: EightDStepKey): string {
  return `${stepKey} ${EIGHT_D_STEPS[stepKey].name}`;
}

export const PROBLEM_PROMPTS = {
  what: { label: "What", placeholder: "What is wrong, and on which part" },
  where: { label: "Where", placeholder: "Where it was found" },
  when: { label: "When", placeholder: "When it was first seen" },
  who: { label: "Who", placeholder: "Who found it" },
  how: { label: "How", placeholder: "How it was detected" },
  howMany: {
    label: "How many",
    placeholder: "Parts affected, out of how many",
  },
};

export const TEAM_ROLE_LABELS = {
  leader: "Leader",
  sponsor: "Sponsor",
  member: "Member",
};

export const EIGHT_D_SOURCE_LABELS = {
  customer: "Customer",
  internal: "Internal",
};

/** The analyses of D4, by the field that links each one. */
export const EIGHT_D_ANALYSES = [
  { field: "linkedRcaId", label: "Why it happened" },
  { field: "escapeRcaId", label: "Why it escaped" },
] as const;
