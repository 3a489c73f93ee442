import { analyzeValueStream, MAX_VSM_STEP_COUNT } from "@taktwell/domain";
import Pencil from "lucide-react-native/icons/pencil";
import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";

import { ActionList } from "@/components/records/actions/ActionList";
import { AttachmentStrip } from "@/components/records/attachments/AttachmentStrip";
import { RecordLoader } from "@/components/records/RecordLoader";
import { RecordNotices } from "@/components/records/RecordNotices";
import { RecordScreen } from "@/components/records/RecordScreen";
import { RecordSections } from "@/components/records/RecordSections";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { EmptyState } from "@/components/ui/EmptyState";
import { Footer } from "@/components/ui/Footer";
import { SectionLabel } from "@/components/ui/SectionLabel";
import { ComparisonCard } from "@/components/vsm/ComparisonCard";
import { FlowCard } from "@/components/vsm/FlowCard";
import { MapDetailsSheet } from "@/components/vsm/MapDetailsSheet";
import { RelatedMaps } from "@/components/vsm/RelatedMaps";
import { StepList } from "@/components/vsm/StepList";
import { type StepEdit, StepSheet } from "@/components/vsm/StepSheet";
import { StreamTotals } from "@/components/vsm/StreamTotals";
import { TaktCard } from "@/components/vsm/TaktCard";
import { TOOL_ICONS } from "@/config/toolIcons";
import { VSM_TOOL } from "@/config/tools/vsm";
import { useRecordAccess } from "@/hooks/useRecordAccess";
import type { ScreenProps } from "@/types/navigation";
import type { RecordTree, SiteRecord } from "@/types/records";
import { findLinkedTree } from "@/utils/recordTree";

function ValueStreamMap({ tree }: { tree: RecordTree<"vsm"> }) {
  const map = tree.root;
  const { isEditable } = useRecordAccess(tree);
  const [stepEdit, setStepEdit] = useState<StepEdit | null>(null);
  const [editedMap, setEditedMap] = useState<SiteRecord<"vsm"> | null>(null);
  const analysis = analyzeValueStream(map.data);
  const { steps, totals } = analysis;
  const currentState = findLinkedTree(
    tree,
    "vsm",
    map.data.currentStateId,
  )?.root;
  const isFull = steps.length >= MAX_VSM_STEP_COUNT;
  const editDetails = () => setEditedMap(map);

  return (
    <RecordScreen
      tree={tree}
      subtitle={`Value stream · ${map.data.currentStateId ? "future" : "current"} state`}
      menuItems={[
        isEditable && {
          label: "Edit name and demand",
          icon: Pencil,
          onPress: editDetails,
        },
      ]}
      footer={
        isEditable && (
          <Footer
            hint={
              isFull ? `A map holds at most ${MAX_VSM_STEP_COUNT} steps.` : null
            }
          >
            <Button
              label="Add step"
              icon={Plus}
              isDisabled={isFull}
              onPress={() => setStepEdit({ map })}
              className="flex-1"
            />
          </Footer>
        )
      }
    >
      <RecordNotices tree={tree} />
      {steps.length === 0 ? (
        <EmptyState
          icon={TOOL_ICONS.vsm}
          tone={VSM_TOOL.tone}
          title="No steps yet"
          message="Follow one part from start to finish. Each place where it is worked on, checked or moved is a step."
        />
      ) : (
        <>
          <Card>
            <StreamTotals totals={totals} />
          </Card>
          <FlowCard steps={steps} />
          {currentState && (
            <ComparisonCard
              currentState={currentState.data}
              futureState={map.data}
            />
          )}
          <SectionLabel>Steps</SectionLabel>
          <StepList
            map={map}
            steps={steps}
            onEditStep={
              isEditable ? (step) => setStepEdit({ map, step }) : undefined
            }
          />
          <TaktCard
            analysis={analysis}
            onEditDemand={isEditable ? editDetails : undefined}
          />
          <RelatedMaps map={map} currentState={currentState} />
          <AttachmentStrip
            parentId={map.id}
            label="Photos"
            isEditable={isEditable}
          />
          <SectionLabel>Actions</SectionLabel>
          <ActionList tree={tree} />
        </>
      )}
      <RecordSections tree={tree} />
      {stepEdit && (
        <StepSheet {...stepEdit} onClose={() => setStepEdit(null)} />
      )}
      {editedMap && (
        <MapDetailsSheet map={editedMap} onClose={() => setEditedMap(null)} />
      )}
    </RecordScreen>
  );
}

export function VsmScreen({ route }: ScreenProps<"Vsm">) {
  return (
    <RecordLoader type="vsm" id={route.params.id}>
      {(tree) => <ValueStreamMap tree={tree} />}
    </RecordLoader>
  );
}
