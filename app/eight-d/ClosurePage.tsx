import type { EightDStepKey } from "@taktwell/domain";
import Check from "lucide-react-native/icons/check";
import CircleDashed from "lucide-react-native/icons/circle-dashed";
import Eye from "lucide-react-native/icons/eye";
import Signature from "lucide-react-native/icons/signature";
import { View } from "react-native";

import { ActionRow } from "@/components/records/actions/ActionRow";
import { RecordNotices } from "@/components/records/RecordNotices";
import { RecordSections } from "@/components/records/RecordSections";
import { StatusPill } from "@/components/records/StatusPill";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { SectionLabel } from "@/components/ui/SectionLabel";
import { Text } from "@/components/ui/Text";
import { getStepLabel } from "@/config/tools/eightDLabels";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import type { EightDDetail } from "@/services/tools/eight-d/eightDDefinition";
import type { RecordTree } from "@/types/records";
import { formatCount } from "@/utils/numbers";
import { listDescendants } from "@/utils/recordTree";

interface ClosurePageProps {
  tree: RecordTree<"report_8d">;
  detail: EightDDetail;
  onSelectStep(stepKey: EightDStepKey): void;
}

/** Lists what closing still requires, and the actions that are still open. */
export function ClosurePage({ tree, detail, onSelectStep }: ClosurePageProps) {
  const navigation = useAppNavigation();
  const { status, openStepKeys, isFullySigned, isContainmentSigned } = detail;
  const openActions = listDescendants(tree, "action").filter(
    ({ data }) => data.status === "open",
  );
  return (
    <>
      <RecordNotices tree={tree} section="D8" />
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text role="heading" variant="heading">
          Sign-off
        </Text>
        <StatusPill type={tree.root.type} status={status} />
      </View>
      <RowGroup>
        {openStepKeys.map((stepKey) => (
          <ListRow
            key={stepKey}
            icon={CircleDashed}
            tone="warning"
            title={`${getStepLabel(stepKey)} is not done`}
            onPress={() => onSelectStep(stepKey)}
          />
        ))}
        {openStepKeys.length === 0 && (
          <ListRow icon={Check} tone="success" title="D0 to D8 are done" />
        )}
        {isFullySigned ? (
          <ListRow
            icon={Check}
            tone="success"
            title="The full report is signed"
          />
        ) : (
          <ListRow
            icon={Signature}
            tone="warning"
            title="The full report is not signed"
            subtitle={
              isContainmentSigned
                ? "The interim signature covers only D0 to D3."
                : undefined
            }
          />
        )}
        <ListRow
          icon={Eye}
          title="Read the report"
          onPress={() =>
            navigation.navigate("EightDPreview", { id: tree.root.id })
          }
        />
      </RowGroup>
      {openActions.length > 0 && (
        <SectionLabel>{`${formatCount(openActions.length, "action")} still open`}</SectionLabel>
      )}
      <RowGroup>
        {openActions.map((action) => (
          <ActionRow key={action.id} action={action} />
        ))}
      </RowGroup>
      <RecordSections tree={tree} />
    </>
  );
}
