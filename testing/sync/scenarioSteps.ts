import { MS_PER_DAY, MS_PER_HOUR } from "@taktwell/domain";
import fc from "fast-check";

const MS_PER_YEAR = 365 * MS_PER_DAY;

/** Two object keys, and two items of a list. */
const FIELDS = ["first", "second", "item-1", "item-2"] as const;
export type Field = (typeof FIELDS)[number];

const phoneIndex = fc.nat(2);
const recordIndex = fc.nat(3);

const editStep = fc.record({
  kind: fc.constant("edit"),
  phoneIndex,
  recordIndex,
  field: fc.constantFrom(...FIELDS),
  /** The edit is made in an editor that was opened before the latest pulls. */
  isStale: fc.boolean(),
});

const recordStep = fc.record({
  kind: fc.constantFrom("removeItem", "delete", "restore", "addChild"),
  phoneIndex,
  recordIndex,
});

const phoneStep = fc.record({
  kind: fc.constantFrom(
    "sync",
    "sync",
    "toggleNetwork",
    "toggleNetwork",
    "loseReply",
    "toggleRole",
  ),
  phoneIndex,
});

const crashStep = fc.record({
  kind: fc.constant("crash"),
  phoneIndex,
  /** The storage writes that still succeed. */
  writeCount: fc.nat(25),
});

export const scenarioArbitrary = fc.record({
  clockSkewsMs: fc.array(fc.constantFrom(0, -MS_PER_HOUR, MS_PER_YEAR), {
    minLength: 3,
    maxLength: 3,
  }),
  steps: fc.array(
    fc.oneof(
      { arbitrary: editStep, weight: 8 },
      { arbitrary: recordStep, weight: 3 },
      { arbitrary: phoneStep, weight: 6 },
      { arbitrary: crashStep, weight: 1 },
    ),
    { maxLength: 40, size: "max" },
  ),
});

export type Scenario =
  typeof scenarioArbitrary extends fc.Arbitrary<infer Value> ? Value : never;
export type Step = Scenario["steps"][number];
