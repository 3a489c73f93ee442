import { buildRca } from "@/services/tools/rca/buildRca";

import { listAnalysisLines } from "./listAnalysisLines";

function buildFishbone(text: string) {
  return buildRca({
    mode: "fishbone",
    causes: [{ id: "cause", category: "machine", text }],
  });
}

it("does not repeat a cause that the diagram shows in full", () => {
  expect(listAnalysisLines(buildFishbone("Worn reamer"))).toEqual([]);
});

it("lists a cause that the diagram truncates", () => {
  const text = "The reamer is worn. ".repeat(20);

  expect(listAnalysisLines(buildFishbone(text))).toEqual([
    { label: "Machine:", text },
  ]);
});
