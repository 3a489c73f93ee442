import { addDays } from "@taktwell/domain";

import { parseRecordLink } from "@/utils/recordLinks";

import { type Deadline, planReminders } from "./planReminders";

const NOW_MS = Date.parse("2026-03-02T12:00:00.000Z");

function buildDeadline(overrides: Partial<Deadline>): Deadline {
  return {
    kind: "action",
    key: "action-1",
    due: "2026-03-04",
    timeZone: "Europe/Berlin",
    text: "Sort lot 2291",
    target: {
      siteId: "site-1",
      type: "report_8d",
      id: "report-1",
      partId: "D3",
    },
    ...overrides,
  };
}

function planTriggers(overrides: Partial<Deadline>) {
  return planReminders([buildDeadline(overrides)], NOW_MS).map(
    ({ title, triggerAt }) => [title, triggerAt],
  );
}

describe("planReminders", () => {
  it("reminds of an action at 08:00 site time on its due date and the day after", () => {
    expect(planTriggers({})).toEqual([
      ["Action due today", "2026-03-04T07:00:00.000Z"],
      ["Action overdue", "2026-03-05T07:00:00.000Z"],
    ]);
  });

  it("keeps 08:00 across the start of daylight saving time", () => {
    expect(planTriggers({ due: "2026-03-28" })).toEqual([
      ["Action due today", "2026-03-28T07:00:00.000Z"],
      ["Action overdue", "2026-03-29T06:00:00.000Z"],
    ]);
  });

  it("omits a reminder whose time has passed", () => {
    expect(planTriggers({ due: "2026-03-02" })).toEqual([
      ["Action overdue", "2026-03-03T07:00:00.000Z"],
    ]);
  });

  it("reminds of containment four hours before its deadline and at it", () => {
    const due = "2026-03-02T21:30:00.000Z";

    expect(planTriggers({ kind: "containment", due })).toEqual([
      ["8D containment due in 4 hours", "2026-03-02T17:30:00.000Z"],
      ["8D containment due now", due],
    ]);
  });

  it("reminds of a LOTO review 30 days ahead and on its date", () => {
    expect(planTriggers({ kind: "loto_review", due: "2026-12-31" })).toEqual([
      ["LOTO review due in 30 days", "2026-12-01T07:00:00.000Z"],
      ["LOTO review due today", "2026-12-31T07:00:00.000Z"],
    ]);
  });

  it("keeps the earliest 60 of 80 reminders", () => {
    const latestFirst = Array.from({ length: 40 }, (_, index) =>
      buildDeadline({
        key: `action-${index}`,
        timeZone: "UTC",
        due: addDays("2026-04-01", 2 * (39 - index)),
      }),
    );

    const reminders = planReminders(latestFirst, NOW_MS);

    expect(reminders).toHaveLength(60);
    expect(reminders[0]?.triggerAt).toBe("2026-04-01T08:00:00.000Z");
    expect(reminders[59]?.triggerAt).toBe("2026-05-30T08:00:00.000Z");
  });

  it("links to the deadline's site, record and part", () => {
    const deadline = buildDeadline({});

    const [reminder] = planReminders([deadline], NOW_MS);

    expect(parseRecordLink(reminder?.url ?? "")).toEqual(deadline.target);
  });

  it("shortens a long text to 160 characters", () => {
    const deadline = buildDeadline({ text: "x".repeat(20_000) });

    expect(planReminders([deadline], NOW_MS)[0]?.body).toHaveLength(160);
  });
});
