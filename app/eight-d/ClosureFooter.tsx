import Flag from "lucide-react-native/icons/flag";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";

import { Button } from "@/components/ui/Button";
import { Footer } from "@/components/ui/Footer";
import { useDoubleTapGuard } from "@/hooks/useDoubleTapGuard";
import { useRecordWriter } from "@/hooks/useRecordWriter";
import { useSite } from "@/hooks/useSite";
import type { EightDDetail } from "@/services/tools/eight-d/eightDDefinition";
import type { SiteRecord } from "@/types/records";

function getClosingBlocker({
  openStepKeys,
  isFullySigned,
}: EightDDetail): string | null {
  if (openStepKeys.length > 0)
    return `To close, finish ${openStepKeys.join(", ")} and sign.`;
  return isFullySigned ? null : "To close, sign the full report.";
}

interface ClosureFooterProps {
  report: SiteRecord<"report_8d">;
  detail: EightDDetail;
}

export function ClosureFooter({ report, detail }: ClosureFooterProps) {
  const { canEdit } = useSite();
  const { updateRecord } = useRecordWriter();
  const { isPressBlocked, blockPresses } = useDoubleTapGuard();
  if (!canEdit) return null;

  function saveStatus(status: "in_progress" | "closed") {
    blockPresses();
    return updateRecord(report, { status });
  }

  return (
    <Footer hint={getClosingBlocker(detail)}>
      {detail.status === "closed" ? (
        <Button
          label="Reopen 8D"
          icon={RotateCcw}
          variant="secondary"
          isPressBlocked={isPressBlocked}
          onPress={() => saveStatus("in_progress")}
          className="flex-1"
        />
      ) : (
        <Button
          label="Close 8D"
          icon={Flag}
          isDisabled={!detail.canClose}
          isPressBlocked={isPressBlocked}
          onPress={() => saveStatus("closed")}
          className="flex-1"
        />
      )}
    </Footer>
  );
}
