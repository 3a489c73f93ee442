import { a3Definition } from "@/services/tools/a3/a3Definition";
import { buildA3 } from "@/services/tools/a3/buildA3";

import { addDemoPhoto } from "./addDemoPhoto";
import { addDemoSignature } from "./addDemoSignature";
import { type DemoBuilder, getDemoId } from "./createDemoBuilder";
import { DEMO_MEMBER_IDS } from "./demoPlant";

const { owner, editor } = DEMO_MEMBER_IDS;

function addChangeoverReport(demo: DemoBuilder): void {
  const data = buildA3({
    title: "Halve the die change on Press 3",
    status: "in_progress",
    ownerId: editor,
    linkedRcaId: getDemoId("rca-changeover"),
    sections: {
      background:
        "Press 3 feeds both assembly lines. Smaller orders have doubled the die changes to 10 a week, and Saturday overtime covers the lost time.",
      currentState:
        "A die change takes 47 minutes on average. Of those, 19 go on fetching the die and tools while the press stands.",
      goal: "23 minutes or less by the end of the quarter, with no Saturday shift.",
      rootCause: "Three changes were filmed and timed.",
      countermeasures:
        "Stage the next die on a cart before the run ends.\nReplace the bolts with quick clamps.\nRewrite the set-up sheet in two parts: press running and press stopped.",
      plan: "Trial on the day shift, then train the other shifts.",
      followUp:
        "Review set-up time in the OEE log each Monday for eight weeks.",
    },
  });
  const parentId = demo.addRecord(
    { type: "report_a3", id: getDemoId("a3-changeover"), data },
    { daysAgo: 13, author: "editor" },
  );
  const actions = [
    ["Build a die cart with a tool board", editor, 4],
    ["Order and fit quick clamps", owner, 12],
  ] as const;
  for (const [text, ownerId, daysAhead] of actions) {
    demo.addRecord(
      {
        type: "action",
        parentId,
        data: {
          text,
          fieldKey: "plan",
          ownerId,
          due: demo.getDate(daysAhead),
          status: "open",
        },
      },
      { daysAgo: 3 },
    );
  }
  addDemoPhoto(
    demo,
    {
      name: "bench-before",
      parentId,
      fieldKey: "currentState",
      caption: "The set-up bench today",
    },
    { daysAgo: 12 },
  );
}

function addSealReport(demo: DemoBuilder): void {
  const data = buildA3({
    title: "Stop seal rework on the G40 line",
    status: "closed",
    ownerId: owner,
    linkedRcaId: getDemoId("rca-leak"),
    sections: {
      background:
        "Replacing a seal means stripping the gearbox, which takes 40 minutes.",
      currentState: "2.9% of G40 gearboxes need a new output seal.",
      goal: "Below 0.2% within a month.",
      rootCause: "Confirmed by fitting seals with the old and a new sleeve.",
      countermeasures:
        "Fit a hardened guide sleeve and store it in a padded holder.",
      plan: "Change the sleeve on the G40 line first, then on G25 and G60.",
      followUp:
        "No seal was replaced in 1,450 gearboxes. The sleeve is checked at the start of each shift.",
    },
  });
  const id = demo.addRecord(
    { type: "report_a3", id: getDemoId("a3-seal"), data },
    { daysAgo: 34 },
  );
  addDemoPhoto(
    demo,
    {
      name: "bench-after",
      parentId: id,
      fieldKey: "followUp",
      caption: "Each tool has a holder",
    },
    { daysAgo: 10 },
  );
  addDemoSignature(
    demo,
    { type: "report_a3", id, definition: a3Definition },
    { daysAgo: 7 },
  );
}

/** Call it after `addDemoAnalyses`, whose records these reports link. */
export function addDemoA3s(demo: DemoBuilder): void {
  addChangeoverReport(demo);
  addSealReport(demo);
}
