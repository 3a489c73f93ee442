import { mergeRecordData } from "./mergeRecordData";

it("merges a study's operator names by index", () => {
  const result = mergeRecordData(
    { operatorNames: ["", "", ""] },
    { operatorNames: ["", "Tom", ""] },
    { operatorNames: ["Marek", "", ""] },
  );

  expect(result).toEqual({
    data: { operatorNames: ["Marek", "Tom", ""] },
    conflicts: [],
  });
});
