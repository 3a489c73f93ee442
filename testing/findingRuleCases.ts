import {
  type AssistantAction,
  type AssistantKind,
  type AssistantSubject,
  calculateFindings,
  type FindingRules,
} from "@taktwell/domain";

const FINDING_CONTEXT = {
  nowMs: Date.parse("2026-03-02T08:00:00Z"),
  timeZone: "UTC",
  rpnThreshold: 100,
};

export const BASE_SUBJECT: AssistantSubject = {
  record: { type: "fmea", id: "record", title: "Gearbox" },
  actions: [],
};

export function buildAssistantAction(
  data: Partial<AssistantAction["data"]> = {},
  parentId = "record",
): AssistantAction {
  return {
    parentId,
    createdAt: "2026-02-01T08:00:00.000Z",
    data: { status: "open", ...data },
  };
}

interface RuleCase<Subject> {
  kind: AssistantKind;
  rule: string;
  /** Each is merged into the base subject. */
  triggering: Partial<Subject>;
  passing: Partial<Subject>;
  expectedText: string;
}

/** Defines two tests per case: one that triggers the rule and one that does not. */
export function describeRuleCases<Subject extends AssistantSubject>(
  rules: FindingRules<Subject>,
  baseSubject: NoInfer<Subject>,
  cases: RuleCase<NoInfer<Subject>>[],
): void {
  describe.each(cases)(
    "$kind: $rule",
    ({ kind, rule, triggering, passing, expectedText }) => {
      const listTexts = (changes: Partial<Subject>) =>
        calculateFindings(
          rules,
          kind,
          [{ ...baseSubject, ...changes }],
          FINDING_CONTEXT,
        )
          .filter((finding) => finding.rule === rule)
          .map(({ text }) => text);

      it(`states “${expectedText}”`, () => {
        expect(listTexts(triggering)).toEqual([
          expect.stringContaining(expectedText),
        ]);
      });

      it("is not triggered by the passing record", () => {
        expect(listTexts(passing)).toEqual([]);
      });
    },
  );
}
