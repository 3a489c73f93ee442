import type { JsonObject } from "@taktwell/domain";

import type { TestSite } from "./builders";
import { buildWrite, type Write } from "./syncRequests";
import { assistantResponseSchema } from "../../src/assistant/requestSchemas";

/** An FMEA and its one row, whose RPN is 120. */
export function buildFmeaWrites(
  failureMode = "Torque too low",
): [Write, Write] {
  const fmea = buildWrite();
  const data = {
    item: "",
    failureMode,
    effect: "",
    cause: "",
    control: "",
    severity: 8,
    occurrence: 5,
    detection: 3,
  };
  return [fmea, buildWrite({ type: "fmea_row", parentId: fmea.id, data })];
}

/** The procedure's yearly review was due on 20 February 2026. */
export function buildOverdueProcedureWrite(): Write {
  const time = "2025-02-20T08:00:00.000Z";
  return buildWrite({
    type: "loto_procedure",
    createdAt: time,
    updatedAt: time,
    data: { equipment: "Press 3", energySources: [], steps: [] },
  });
}

/** Asks for a risk assessment of FMEAs, unless `fields` says otherwise. */
export function postAssistant(
  site: TestSite,
  fields: JsonObject,
  caller: Exclude<keyof TestSite, "siteId"> = "editor",
) {
  return site[caller].client
    .post("/assistant")
    .send({ siteId: site.siteId, kind: "risk", recordType: "fmea", ...fields });
}

export async function requestReply(site: TestSite, fields: JsonObject) {
  return assistantResponseSchema.parse(
    (await postAssistant(site, fields).expect(200)).body,
  );
}
