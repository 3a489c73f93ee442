import { createShiftSchema, type ShiftValues } from "./shiftSchemas";
import {
  createStopSchema,
  readStopValues,
  type StopValues,
} from "./stopSchemas";

const SCHEDULE = {
  start: "2026-06-01T06:00:00.000Z",
  end: "2026-06-01T14:00:00.000Z",
  plannedMin: 450,
};
const SHIFT: ShiftValues = {
  ...SCHEDULE,
  plannedMin: "450",
  product: "",
  idealCycleSec: "30",
  totalCount: "700",
  goodCount: "665",
};
const STOP: StopValues = {
  start: SCHEDULE.start,
  durationMin: "10",
  reason: "setup",
  note: "",
};

function validateStop(
  overrides: Partial<StopValues>,
  latestEnd = SCHEDULE.end,
) {
  const schema = createStopSchema({
    schedule: SCHEDULE,
    otherStops: [],
    canStayOpen: false,
    getLatestEnd: () => latestEnd,
  });
  return schema.validate({ ...STOP, ...overrides });
}

it.each([
  [{ end: "2026-06-01T05:00:00.000Z" }, "The end must be after the start."],
  [{ end: "2026-06-04T06:00:00.000Z" }, "A shift lasts at most 48 hours."],
  [{ plannedMin: "481" }, "The shift lasts only 480 min."],
  [{ plannedMin: "0" }, "Enter more than 0."],
  [{ idealCycleSec: "0" }, "Enter 0.001 or more."],
  [{ totalCount: "700.5" }, "Enter a whole number, digits only."],
])("refuses a shift with %j", async (overrides, expectedMessage) => {
  await expect(
    createShiftSchema([]).validate({ ...SHIFT, ...overrides }),
  ).rejects.toThrow(expectedMessage);
});

it("refuses planned minutes below the shift's downtime", async () => {
  const stops = [
    { id: "stop", ...readStopValues({ ...STOP, durationMin: "90" }) },
  ];

  await expect(
    createShiftSchema(stops).validate({ ...SHIFT, plannedMin: "60" }),
  ).rejects.toThrow("Downtime of 90 min is more than the 60 min planned.");
});

it.each([
  [
    { durationMin: "460" },
    "Downtime of 460 min is more than the 450 min planned.",
  ],
  [{ durationMin: "500" }, "This would end after the shift does."],
  [{ durationMin: "" }, "Enter how long it lasted."],
])("refuses a stop with %j", async (overrides, expectedMessage) => {
  await expect(validateStop(overrides)).rejects.toThrow(expectedMessage);
});

it("refuses a stop of a live shift that ends in the future", async () => {
  await expect(validateStop({}, "2026-06-01T06:05:00.000Z")).rejects.toThrow(
    "This would end in the future.",
  );
});

it("keeps a stop's exact end when only its reason is corrected", () => {
  const original = {
    start: SCHEDULE.start,
    end: "2026-06-01T06:10:00.123Z",
    reason: null,
    note: "",
  };

  expect(readStopValues(STOP, original).end).toBe(original.end);
});
