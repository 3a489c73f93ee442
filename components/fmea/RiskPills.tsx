import Flag from "lucide-react-native/icons/flag";
import TrendingDown from "lucide-react-native/icons/trending-down";

import { Pill } from "@/components/ui/Pill";
import { ACTION_PRIORITIES } from "@/config/tools/fmea";
import type { FmeaEntry } from "@/services/tools/fmea/listFmeaEntries";
import { formatCount } from "@/utils/numbers";

export function PriorityPill({ entry }: { entry: FmeaEntry }) {
  if (entry.actionPriority === null) return null;
  const { label, tone } = ACTION_PRIORITIES[entry.actionPriority];
  return <Pill label={`${label} priority`} tone={tone} />;
}

export function RevisedPill({
  entry: { rpn, revisedRpn },
}: {
  entry: FmeaEntry;
}) {
  if (revisedRpn === null) return null;
  const isLower = rpn !== null && revisedRpn < rpn;
  return (
    <Pill
      label={`Revised to ${revisedRpn}`}
      tone={isLower ? "success" : "neutral"}
      icon={isLower ? TrendingDown : undefined}
    />
  );
}

/** The one most urgent fact about a row's follow-up. */
export function FollowUpPill({ entry }: { entry: FmeaEntry }) {
  const { needsAction, openActionCount, revisedRpn, flagReason } = entry;
  const icon = flagReason ? Flag : undefined;
  if (needsAction)
    return <Pill label="Needs action" tone="danger" icon={icon} />;
  if (openActionCount > 0) {
    return (
      <Pill
        label={`${formatCount(openActionCount, "action")} open`}
        tone="info"
        icon={icon}
      />
    );
  }
  if (revisedRpn !== null) return <RevisedPill entry={entry} />;
  return flagReason && <Pill label="Actions done" tone="success" icon={icon} />;
}
