import { getAreaKey } from "./areas";
import {
  assessAudit,
  type AuditScore,
  findNextUnanswered,
  getAuditStatus,
} from "./assessAudit";
import { buildAuditAnswers, type FiveSCategory } from "./checklist";
import { STANDARD_CHECKLIST } from "./standardChecklist";

function buildAnswers(category: FiveSCategory, scores: AuditScore[]) {
  return scores.map((score, index) => ({ id: `q${index}`, category, score }));
}

describe("assessAudit", () => {
  it("averages each category and totals points over the maximum", () => {
    const { categories, ...totals } = assessAudit([
      ...buildAnswers("sort", [5, 4, 3]),
      ...buildAnswers("shine", [1]),
    ]);

    expect(categories.map(({ average }) => average)).toEqual([
      4,
      null,
      1,
      null,
      null,
    ]);
    expect(totals).toMatchObject({ points: 13, maxPoints: 20, ratio: 0.65 });
  });

  it("does not count an unanswered question as 0", () => {
    expect(assessAudit(buildAnswers("sort", [4, null]))).toMatchObject({
      ratio: 0.8,
      lowScoreCount: 0,
      isComplete: false,
    });
  });

  it("counts a question that does not apply as answered but not as 0", () => {
    expect(
      assessAudit(buildAnswers("sort", [4, "not_applicable"])),
    ).toMatchObject({ ratio: 0.8, lowScoreCount: 0, isComplete: true });
  });

  it("counts a score of 0", () => {
    expect(assessAudit(buildAnswers("sort", [4, 0])).ratio).toBe(0.4);
  });

  it("treats scores below 3 as low", () => {
    expect(assessAudit(buildAnswers("sort", [0, 2, 3])).lowScoreCount).toBe(2);
  });

  it("is incomplete without any scored question", () => {
    expect(assessAudit(buildAnswers("sort", ["not_applicable"]))).toMatchObject(
      { ratio: null, isComplete: false },
    );
  });
});

it.each([
  [false, false, "in_progress"],
  [true, false, "unsigned"],
  [true, true, "signed"],
])(
  "isComplete %s and isSigned %s give %s",
  (isComplete, isSigned, expected) => {
    expect(getAuditStatus({ isComplete }, isSigned)).toBe(expected);
  },
);

describe("findNextUnanswered", () => {
  it("prefers a later question", () => {
    expect(
      findNextUnanswered(buildAnswers("sort", [null, 3, 4, null]), "q1")?.id,
    ).toBe("q3");
  });

  it("wraps around to a skipped question", () => {
    expect(
      findNextUnanswered(buildAnswers("sort", [null, 3, 4]), "q2")?.id,
    ).toBe("q0");
  });

  it("never returns the current question", () => {
    expect(
      findNextUnanswered(buildAnswers("sort", [3, null]), "q1"),
    ).toBeUndefined();
  });
});

it("has five standard questions in each category", () => {
  const { categories } = assessAudit(
    buildAuditAnswers(STANDARD_CHECKLIST.questions),
  );

  expect(categories.map(({ questionCount }) => questionCount)).toEqual([
    5, 5, 5, 5, 5,
  ]);
});

it("gives one area key regardless of case and spacing", () => {
  expect(["Line 1", "line 1 ", " LINE \n 1"].map(getAreaKey)).toEqual([
    "line 1",
    "line 1",
    "line 1",
  ]);
});
