import { MAX_WHY_COUNT } from "@taktwell/domain";
import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";

import { FmeaUpdateButton } from "@/components/fmea/FmeaUpdateButton";
import { CauseSheet, type CauseTarget } from "@/components/rca/CauseSheet";
import { Fishbone } from "@/components/rca/Fishbone";
import { RcaLockBanner } from "@/components/rca/RcaLockBanner";
import { RcaModeControl } from "@/components/rca/RcaModeControl";
import { RcaUsageList } from "@/components/rca/RcaUsageList";
import { RootCauseText } from "@/components/rca/RootCauseText";
import { WhyChain } from "@/components/rca/WhyChain";
import { ActionList } from "@/components/records/actions/ActionList";
import { AttachmentStrip } from "@/components/records/attachments/AttachmentStrip";
import { RecordLoader } from "@/components/records/RecordLoader";
import { RecordNotices } from "@/components/records/RecordNotices";
import { RecordScreen } from "@/components/records/RecordScreen";
import { RecordSections } from "@/components/records/RecordSections";
import { StatusPill } from "@/components/records/StatusPill";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { ErrorState } from "@/components/ui/ErrorState";
import { AutosaveTextField } from "@/components/ui/fields/AutosaveTextField";
import { MemberField } from "@/components/ui/fields/MemberField";
import { Footer } from "@/components/ui/Footer";
import { Screen } from "@/components/ui/Screen";
import { SectionLabel } from "@/components/ui/SectionLabel";
import { Skeleton } from "@/components/ui/Skeleton";
import { getRecordNumber, TOOLS } from "@/config/tools";
import { useDoubleTapGuard } from "@/hooks/useDoubleTapGuard";
import { useRecordWriter } from "@/hooks/useRecordWriter";
import { useServices } from "@/hooks/useServices";
import { useSite } from "@/hooks/useSite";
import { getRootCause } from "@/services/tools/rca/getRootCause";
import type { RcaUsage } from "@/services/tools/rca/listRcaUsages";
import { describeRcaMethod } from "@/services/tools/rca/rcaDefinition";
import { useListRcaUsagesQuery } from "@/store/rcaApi";
import type { ScreenProps } from "@/types/navigation";
import type { RecordTree, SiteRecord } from "@/types/records";
import { joinDetails } from "@/utils/text";

interface AddWhyFooterProps {
  analysis: SiteRecord<"rca">;
  onAdd(whyId: string): void;
}

function AddWhyFooter({ analysis, onAdd }: AddWhyFooterProps) {
  const { hashing } = useServices();
  const { updateRecord } = useRecordWriter();
  const { isPressBlocked, blockPresses } = useDoubleTapGuard();
  const { whys } = analysis.data;
  const isFull = whys.length >= MAX_WHY_COUNT;

  function addWhy() {
    const id = hashing.createUuid();
    blockPresses();
    onAdd(id);
    return updateRecord(analysis, { whys: [...whys, { id, text: "" }] });
  }

  return (
    <Footer hint={isFull ? `A chain holds up to ${MAX_WHY_COUNT} whys.` : null}>
      <Button
        label={whys.length === 0 ? "Ask why" : "Ask why again"}
        icon={Plus}
        isDisabled={isFull}
        isPressBlocked={isPressBlocked}
        onPress={addWhy}
        className="flex-1"
      />
    </Footer>
  );
}

function RcaEditor({
  tree,
  usages,
}: {
  tree: RecordTree<"rca">;
  usages: RcaUsage[];
}) {
  const { canEdit } = useSite();
  const { updateRecord } = useRecordWriter();
  const [causeTarget, setCauseTarget] = useState<CauseTarget | null>(null);
  const [addedWhyId, setAddedWhyId] = useState<string | null>(null);
  const { root } = tree;
  const signedUsages = usages.filter(({ signatures }) => signatures.length > 0);
  const isLocked = signedUsages.length > 0;
  const isEditable = canEdit && !isLocked;
  const isFishbone = root.data.mode === "fishbone";
  const rootCause = getRootCause(tree);

  const footer = isFishbone ? (
    <Footer>
      <Button
        label="Add cause"
        icon={Plus}
        onPress={() => setCauseTarget({ analysis: root, category: "man" })}
        className="flex-1"
      />
    </Footer>
  ) : (
    <AddWhyFooter analysis={root} onAdd={setAddedWhyId} />
  );

  return (
    <RecordScreen
      tree={tree}
      subtitle={joinDetails(
        getRecordNumber(root),
        describeRcaMethod(root.data),
      )}
      isDeletable={!isLocked}
      footer={isEditable && footer}
    >
      <RecordNotices tree={tree} />
      {isLocked && <RcaLockBanner signedUsages={signedUsages} />}
      {isEditable && (
        <RcaModeControl
          value={root.data.mode}
          onChange={(mode) => updateRecord(root, { mode })}
        />
      )}
      <Card
        title="Problem"
        accessory={
          <StatusPill
            type="rca"
            status={rootCause ? "root_cause_found" : "no_root_cause"}
          />
        }
      >
        <AutosaveTextField
          label="Problem"
          isLabelHidden
          placeholder="What went wrong"
          multiline
          value={root.data.problem}
          isEditable={isEditable}
          onSave={(problem) => updateRecord(root, { problem })}
        />
        {rootCause && <RootCauseText text={rootCause.text} />}
        {rootCause && canEdit && <FmeaUpdateButton rootCause={rootCause} />}
      </Card>
      {isFishbone ? (
        <Fishbone
          analysis={root}
          onEditCause={isEditable ? setCauseTarget : undefined}
        />
      ) : (
        <WhyChain
          analysis={root}
          isEditable={isEditable}
          addedWhyId={addedWhyId}
        />
      )}
      <SectionLabel>Actions and evidence</SectionLabel>
      <ActionList tree={tree} />
      <AttachmentStrip parentId={root.id} isEditable={isEditable} />
      <MemberField
        label="Owner"
        value={root.data.ownerId}
        isEditable={canEdit}
        onChange={(ownerId) => updateRecord(root, { ownerId })}
      />
      <RcaUsageList usages={usages} />
      <RecordSections tree={tree} />
      {causeTarget && (
        <CauseSheet {...causeTarget} onClose={() => setCauseTarget(null)} />
      )}
    </RecordScreen>
  );
}

export function RcaScreen({ route }: ScreenProps<"Rca">) {
  const { id } = route.params;
  // The reports that link the analysis decide whether it may be edited.
  const { currentData: usages, isError, refetch } = useListRcaUsagesQuery(id);
  if (!usages)
    return (
      <Screen title={TOOLS.rca.label}>
        {isError ? <ErrorState onRetry={refetch} /> : <Skeleton />}
      </Screen>
    );
  return (
    <RecordLoader type="rca" id={id}>
      {(tree) => <RcaEditor tree={tree} usages={usages} />}
    </RecordLoader>
  );
}
