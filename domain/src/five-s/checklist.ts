export const FIVE_S_CATEGORIES = [
  "sort",
  "set_in_order",
  "shine",
  "standardise",
  "sustain",
] as const;

export type FiveSCategory = (typeof FIVE_S_CATEGORIES)[number];

export const FIVE_S_CATEGORY_LABELS: Record<FiveSCategory, string> = {
  sort: "Sort",
  set_in_order: "Set in order",
  shine: "Shine",
  standardise: "Standardise",
  sustain: "Sustain",
};

export const MAX_CHECKLIST_QUESTION_COUNT = 200;
export const MAX_CHECKLIST_TEXT_LENGTH = 500;

export type ChecklistQuestion = {
  /** Survives copies and rewording, so that an answer can be matched with earlier ones. */
  id: string;
  category: FiveSCategory;
  question: string;
  hint?: string;
};

/** Returns unanswered copies of `questions`, grouped by category. */
export function buildAuditAnswers(questions: readonly ChecklistQuestion[]) {
  return FIVE_S_CATEGORIES.flatMap((category) =>
    questions
      .filter((item) => item.category === category)
      .map(({ id, question, hint = "" }) => ({
        id,
        category,
        question,
        hint,
        score: null,
        note: "",
      })),
  );
}
