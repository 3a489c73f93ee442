import { assessFixProof, evaluateSpcSeries } from "@taktwell/domain";

import { isRecordOfType } from "@/utils/recordTree";

import { addDemoConnectedTools } from "./addDemoConnectedTools";
import { createDemoBuilder } from "./createDemoBuilder";

function buildProofInput() {
  const demo = createDemoBuilder(Date.UTC(2024, 2, 1));
  addDemoConnectedTools(demo);
  const plan = demo.records.find((record) =>
    isRecordOfType(record, "report_8d"),
  )?.data.proof;
  const characteristic = demo.records.find((record) =>
    isRecordOfType(record, "characteristic"),
  )?.data;
  if (!plan || !characteristic)
    throw new Error("the demo has no 8D with a proof");
  return {
    plan,
    characteristic,
    subgroups: demo.records.filter((record) =>
      isRecordOfType(record, "subgroup"),
    ),
  };
}

describe("the demo's 8D that starts from an alert", () => {
  it("has a proved fix", () => {
    const { characteristic, subgroups, plan } = buildProofInput();

    expect(assessFixProof(characteristic, subgroups, plan).status).toBe(
      "proved",
    );
  });

  it("has alerts only in the lots that the 8D names", () => {
    const { characteristic, subgroups } = buildProofInput();

    const { points } = evaluateSpcSeries(characteristic, subgroups);

    const lots = points
      .filter(({ violations }) => violations.length > 0)
      .map(({ subgroup }) => subgroup.data.lot);
    expect([...new Set(lots)]).toEqual(["L2285", "L2286"]);
  });
});
