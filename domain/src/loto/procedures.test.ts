import { getProcedureReviewDate, listUnlinkedSourceIds } from "./procedures";

const PROCEDURE = { createdAt: "2024-02-29T12:00:00.000Z" };

function buildSignature(signatureType: string, signedAt: string) {
  return { data: { signatureType, signedAt } };
}

describe("getProcedureReviewDate", () => {
  it("is a year after the latest approval, in the site's time zone", () => {
    const signatures = [
      buildSignature("approved", "2026-03-02T23:30:00.000Z"),
      buildSignature("approved", "2025-03-01T12:00:00.000Z"),
      buildSignature("prepared", "2026-08-01T12:00:00.000Z"),
    ];

    expect(getProcedureReviewDate(PROCEDURE, signatures, "Asia/Tokyo")).toBe(
      "2027-03-03",
    );
  });

  it("is 28 February for an unapproved procedure created on a leap day", () => {
    expect(getProcedureReviewDate(PROCEDURE, [], "UTC")).toBe("2025-02-28");
  });
});

it("lists the energy sources that no step names", () => {
  const procedure = {
    energySources: [{ id: "mains" }, { id: "air" }],
    steps: [{ energySourceId: "mains" }, { energySourceId: null }],
  };

  expect(listUnlinkedSourceIds(procedure)).toEqual(["air"]);
});
