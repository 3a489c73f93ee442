import { EIGHT_D_PROBLEM_KEYS, EIGHT_D_STEP_KEYS } from "@taktwell/domain";

import {
  EIGHT_D_ANALYSES,
  getStepLabel,
  PROBLEM_PROMPTS,
} from "./eightDLabels";
import type { ToolConfig } from "./types";

export const EIGHT_D_TOOL: ToolConfig = {
  label: "8D",
  listTitle: "8D reports",
  recordNoun: "8D",
  description:
    "Answer a complaint step by step, from containment to a signed report.",
  numberPrefix: "8D",
  tone: "info",
  tileIndex: 0,
  listRoute: "EightDList",
  recordRoute: "EightD",
  statuses: {
    draft: { label: "Draft", tone: "neutral", isOpen: true },
    in_progress: { label: "In progress", tone: "info", isOpen: true },
    awaiting_signature: {
      label: "Awaiting signature",
      tone: "warning",
      isOpen: true,
    },
    recurred: { label: "Recurred", tone: "danger", isOpen: true },
    closed: { label: "Closed", tone: "success", isOpen: false },
  },
  fieldLabels: {
    ...Object.fromEntries([
      ...EIGHT_D_STEP_KEYS.map((key) => [key, getStepLabel(key)]),
      ...EIGHT_D_PROBLEM_KEYS.map((key) => [key, PROBLEM_PROMPTS[key].label]),
      ...EIGHT_D_ANALYSES.map(({ field, label }) => [field, label]),
    ]),
    title: "Title",
    status: "Status",
    ownerId: "Owner",
    source: "Raised by",
    customer: "Customer",
    complaintReference: "Complaint reference",
    part: "Part",
    lots: "Lots",
    quantity: "Quantity",
    receivedAt: "Received",
    containmentHours: "Time for containment (hours)",
    steps: "Steps",
    text: "Text",
    due: "Due date",
    done: "Done",
    team: "Team",
    memberId: "Name",
    role: "Role",
    problem: "Problem",
    stock: "Stock",
    location: "Location",
    checkedCount: "Checked",
    rejectedCount: "Rejected",
    proof: "Proof",
    characteristicId: "Characteristic",
    fixedAt: "Time of the fix",
    targetCount: "Clean subgroups needed",
  },
};
