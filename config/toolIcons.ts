import type { LucideIcon } from "lucide-react-native";
import ChartLine from "lucide-react-native/icons/chart-line";
import ClipboardList from "lucide-react-native/icons/clipboard-list";
import Factory from "lucide-react-native/icons/factory";
import FileText from "lucide-react-native/icons/file-text";
import Gauge from "lucide-react-native/icons/gauge";
import GitFork from "lucide-react-native/icons/git-fork";
import ListChecks from "lucide-react-native/icons/list-checks";
import Lock from "lucide-react-native/icons/lock";
import Radar from "lucide-react-native/icons/radar";
import Ruler from "lucide-react-native/icons/ruler";
import ShieldAlert from "lucide-react-native/icons/shield-alert";
import TrendingUp from "lucide-react-native/icons/trending-up";
import Workflow from "lucide-react-native/icons/workflow";

import type { RootType } from "./tools";

/** Apart from `TOOLS`, so that the services can load that table without React Native. */
export const TOOL_ICONS: Record<RootType, LucideIcon> = {
  audit_5s: Radar,
  characteristic: ChartLine,
  fmea: ShieldAlert,
  kaizen: TrendingUp,
  loto_procedure: ListChecks,
  loto_run: Lock,
  machine: Factory,
  msa_study: Ruler,
  rca: GitFork,
  report_8d: ClipboardList,
  report_a3: FileText,
  shift_log: Gauge,
  vsm: Workflow,
};
