import { buildKaizen } from "@/services/tools/kaizen/buildKaizen";

import { addDemoPhoto } from "./addDemoPhoto";
import { type DemoBuilder, getDemoId } from "./createDemoBuilder";
import { DEMO_MEMBER_IDS } from "./demoPlant";

const KAIZENS = {
  "kaizen-shadow-board": buildKaizen({
    title: "Shadow board at the assembly bench",
    problem:
      "Fitters search for tools several times a shift, and torque wrenches go missing between shifts.",
    metricName: "Search time a shift",
    unit: "min",
    beforeValue: 24,
    targetValue: 8,
    afterValue: 6,
    yearlySaving: 4800,
    status: "done",
  }),
  "kaizen-changeover": buildKaizen({
    title: "Quick die change on Press 3",
    problem: "Dies are fetched and set only after the press has stopped.",
    metricName: "Changeover time",
    unit: "min",
    beforeValue: 48,
    targetValue: 25,
    afterValue: 34,
    yearlySaving: 15_600,
    status: "in_progress",
  }),
  "kaizen-masking": buildKaizen({
    title: "Reusable masking plugs for coating",
    problem: "Tape lifts in the oven and powder gets into the bearing bores.",
    metricName: "First-pass yield",
    unit: "%",
    betterDirection: "higher",
    beforeValue: 91,
    targetValue: 98,
    yearlySaving: 7200,
    status: "planned",
  }),
  "kaizen-bolt-kanban": buildKaizen({
    title: "Two-bin kanban for bolts",
    problem: "Line 2 runs out of M8 bolts about once a week.",
  }),
};

export function addDemoKaizens(demo: DemoBuilder): void {
  for (const [index, [key, data]] of Object.entries(KAIZENS).entries()) {
    demo.addRecord(
      { type: "kaizen", id: getDemoId(key), data },
      { daysAgo: 3 + 4 * index, author: index % 2 === 0 ? "editor" : "owner" },
    );
  }
  const parentId = getDemoId("kaizen-shadow-board");
  const stamp = { daysAgo: 3, author: "editor" } as const;
  addDemoPhoto(
    demo,
    { name: "bench-before", parentId, fieldKey: "before" },
    stamp,
  );
  addDemoPhoto(
    demo,
    { name: "bench-after", parentId, fieldKey: "after" },
    stamp,
  );
  demo.addRecord(
    {
      type: "action",
      parentId: getDemoId("kaizen-changeover"),
      data: {
        text: "Build a trolley to stage the next die",
        ownerId: DEMO_MEMBER_IDS.owner,
        due: demo.getDate(9),
        status: "open",
      },
    },
    { daysAgo: 7 },
  );
}
