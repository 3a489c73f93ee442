import { DEFAULT_KAIZEN_DIRECTION } from "@taktwell/domain";

import type { RecordData } from "@/types/records";

import { getSignedAttachments } from "../signedContent";
import type { ToolDefinition } from "../types";

function getMeasure(data: RecordData<"kaizen">) {
  return {
    metricName: data.metricName,
    unit: data.unit ?? "",
    betterDirection: data.betterDirection ?? DEFAULT_KAIZEN_DIRECTION,
    beforeValue: data.beforeValue,
    targetValue: data.targetValue ?? null,
    afterValue: data.afterValue ?? null,
    yearlySaving: data.yearlySaving ?? null,
  };
}

export type KaizenDetail = ReturnType<typeof getMeasure> &
  Pick<RecordData<"kaizen">, "status">;

export const kaizenDefinition: ToolDefinition<"kaizen", KaizenDetail> = {
  getTitle: ({ root }) => root.data.title.trim() || "Untitled Kaizen",

  summarize: ({ root: { data } }) => ({
    status: data.status,
    searchTexts: [data.problem, data.metricName],
    detail: { ...getMeasure(data), status: data.status },
  }),

  getSignedContent(tree) {
    const { id, data } = tree.root;
    return {
      title: data.title,
      problem: data.problem,
      ...getMeasure(data),
      attachments: getSignedAttachments(tree, [id]),
    };
  },
};
