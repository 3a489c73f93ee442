import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

import type { RecordData } from "./records";
import type { SignatureType } from "./signatures";

/** `status` is one of the tool's statuses, or `open`. */
export type ToolListParams = { status?: string } | undefined;

/** `partId` is the descendant id or `fieldKey` to show first. */
export type RecordParams = { id: string; partId?: string };

/** What a QR label or a reminder points to. */
export type RecordLinkTarget = RecordParams & { siteId: string; type: string };

export type WorkParams = {
  view?: "actions" | "approvals";
  filter?: "overdue" | "due_today" | "done";
  /** Whose actions are listed. Defaults to `everyone`. */
  scope?: "mine" | "everyone";
};

export type TabParamList = {
  Home: undefined;
  Work: WorkParams | undefined;
  Machines: undefined;
  /** With `tool`, the subject is a period of that tool instead of a record. */
  Assistant: { recordId?: string; tool?: string } | undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;

  // Accounts
  /** With `isJoining`, signing in returns to the invite instead of opening a site. */
  SignIn: { isJoining?: boolean } | undefined;
  Join: { code?: string } | undefined;
  Account: undefined;
  Members: undefined;
  Trash: undefined;
  SitePicker: undefined;

  // Sync
  Sync: undefined;
  History: { id: string };

  // Signatures
  /** Without `signatureType` the signer chooses; without `sections` the whole record is signed. */
  Sign: {
    id: string;
    signatureType?: SignatureType;
    sections?: string[];
    approvalId?: string;
  };
  SignedRevision: { id: string; signatureId: string };

  // FMEA
  FmeaList: ToolListParams;
  Fmea: RecordParams;

  // 8D, A3 and root cause
  EightDList: ToolListParams;
  EightD: RecordParams;
  EightDPreview: { id: string };
  A3List: ToolListParams;
  A3: RecordParams;
  A3Preview: { id: string };
  RcaList: ToolListParams;
  Rca: RecordParams;

  // SPC
  SpcList: ToolListParams;
  Characteristic: RecordParams;
  /** `id` is the characteristic. With `subgroupId`, the screen corrects that subgroup. */
  SubgroupEntry: { id: string; subgroupId?: string };

  // Gage R&R
  MsaList: ToolListParams;
  Msa: RecordParams;

  // OEE and machines
  Oee: { status?: string; machineId?: string; period?: "today" } | undefined;
  Shift: RecordParams;
  LogShift: { machineId: string };
  Machine: RecordParams;

  // 5S
  FiveSList: ToolListParams;
  FiveS: RecordParams;
  /** Without `partId`, opens the first unanswered question. */
  FiveSQuestion: RecordParams;
  FiveSChecklistList: undefined;
  FiveSChecklist: { id?: string } | undefined;

  // VSM and Kaizen
  VsmList: ToolListParams;
  Vsm: RecordParams;
  KaizenList: ToolListParams;
  Kaizen: RecordParams;

  // LOTO
  LotoRunList: ToolListParams;
  LotoProcedureList: ToolListParams;
  LotoRun: RecordParams;
  LotoProcedure: RecordParams;
  LotoVerification: { id: string };
  LotoRelease: { id: string };
  LotoLockRemoval: { id: string; lockId: string };

  // Search and assistant
  Search: undefined;
  Scan: undefined;
  RecordLink: RecordLinkTarget;

  // Import
  /** `targetId` is the characteristic that receives the readings. */
  Import: { type: RecordData<"import_batch">["rootType"]; targetId?: string };
};

export type RouteName = keyof RootStackParamList;

export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

/** The routes whose parameters are exactly `RecordParams`. */
export type RecordRouteName = {
  [Name in RouteName]: [
    Required<RootStackParamList[Name]>,
    RecordParams,
  ] extends [Required<RecordParams>, RootStackParamList[Name]]
    ? Name
    : never;
}[RouteName];

/** The routes that can be opened with `Params`. */
export type RouteAccepting<Params> = {
  [Name in RouteName]: [Params] extends [RootStackParamList[Name]]
    ? Name
    : never;
}[RouteName];
