import { isLowAuditScore } from "@taktwell/domain";
import Pencil from "lucide-react-native/icons/pencil";
import Signature from "lucide-react-native/icons/signature";
import { useState } from "react";

import { AnswerGrid } from "@/components/five-s/AnswerGrid";
import { AreaTrendCard } from "@/components/five-s/AreaTrendCard";
import { AuditDetailsSheet } from "@/components/five-s/AuditDetailsSheet";
import { AuditScoreCard } from "@/components/five-s/AuditScoreCard";
import { LowScoreRow } from "@/components/five-s/LowScoreRow";
import { RecordNotices } from "@/components/records/RecordNotices";
import { RecordScreen } from "@/components/records/RecordScreen";
import { RecordSections } from "@/components/records/RecordSections";
import { AuditScheduleRow } from "@/components/reminders/AuditScheduleRow";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Footer } from "@/components/ui/Footer";
import { RowGroup } from "@/components/ui/RowGroup";
import { SectionLabel } from "@/components/ui/SectionLabel";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useRecordAccess } from "@/hooks/useRecordAccess";
import { toAssessedAudit } from "@/services/tools/five-s/auditHistory";
import { useListEarlierAuditsQuery } from "@/store/fiveSApi";
import type { RecordTree, SiteRecord } from "@/types/records";
import { formatShortDate } from "@/utils/dates";
import { formatCount } from "@/utils/numbers";
import { joinDetails } from "@/utils/text";

interface ResultFooterProps {
  id: string;
  isComplete: boolean;
  revision: number;
}

function ResultFooter({ id, isComplete, revision }: ResultFooterProps) {
  const navigation = useAppNavigation();
  const openQuestions = () => navigation.navigate("FiveSQuestion", { id });
  if (!isComplete) {
    return (
      <Footer>
        <Button
          label="Continue audit"
          onPress={openQuestions}
          className="flex-1"
        />
      </Footer>
    );
  }
  return (
    <Footer>
      <Button
        label="Edit"
        accessibilityLabel="Edit answers"
        icon={Pencil}
        variant="secondary"
        onPress={openQuestions}
      />
      <Button
        label={revision > 1 ? `Sign revision ${revision}` : "Sign audit"}
        icon={Signature}
        onPress={() => navigation.navigate("Sign", { id })}
        className="flex-1"
      />
    </Footer>
  );
}

export function AuditResult({ tree }: { tree: RecordTree<"audit_5s"> }) {
  const navigation = useAppNavigation();
  const { id, data } = tree.root;
  const {
    isEditable,
    signatureStatus: { revision },
  } = useRecordAccess(tree);
  const { data: earlierAudits = [] } = useListEarlierAuditsQuery(id);
  const [editedAudit, setEditedAudit] = useState<SiteRecord<"audit_5s"> | null>(
    null,
  );
  const current = toAssessedAudit(tree.root);
  const { isComplete } = current.assessment;
  const lowAnswers = data.scores.filter(({ score }) => isLowAuditScore(score));
  const openQuestion = (partId: string) =>
    navigation.navigate("FiveSQuestion", { id, partId });

  return (
    <RecordScreen
      tree={tree}
      subtitle={joinDetails(
        "5S audit",
        formatShortDate(data.date),
        revision > 1 && `Revision ${revision}`,
      )}
      menuItems={[
        isEditable && {
          label: "Edit area and date",
          icon: Pencil,
          onPress: () => setEditedAudit(tree.root),
        },
      ]}
      footer={
        isEditable && (
          <ResultFooter id={id} isComplete={isComplete} revision={revision} />
        )
      }
    >
      <RecordNotices tree={tree} />
      <AuditScoreCard
        assessment={current.assessment}
        previous={earlierAudits.at(-1)}
      />
      {lowAnswers.length > 0 && (
        <SectionLabel>
          {formatCount(lowAnswers.length, "low score")}
        </SectionLabel>
      )}
      <RowGroup>
        {lowAnswers.map((answer) => (
          <LowScoreRow
            key={answer.id}
            tree={tree}
            answer={answer}
            onPress={() => openQuestion(answer.id)}
          />
        ))}
      </RowGroup>
      <AreaTrendCard
        audits={isComplete ? [...earlierAudits, current] : earlierAudits}
      />
      <AuditScheduleRow area={data.area} />
      <Card title="All answers">
        <AnswerGrid answers={data.scores} onSelect={openQuestion} />
      </Card>
      <RecordSections tree={tree} />
      {editedAudit && (
        <AuditDetailsSheet
          audit={editedAudit}
          onClose={() => setEditedAudit(null)}
        />
      )}
    </RecordScreen>
  );
}
