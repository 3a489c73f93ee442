export const ASSISTANT_KINDS = ["suggestions", "trend", "risk"] as const;
export type AssistantKind = (typeof ASSISTANT_KINDS)[number];

export const ASSISTANT_RECORD_TYPES = [
  "report_8d",
  "report_a3",
  "rca",
  "fmea",
  "characteristic",
  "msa_study",
  "machine",
  "shift_log",
  "loto_procedure",
  "loto_run",
  "audit_5s",
  "vsm",
  "kaizen",
] as const;
export type AssistantRecordType = (typeof ASSISTANT_RECORD_TYPES)[number];

/** Most severe first. */
export const FINDING_SEVERITIES = ["high", "medium", "info"] as const;

export const MAX_FINDING_COUNT = 12;
/** The upper bound of the server's wait for a language model. */
export const MAX_LANGUAGE_MODEL_TIMEOUT_SEC = 60;

export const INSUFFICIENT_DATA_RULE = "insufficient_data";
export const OVERDUE_ACTIONS_RULE = "overdue_actions";

/** The result of a rule, before `calculateFindings` names its record. */
export type Observation = {
  rule: string;
  severity: (typeof FINDING_SEVERITIES)[number];
  text: string;
  /** Reads as an action on its own. Omitted when nothing needs doing. */
  nextStep?: string;
  /** A descendant's id or a `fieldKey`. */
  partId?: string;
};

export type Finding = Observation & { record: AssistantSubject["record"] };

export interface AssistantAction {
  parentId: string | null;
  createdAt: string;
  data: {
    status: "open" | "done";
    fieldKey?: string | null;
    due?: string | null;
    doneAt?: string | null;
  };
}

/** One root record under analysis. Each tool adds what its rules read. */
export interface AssistantSubject {
  record: { type: AssistantRecordType; id: string; title: string };
  actions: AssistantAction[];
}

export interface FindingContext {
  nowMs: number;
  timeZone: string;
  rpnThreshold: number;
}

/** A rule that does not apply returns an empty list. */
export type RuleResult = Observation | Observation[];

export type FindingRules<Subject> = Record<
  AssistantKind,
  ((subject: Subject, context: FindingContext) => RuleResult)[]
>;
