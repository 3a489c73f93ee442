import {
  A3_SECTION_KEYS,
  type A3SectionKey,
  listFilledA3Sections,
} from "@taktwell/domain";

import { A3_SECTIONS } from "@/config/tools/a3Labels";

import { getPartKey } from "../getPartKey";
import { getSignedActions } from "../getSignedActions";
import { getSignedAnalysis } from "../rca/getSignedAnalysis";
import { getSignedAttachments } from "../signedContent";
import type { ToolDefinition } from "../types";

export interface A3Detail {
  filledSectionKeys: A3SectionKey[];
}

export const a3Definition: ToolDefinition<"report_a3", A3Detail> = {
  getTitle: ({ root }) => root.data.title.trim() || "Untitled A3",

  summarize: ({ root: { data } }) => ({
    status: data.status,
    searchTexts: A3_SECTION_KEYS.map((key) => data.sections[key]),
    detail: { filledSectionKeys: listFilledA3Sections(data.sections) },
  }),

  getLinkedIds: ({ data }) => [data.linkedRcaId],

  getSignedContent(tree) {
    const { id, data } = tree.root;
    return {
      title: data.title,
      sections: Object.fromEntries(
        A3_SECTION_KEYS.map((key) => [key, data.sections[key]]),
      ),
      linkedRcaId: getSignedAnalysis(tree, data.linkedRcaId),
      actions: getSignedActions(tree, "plan"),
      attachments: getSignedAttachments(tree, [id]),
    };
  },

  getPartLabel(tree, partId) {
    const partKey = getPartKey(tree, partId);
    const sectionKey = A3_SECTION_KEYS.find((key) => key === partKey);
    return sectionKey ? A3_SECTIONS[sectionKey].label : null;
  },
};
