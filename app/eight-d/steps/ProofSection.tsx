import { useState } from "react";

import { ProofComparison } from "@/components/eight-d/ProofComparison";
import { ProofPlanSheet } from "@/components/eight-d/ProofPlanSheet";
import { ProofVerdictCard } from "@/components/eight-d/ProofVerdictCard";
import { useFixProof } from "@/components/eight-d/useFixProof";
import { ControlChartCard } from "@/components/spc/ControlChartCard";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { ErrorState } from "@/components/ui/ErrorState";
import { Skeleton } from "@/components/ui/Skeleton";
import { Text } from "@/components/ui/Text";
import { TOOL_ICONS } from "@/config/toolIcons";
import type { ReportProof } from "@/services/proof/loadFixProof";
import {
  MISSING_CHARACTERISTIC_TEXT,
  selectProofChart,
} from "@/services/proof/proofText";
import { useListRelatedRecordsQuery } from "@/store/linksApi";
import type { SiteRecord } from "@/types/records";

function ProofEvidence({ proof }: { proof: ReportProof }) {
  const { points, marker, note } = selectProofChart(proof);
  if (points.length === 0) return null;
  return (
    <>
      <ControlChartCard
        characteristic={proof.characteristic}
        points={points}
        marker={marker}
      >
        {!!note && <Text variant="caption">{note}</Text>}
      </ControlChartCard>
      <ProofComparison proof={proof} />
    </>
  );
}

interface ProofSectionProps {
  report: SiteRecord<"report_8d">;
  isEditable: boolean;
}

export function ProofSection({ report, isEditable }: ProofSectionProps) {
  const { proof, isError, refetch } = useFixProof(report);
  const { data: related, isLoading } = useListRelatedRecordsQuery([report.id]);
  const [editedReport, setEditedReport] = useState<typeof report | null>(null);
  const editPlan = isEditable ? () => setEditedReport(report) : undefined;
  const hasPlan = Boolean(report.data.proof);

  function renderProof() {
    if (isError) return <ErrorState onRetry={refetch} />;
    if (proof) {
      return (
        <>
          <ProofVerdictCard proof={proof} onEdit={editPlan} />
          <ProofEvidence proof={proof} />
        </>
      );
    }
    // Without a plan, the form waits for the links, which suggest its characteristic.
    if (hasPlan ? proof === undefined : isLoading) return <Skeleton />;
    if (!hasPlan && !editPlan) return null;
    return (
      <Card title="Proof">
        <Text color="textSecondary">
          {hasPlan
            ? MISSING_CHARACTERISTIC_TEXT
            : "Let a control chart judge the fix: it counts the clean subgroups that follow, and keeps watching after the 8D is closed."}
        </Text>
        {editPlan && (
          <Button
            label="Prove the fix"
            icon={TOOL_ICONS.characteristic}
            variant="secondary"
            size="compact"
            onPress={editPlan}
          />
        )}
      </Card>
    );
  }

  return (
    <>
      {renderProof()}
      {editedReport && (
        <ProofPlanSheet
          report={editedReport}
          suggestedCharacteristicId={
            related?.find(({ summary }) => summary?.type === "characteristic")
              ?.otherEnd.id
          }
          onClose={() => setEditedReport(null)}
        />
      )}
    </>
  );
}
