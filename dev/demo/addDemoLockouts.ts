import { getLotoEventReference, LOTO_CHECKS } from "@taktwell/domain";

import type { EventFields } from "@/services/tools/loto/buildLotoRecords";
import { lotoProcedureDefinition } from "@/services/tools/loto/lotoProcedureDefinition";
import { lotoRunDefinition } from "@/services/tools/loto/lotoRunDefinition";
import type { RecordData } from "@/types/records";

import { addDemoPhoto } from "./addDemoPhoto";
import { addDemoSignature } from "./addDemoSignature";
import { type DemoBuilder, getDemoId } from "./createDemoBuilder";
import { DEMO_MEMBER_IDS } from "./demoPlant";
import { DEMO_PROCEDURES } from "./demoProcedures";

type ProcedureKey = keyof typeof DEMO_PROCEDURES;
type Author = "owner" | "editor";

const DAYS_PER_MINUTE = 1 / (24 * 60);

function getPhotoName(step: RecordData<"loto_procedure">["steps"][number]) {
  return step.energySourceId === "electric" ? "isolator-lock" : "valve-lock";
}

/** Returns the procedure's copy for a run. */
function addProcedure(demo: DemoBuilder, key: ProcedureKey, daysAgo: number) {
  const id = getDemoId(`loto-procedure-${key}`);
  const data = DEMO_PROCEDURES[key];
  const stamp = { daysAgo };
  demo.addRecord({ type: "loto_procedure", id, data }, stamp);
  const steps = data.steps.map((step) => {
    const photo = {
      name: getPhotoName(step),
      parentId: id,
      fieldKey: step.id,
    } as const;
    const referencePhotoIds = step.requiresPhoto
      ? [addDemoPhoto(demo, photo, stamp)]
      : [];
    return { ...step, referencePhotoIds };
  });
  const signatureId = addDemoSignature(
    demo,
    { type: "loto_procedure", id, definition: lotoProcedureDefinition },
    stamp,
  );
  const signature = demo.records.find((record) => record.id === signatureId);
  const approvedBy =
    signature?.type === "signature" ? signature.data.name : null;
  return { id, copy: { ...data, steps, revision: 1, approvedBy } };
}

/** Adds a run up to its verification. Each record follows the last by three minutes. */
function addVerifiedRun(
  demo: DemoBuilder,
  key: string,
  procedure: ReturnType<typeof addProcedure>,
  startDaysAgo: number,
) {
  const id = getDemoId(key);
  const seenIds: string[] = [];
  const getStamp = (author: Author = "editor") => ({
    author,
    daysAgo: startDaysAgo - (seenIds.length + 1) * 3 * DAYS_PER_MINUTE,
  });

  function addEvent(fields: EventFields, author: Author = "editor") {
    const stamp = getStamp(author);
    const memberId = DEMO_MEMBER_IDS[author];
    const data = { ...fields, memberId, seenIds: [...seenIds] };
    const eventId = getDemoId(
      `${key}-${fields.kind}-${fields.stepId ?? author}`,
    );
    demo.addRecord(
      { type: "loto_event", id: eventId, parentId: id, data },
      stamp,
    );
    seenIds.push(eventId);
    if (fields.kind !== "verified" && fields.kind !== "released") return;
    addDemoSignature(
      demo,
      {
        type: "loto_run",
        id,
        definition: lotoRunDefinition,
        signatureType: fields.kind,
        sections: [getLotoEventReference(eventId)],
      },
      stamp,
    );
  }

  const data = {
    procedureId: procedure.id,
    performerId: DEMO_MEMBER_IDS.editor,
    startedAt: demo.getInstant(startDaysAgo),
    procedure: procedure.copy,
  };
  demo.addRecord(
    { type: "loto_run", id, parentId: procedure.id, data },
    { author: "editor", daysAgo: startDaysAgo },
  );
  for (const step of procedure.copy.steps) {
    const photo = {
      name: getPhotoName(step),
      parentId: id,
      fieldKey: step.id,
    } as const;
    if (step.requiresPhoto) seenIds.push(addDemoPhoto(demo, photo, getStamp()));
    else addEvent({ kind: "step_done", stepId: step.id });
  }
  addEvent({ kind: "lock_added" });
  const checks = procedure.copy.energySources.map((source) => source.id);
  addEvent({ kind: "verified", checks });
  return { addEvent };
}

export function addDemoLockouts(demo: DemoBuilder): void {
  const press = addProcedure(demo, "press-3", 120);
  const mill = addProcedure(demo, "mill-2", 350);
  demo.addRecord(
    {
      type: "loto_procedure",
      id: getDemoId("loto-procedure-oven-2"),
      data: DEMO_PROCEDURES["oven-2"],
    },
    { author: "editor", daysAgo: 4 },
  );

  const releasedRun = addVerifiedRun(demo, "loto-run-mill-2", mill, 9);
  releasedRun.addEvent({
    kind: "release_started",
    checks: [...LOTO_CHECKS.release_started],
  });
  for (const step of [...mill.copy.steps].reverse()) {
    releasedRun.addEvent({ kind: "step_reversed", stepId: step.id });
  }
  releasedRun.addEvent({ kind: "released", checks: [...LOTO_CHECKS.released] });

  const activeRun = addVerifiedRun(
    demo,
    "loto-run-press-3",
    press,
    50 * DAYS_PER_MINUTE,
  );
  activeRun.addEvent({ kind: "lock_added" }, "owner");
}
