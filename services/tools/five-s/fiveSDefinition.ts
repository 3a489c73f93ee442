import {
  assessAudit,
  type AuditAssessment,
  getAuditStatus,
  normalizeAreaName,
} from "@taktwell/domain";

import { formatCount } from "@/utils/numbers";

import { getSignatureStatus } from "../getSignatureStatus";
import { getSignedAttachments, sortById } from "../signedContent";
import type { ToolDefinition } from "../types";

export interface AuditDetail extends AuditAssessment {
  date: string;
}

export const fiveSDefinition: ToolDefinition<"audit_5s", AuditDetail> = {
  getTitle: ({ root }) => normalizeAreaName(root.data.area) || "Unnamed area",

  summarize(tree) {
    const { date, scores } = tree.root.data;
    const assessment = assessAudit(scores);
    const { validSignatures } = getSignatureStatus(tree, fiveSDefinition);
    return {
      status: getAuditStatus(assessment, validSignatures.length > 0),
      searchTexts: scores.flatMap(({ note }) => note || []),
      detail: { ...assessment, date },
    };
  },

  getSignedContent(tree) {
    const { id, data } = tree.root;
    return {
      area: data.area,
      date: data.date,
      scores: sortById(data.scores).map((answer) => ({
        id: answer.id,
        category: answer.category,
        question: answer.question,
        score: answer.score,
        note: answer.note ?? "",
      })),
      attachments: getSignedAttachments(tree, [id]),
    };
  },

  getSigningBlocker({ root }) {
    const { isComplete, questionCount, answeredCount } = assessAudit(
      root.data.scores,
    );
    if (isComplete) return null;
    return answeredCount < questionCount
      ? `Answer ${formatCount(questionCount - answeredCount, "more question")} before signing.`
      : "Score at least one question before signing.";
  },

  getPartLabel: ({ root }, partId) =>
    root.data.scores.find(({ id }) => id === partId)?.question ?? null,
};
