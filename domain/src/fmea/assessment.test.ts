import { assessFmea, assessFmeaRow } from "./assessment";

const site = { rpnThreshold: 100 };
const flaggedRow = { severity: 8, occurrence: 5, detection: 3 };

it("needs action while a flagged row has none", () => {
  const rows = [assessFmeaRow(flaggedRow, [], site)];

  expect(assessFmea(rows).status).toBe("needs_action");
});

it("has actions open once the flagged row has an open action", () => {
  const rows = [assessFmeaRow(flaggedRow, [{ status: "open" }], site)];

  expect(assessFmea(rows).status).toBe("actions_open");
});

it("is under control once every action is done", () => {
  const rows = [assessFmeaRow(flaggedRow, [{ status: "done" }], site)];

  expect(assessFmea(rows).status).toBe("under_control");
});

it("has no highest RPN without rated rows", () => {
  expect(assessFmea([]).highestRpn).toBeNull();
});
