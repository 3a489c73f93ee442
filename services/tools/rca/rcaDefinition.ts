import { findRootCause } from "@taktwell/domain";

import { RCA_MODE_LABELS } from "@/config/tools/rcaLabels";
import type { RecordData } from "@/types/records";
import { formatCount } from "@/utils/numbers";
import { joinDetails } from "@/utils/text";

import type { ToolDefinition } from "../types";

export interface RcaDetail {
  methodText: string;
  rootCauseText: string | null;
}

/** "Fishbone · 9 causes" */
export function describeRcaMethod({
  mode,
  whys,
  causes,
}: RecordData<"rca">): string {
  return joinDetails(
    RCA_MODE_LABELS[mode],
    mode === "fishbone"
      ? formatCount(causes.length, "cause")
      : formatCount(whys.length, "answer"),
  );
}

export const rcaDefinition: ToolDefinition<"rca", RcaDetail> = {
  getTitle: ({ root }) =>
    root.data.problem.trim().split("\n")[0] || "Untitled analysis",

  summarize({ root: { data } }) {
    const rootCause = findRootCause(data);
    return {
      status: rootCause ? "root_cause_found" : "no_root_cause",
      searchTexts: [
        data.problem,
        ...[...data.whys, ...data.causes].map(({ text }) => text),
      ],
      detail: {
        methodText: describeRcaMethod(data),
        rootCauseText: rootCause?.text ?? null,
      },
    };
  },
};
