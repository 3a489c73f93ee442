import {
  calculateFindings,
  FMEA_FINDING_RULES,
  MAX_FINDING_COUNT,
  writeCalculatedReply,
} from "@taktwell/domain";

import type { AssistantRequest } from "@/types/assistant";
import type { SiteRecord } from "@/types/records";
import { listDescendants } from "@/utils/recordTree";

import {
  requireEditor,
  requireMember,
  type Route,
  type RouteRequest,
} from "./routing";

/** Analyses FMEAs only, whatever the date range, and has no language model. */
export const assistantRoute: Route = {
  pattern: "POST /assistant",
  handle({ token, body }: RouteRequest<AssistantRequest>, state) {
    const { site } = requireEditor(requireMember(state, token, body.siteId));
    const siteTree = {
      descendants: [...site.records.values()].filter(
        ({ deletedAt }) => !deletedAt,
      ) as SiteRecord[],
    };
    const subjects = listDescendants(siteTree, "fmea")
      .filter(
        ({ id, type }) =>
          type === body.recordType && id === (body.recordId ?? id),
      )
      .map(({ id, type, data }) => ({
        record: { id, type, title: data.title },
        rows: listDescendants(siteTree, "fmea_row").filter(
          ({ parentId }) => parentId === id,
        ),
        actions: listDescendants(siteTree, "action"),
      }));
    const findings = calculateFindings(
      FMEA_FINDING_RULES,
      body.kind,
      subjects,
      {
        nowMs: Date.parse(state.getTime()),
        timeZone: site.settings.timezone,
        rpnThreshold: site.settings.rpnThreshold,
      },
    );
    return {
      status: 200,
      body: {
        reply: writeCalculatedReply(findings, subjects.length),
        prompt: `${body.kind} ${body.recordType}`,
        findings: findings.slice(0, MAX_FINDING_COUNT),
        replySource: "calculated",
      },
    };
  },
};
