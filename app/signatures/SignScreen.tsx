import Signature from "lucide-react-native/icons/signature";
import { useState } from "react";
import { View } from "react-native";

import { SignatureForm } from "@/components/records/signatures/SignatureForm";
import { useSignerRole } from "@/components/records/signatures/useSignerRole";
import { EmptyState } from "@/components/ui/EmptyState";
import { IconTile } from "@/components/ui/IconTile";
import { Screen } from "@/components/ui/Screen";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { Text } from "@/components/ui/Text";
import { SIGNATURE_TYPE_LABELS } from "@/config/signatures";
import { TOOL_ICONS } from "@/config/toolIcons";
import { getRecordNumber, type RootType, TOOLS } from "@/config/tools";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useRecordAccess } from "@/hooks/useRecordAccess";
import { buildUpdate, useRecordWriter } from "@/hooks/useRecordWriter";
import { useServices } from "@/hooks/useServices";
import { useSite } from "@/hooks/useSite";
import { useAppDispatch } from "@/hooks/useStore";
import { listPendingApprovals } from "@/services/signatures/approvals";
import { buildSignature } from "@/services/signatures/buildSignature";
import { hasUnseenChange } from "@/services/signatures/hasUnseenChange";
import { getToolDefinition } from "@/services/tools";
import { openActiveSite } from "@/store/openActiveSite";
import type { RootStackParamList, ScreenProps } from "@/types/navigation";
import type { RecordTree } from "@/types/records";
import type { SignatureInput, SignatureType } from "@/types/signatures";
import { formatSections } from "@/utils/formatSections";
import { listDescendants } from "@/utils/recordTree";
import { joinDetails } from "@/utils/text";

import { AnyRecordLoader } from "./AnyRecordLoader";

const TYPE_OPTIONS = (["prepared", "verified", "approved"] as const).map(
  (value) => ({ value, label: SIGNATURE_TYPE_LABELS[value] }),
);

interface SignRecordProps {
  tree: RecordTree<RootType>;
  params: RootStackParamList["Sign"];
}

function SignRecord({ tree, params }: SignRecordProps) {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const services = useServices();
  const { memberId } = useSite().site;
  const { writeEdits } = useRecordWriter();
  const { revision } = useRecordAccess(tree).signatureStatus;
  const { lastRole, saveRole } = useSignerRole();
  const [seenTree] = useState(tree);
  const [chosenType, setChosenType] = useState<SignatureType>("prepared");

  const definition = getToolDefinition(tree.root.type);
  const { tone } = TOOLS[tree.root.type];
  const icon = TOOL_ICONS[tree.root.type];
  const requestedApproval = listDescendants(seenTree, "approval").find(
    ({ id }) => id === params.approvalId,
  );
  const sections =
    requestedApproval?.data.signedSections ?? params.sections ?? null;
  const isApprover =
    listPendingApprovals(seenTree, memberId, sections).length > 0;
  const fixedType = params.signatureType ?? (isApprover ? "approved" : null);
  const signatureType = fixedType ?? chosenType;
  const blocker = hasUnseenChange(seenTree, tree, sections, memberId)
    ? "A colleague has just changed this record. Go back and read it again."
    : definition.getSigningBlocker?.(tree, sections);

  async function signRecord(input: SignatureInput) {
    // `tree` is cached, and may lack an edit that was saved a moment ago.
    const { records } = await dispatch(openActiveSite());
    const [storedTree = tree] = await records.loadTrees([tree.root.id]);
    if (hasUnseenChange(seenTree, storedTree, sections, memberId)) return false;

    const record = await buildSignature(services, storedTree, {
      ...input,
      signerId: memberId,
      signatureType,
      sections,
    });
    const decisions = listPendingApprovals(storedTree, memberId, sections).map(
      (approval) =>
        buildUpdate(approval, {
          status: "signed",
          decidedAt: record.data.signedAt,
        }),
    );
    const isSaved = await writeEdits([
      { kind: "create", record },
      ...decisions,
    ]);
    if (!isSaved) return false;
    void saveRole(input.role);
    navigation.goBack();
    return true;
  }

  return (
    <SignatureForm
      initialRole={lastRole}
      blocker={blocker}
      onSubmit={signRecord}
    >
      <View className="flex-row items-center gap-3">
        <IconTile icon={icon} tone={tone} />
        <View className="flex-1">
          <Text variant="title" numberOfLines={2}>
            {definition.getTitle(tree)}
          </Text>
          <Text variant="caption">
            {joinDetails(
              getRecordNumber(tree.root),
              formatSections(sections),
              `Revision ${revision}`,
            )}
          </Text>
        </View>
      </View>
      {!fixedType && (
        <SegmentedControl<SignatureType>
          options={TYPE_OPTIONS}
          value={chosenType}
          onChange={setChosenType}
        />
      )}
      <Text variant="caption">
        {`You confirm that you ${signatureType} this. Signing locks it; a later edit voids your signature.`}
      </Text>
    </SignatureForm>
  );
}

/** A link passes its query as unchecked text. */
function hasValidParams({
  sections = [],
  signatureType = "prepared",
}: SignRecordProps["params"]) {
  return (
    Array.isArray(sections) &&
    Object.hasOwn(SIGNATURE_TYPE_LABELS, signatureType)
  );
}

export function SignScreen({ route: { params } }: ScreenProps<"Sign">) {
  const { canEdit } = useSite();

  function renderContent(tree: RecordTree<RootType>) {
    const definition = getToolDefinition(tree.root.type);
    if (
      canEdit &&
      hasValidParams(params) &&
      definition.getSignedContent &&
      !definition.hasOwnSigningFlow
    ) {
      return <SignRecord tree={tree} params={params} />;
    }
    return (
      <EmptyState
        icon={Signature}
        tone="neutral"
        title="Nothing to sign here"
        message={
          canEdit
            ? "Go back and open the record instead."
            : "Your role in this site lets you read, but not sign."
        }
      />
    );
  }

  return (
    <AnyRecordLoader id={params.id} title="Sign">
      {(tree) => (
        <Screen title="Sign" isScrollable={false}>
          {renderContent(tree)}
        </Screen>
      )}
    </AnyRecordLoader>
  );
}
