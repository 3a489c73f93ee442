import { getDemoId } from "@/dev/demo/createDemoBuilder";
import { DEMO_SITE } from "@/dev/demo/demoPlant";
import type { RouteName, TabParamList } from "@/types/navigation";

const lockoutId = getDemoId("loto-run-press-3");
const signedFmeaId = getDemoId("fmea-paint");

/** A link path for each route, with the ids of the demo plant. A route without one is a type error. */
export const DEMO_PATHS: Record<
  Exclude<RouteName, "Tabs"> | keyof TabParamList,
  string
> = {
  Home: "/",
  Work: "/work",
  Machines: "/machines",
  Assistant: "/assistant",
  Settings: "/settings",

  SignIn: "/sign-in",
  Join: "/join",
  SitePicker: "/sites",
  Account: "/account",
  Members: "/members",
  Trash: "/trash",
  Sync: "/sync",
  History: `/history/${getDemoId("fmea-gearbox")}`,
  Search: "/search",
  Scan: "/scan",
  RecordLink: `/open/${DEMO_SITE.id}/machine/${getDemoId("machine-press-3")}`,
  Import: "/import/fmea",
  Sign: `/sign/${getDemoId("fmea-gearbox")}`,
  SignedRevision: `/signed/${signedFmeaId}/${getDemoId(`${signedFmeaId}-approved-owner`)}`,

  EightDList: "/8d",
  EightD: `/8d/${getDemoId("eight-d-bore")}`,
  EightDPreview: `/8d/${getDemoId("eight-d-leak")}/preview`,
  A3List: "/a3",
  A3: `/a3/${getDemoId("a3-changeover")}`,
  A3Preview: `/a3/${getDemoId("a3-changeover")}/preview`,
  RcaList: "/rca",
  Rca: `/rca/${getDemoId("rca-bore")}`,
  FmeaList: "/fmea",
  Fmea: `/fmea/${getDemoId("fmea-gearbox")}`,

  SpcList: "/spc",
  Characteristic: `/spc/${getDemoId("characteristic-bore")}`,
  SubgroupEntry: `/spc/${getDemoId("characteristic-bore")}/entry`,
  MsaList: "/msa",
  Msa: `/msa/${getDemoId("msa-bore")}`,

  Machine: `/machines/${getDemoId("machine-mill-2")}`,
  Oee: "/oee",
  Shift: `/oee/${getDemoId("shift-machine-mill-2-2-6")}`,
  LogShift: `/machines/${getDemoId("machine-mill-2")}/log`,

  LotoRunList: "/loto",
  LotoRun: `/loto/${lockoutId}`,
  LotoVerification: `/loto/${lockoutId}/verify`,
  LotoRelease: `/loto/${lockoutId}/release`,
  LotoLockRemoval: `/loto/${lockoutId}/locks/${getDemoId("loto-run-press-3-lock_added-editor")}`,
  LotoProcedureList: "/loto-procedures",
  LotoProcedure: `/loto-procedures/${getDemoId("loto-procedure-press-3")}`,

  FiveSList: "/five-s",
  FiveS: `/five-s/${getDemoId("audit-line-2")}`,
  FiveSQuestion: `/five-s/${getDemoId("audit-goods-in")}/questions`,
  FiveSChecklistList: "/five-s-checklists",
  FiveSChecklist: "/five-s-checklist",
  VsmList: "/vsm",
  Vsm: `/vsm/${getDemoId("vsm-housing")}`,
  KaizenList: "/kaizen",
  Kaizen: `/kaizen/${getDemoId("kaizen-shadow-board")}`,
};
