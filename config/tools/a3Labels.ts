import type { A3SectionKey } from "@taktwell/domain";

export const A3_SECTIONS: Record<
  A3SectionKey,
  { label: string; guidance: string }
> = {
  background: {
    label: "Background",
    guidance: "Why does this matter, and to whom?",
  },
  currentState: {
    label: "Current state",
    guidance: "What happens today? Use facts and numbers.",
  },
  goal: { label: "Goal", guidance: "Which result, and by when?" },
  rootCause: { label: "Root cause", guidance: "Why is there a gap?" },
  countermeasures: {
    label: "Countermeasures",
    guidance: "What will remove the cause?",
  },
  plan: { label: "Plan", guidance: "Who does what, and by when?" },
  followUp: {
    label: "Follow-up",
    guidance: "How will you check that it worked?",
  },
};
