import type { KaizenStatus } from "@taktwell/domain";

import { KaizenResultCard } from "@/components/kaizen/KaizenResultCard";
import { LossResultCard } from "@/components/kaizen/LossResultCard";
import { MeasureCard } from "@/components/kaizen/MeasureCard";
import { PhotoComparison } from "@/components/kaizen/PhotoComparison";
import { ProjectCard } from "@/components/kaizen/ProjectCard";
import { ActionList } from "@/components/records/actions/ActionList";
import { AttachmentStrip } from "@/components/records/attachments/AttachmentStrip";
import { RecordLoader } from "@/components/records/RecordLoader";
import { RecordNotices } from "@/components/records/RecordNotices";
import { RecordScreen } from "@/components/records/RecordScreen";
import { RecordSections } from "@/components/records/RecordSections";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Footer } from "@/components/ui/Footer";
import { SectionLabel } from "@/components/ui/SectionLabel";
import { getRecordNumber } from "@/config/tools";
import { useRecordAccess } from "@/hooks/useRecordAccess";
import { useRecordWriter } from "@/hooks/useRecordWriter";
import { useSite } from "@/hooks/useSite";
import { KAIZEN_PHASES } from "@/services/tools/kaizen/kaizenText";
import type { ScreenProps } from "@/types/navigation";
import type { RecordTree, SiteRecord } from "@/types/records";
import { listDescendants } from "@/utils/recordTree";

const NEXT_STEPS: Partial<
  Record<KaizenStatus, { label: string; status: KaizenStatus }>
> = {
  idea: { label: "Mark as planned", status: "planned" },
  planned: { label: "Start work", status: "in_progress" },
  in_progress: { label: "Mark as done", status: "done" },
};

/** A signature does not cover the status, so a signed Kaizen can still advance. */
function StatusFooter({ kaizen }: { kaizen: SiteRecord<"kaizen"> }) {
  const { canEdit } = useSite();
  const { updateRecord } = useRecordWriter();
  const nextStep = NEXT_STEPS[kaizen.data.status];
  if (!canEdit || !nextStep) return null;
  return (
    <Footer>
      <Button
        label={nextStep.label}
        onPress={() => updateRecord(kaizen, { status: nextStep.status })}
        className="flex-1"
      />
    </Footer>
  );
}

function KaizenProject({ tree }: { tree: RecordTree<"kaizen"> }) {
  const kaizen = tree.root;
  const { isEditable } = useRecordAccess(tree);
  const hasPhotos = listDescendants(tree, "attachment").some(
    ({ parentId }) => parentId === kaizen.id,
  );
  return (
    <RecordScreen
      tree={tree}
      subtitle={`Kaizen · ${getRecordNumber(kaizen)}`}
      footer={<StatusFooter kaizen={kaizen} />}
    >
      <RecordNotices tree={tree} />
      <PhotoComparison tree={tree} isEditable={isEditable} />
      <KaizenResultCard kaizen={kaizen.data} />
      {kaizen.data.loss && (
        <LossResultCard
          kaizen={kaizen}
          loss={kaizen.data.loss}
          isEditable={isEditable}
        />
      )}
      <ProjectCard kaizen={kaizen} isEditable={isEditable} />
      <MeasureCard kaizen={kaizen} isEditable={isEditable} />
      {(isEditable || hasPhotos) && (
        <Card title="Photos">
          {KAIZEN_PHASES.map(({ fieldKey, label }) => (
            <AttachmentStrip
              key={fieldKey}
              parentId={kaizen.id}
              fieldKey={fieldKey}
              label={`${label} photos`}
              isEditable={isEditable}
            />
          ))}
        </Card>
      )}
      <SectionLabel>Actions</SectionLabel>
      <ActionList tree={tree} />
      <RecordSections tree={tree} />
    </RecordScreen>
  );
}

export function KaizenScreen({ route }: ScreenProps<"Kaizen">) {
  return (
    <RecordLoader type="kaizen" id={route.params.id}>
      {(tree) => <KaizenProject tree={tree} />}
    </RecordLoader>
  );
}
