import type { AssistantKind, Finding } from "@taktwell/domain";
import type { LucideIcon } from "lucide-react-native";
import ChartSpline from "lucide-react-native/icons/chart-spline";
import Lightbulb from "lucide-react-native/icons/lightbulb";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";

import type { Tone } from "./theme";

export const ASSISTANT_KIND_CONFIGS: Record<
  AssistantKind,
  { label: string; description: string; icon: LucideIcon }
> = {
  suggestions: {
    label: "Suggest improvements",
    description: "Where the most can be gained",
    icon: Lightbulb,
  },
  trend: {
    label: "Trend analysis",
    description: "What is getting better or worse",
    icon: ChartSpline,
  },
  risk: {
    label: "Risk assessment",
    description: "What could go wrong, worst first",
    icon: TriangleAlert,
  },
};

export const FINDING_SEVERITY_CONFIGS: Record<
  Finding["severity"],
  { label: string; tone: Tone }
> = {
  high: { label: "High", tone: "danger" },
  medium: { label: "Medium", tone: "warning" },
  info: { label: "Info", tone: "neutral" },
};

export const REPLY_SOURCE_LABELS = {
  calculated: "Calculated from your records",
  model: "Written by a language model",
};
