import { listPlannedData, planFileImport } from "@/testing/importFile";

const EXPECTED_STUDY = {
  operatorNames: ["Ann", "Bo"],
  readings: [
    [
      [1, 2],
      [5, 6],
    ],
    [
      [3, 4],
      [7, 8],
    ],
  ],
};

it.each([
  [
    "one reading per row, shuffled",
    "Operator,Part,Trial,Value\nAnn,2,2,4\nAnn,1,1,1\nBo,1,2,6\nann,1,2,2\nAnn,2,1,3\nBo,1,1,5\nBo,2,1,7\nBo,2,2,8",
  ],
  [
    "one reading per row, without a trial",
    "Part,Appraiser,Measurement\nLeft,Ann,1\nLeft,Ann,2\nRight,Ann,3\nRight,Ann,4\nLeft,Bo,5\nLeft,Bo,6\nRight,Bo,7\nRight,Bo,8",
  ],
  [
    "trials in columns",
    "Operator,Part,Trial 1,Trial 2\nAnn,1,1,2\n,2,3,4\nBo,1,5,6\n,2,7,8",
  ],
  [
    "operators above the trials",
    "Part,Ann,,Bo,\n,Trial 1,Trial 2,Trial 1,Trial 2\n1,1,2,5,6\n2,3,4,7,8",
  ],
  [
    "parts in columns",
    "Appraiser,Trial,1,2\nAnn,1,1,3\n,2,2,4\n,Average,1.5,3.5\nBo,1,5,7\n,2,6,8",
  ],
])("reads %s", async (_layout, text) => {
  expect(
    listPlannedData(await planFileImport("msa_study", text), "msa_study"),
  ).toMatchObject([EXPECTED_STUDY]);
});

it("leaves an empty reading open instead of reading 0", async () => {
  const plan = await planFileImport(
    "msa_study",
    "Operator,Part,T1,T2\nA,1,,2\nA,2,3,4\nB,1,5,6\nB,2,7,8",
  );

  expect(listPlannedData(plan, "msa_study")[0]?.readings[0]?.[0]).toEqual([
    null,
    2,
  ]);
});

it("names the count that a study cannot hold", async () => {
  const plan = await planFileImport(
    "msa_study",
    "Operator,Part,T1,T2\nA,1,1,2\nA,2,3,4",
  );

  expect(plan).toMatchObject({
    status: "refused",
    message: "A study has 2 to 3 operators, and this file has 1.",
  });
});
