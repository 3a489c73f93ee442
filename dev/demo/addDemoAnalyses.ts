import type { FishboneCategory } from "@taktwell/domain";

import { buildRca } from "@/services/tools/rca/buildRca";

import { type DemoBuilder, getDemoId } from "./createDemoBuilder";

/** The last answer is the root cause. */
function buildWhyChain(key: string, problem: string, answers: string[]) {
  const whys = answers.map((text, index) => ({
    id: getDemoId(`${key}-${index}`),
    text,
  }));
  const data = buildRca({ problem, whys, rootWhyId: whys.at(-1)?.id });
  return { type: "rca" as const, id: getDemoId(key), data };
}

function buildFishbone(
  key: string,
  problem: string,
  entries: [FishboneCategory, string][],
  rootIndex?: number,
) {
  const causes = entries.map(([category, text], index) => ({
    id: getDemoId(`${key}-${index}`),
    category,
    text,
  }));
  const rootCauseId = rootIndex === undefined ? null : causes[rootIndex]?.id;
  const data = buildRca({ mode: "fishbone", problem, causes, rootCauseId });
  return { type: "rca" as const, id: getDemoId(key), data };
}

export function addDemoAnalyses(demo: DemoBuilder): void {
  demo.addRecord(
    buildFishbone("rca-bore", "Bearing bore oversize on housing GH-220", [
      ["man", "New setter on the night shift"],
      ["machine", "Spindle runout on Mill 2"],
      ["machine", "Reamer worn past its life"],
      ["method", "Tool counter reset at each set-up"],
      ["material", "Harder castings from the second foundry"],
      ["measurement", "Plug gauge used only once an hour"],
      ["environment", "Coolant warms up after 14:00"],
    ]),
    { daysAgo: 0.3, author: "editor" },
  );
  demo.addRecord(
    buildFishbone(
      "rca-leak",
      "Oil leak at the output shaft seal",
      [
        ["man", "Seal started by hand before pressing"],
        ["machine", "Press ram off centre"],
        ["machine", "Guide sleeve has a burr that cuts the seal lip"],
        ["method", "No grease on the lip"],
        ["material", "Seal batch changed"],
        ["material", "Shaft finish too rough"],
        ["measurement", "Leak test too short"],
        ["environment", "Swarf on the bench"],
      ],
      2,
    ),
    { daysAgo: 36 },
  );
  demo.addRecord(
    buildWhyChain(
      "rca-leak-escape",
      "Leaking gearboxes passed the end-of-line test",
      [
        "The pressure drop stayed inside the limit.",
        "The hold time was 5 s, too short for a small cut.",
        "The program was copied from a smaller gearbox and never validated.",
      ],
    ),
    { daysAgo: 35 },
  );
  demo.addRecord(
    buildWhyChain("rca-blisters", "Paint blisters after Oven 2", [
      "Water was trapped under the primer.",
      "Housings left the washer wet.",
      "The air knife was running at half pressure.",
      "Its filter was blocked.",
      "The filter is not on the maintenance plan.",
    ]),
    { daysAgo: 9, author: "editor" },
  );
  demo.addRecord(
    buildWhyChain("rca-changeover", "Die change on Press 3 takes 47 minutes", [
      "The press stands while the next die is fetched.",
      "Nobody prepares the die before the run ends.",
      "The set-up sheet does not separate work that can be done in advance.",
    ]),
    { daysAgo: 12, author: "editor" },
  );
}
