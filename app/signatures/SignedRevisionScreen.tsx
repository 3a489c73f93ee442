import Signature from "lucide-react-native/icons/signature";
import { FlatList } from "react-native";

import { SignatureRow } from "@/components/records/signatures/SignatureRow";
import { SignedChangeList } from "@/components/records/signatures/SignedChangeList";
import { SignedGroupCard } from "@/components/records/signatures/SignedGroupCard";
import { Card } from "@/components/ui/Card";
import { EmptyState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";
import { useContentStyle } from "@/components/ui/ScrollContent";
import { SectionLabel } from "@/components/ui/SectionLabel";
import { Text } from "@/components/ui/Text";
import type { RootType } from "@/config/tools";
import { useRecordAccess } from "@/hooks/useRecordAccess";
import { useSite } from "@/hooks/useSite";
import {
  listSignedChanges,
  listSignedGroups,
} from "@/services/signatures/describeSignedContent";
import { getToolDefinition } from "@/services/tools";
import type { ScreenProps } from "@/types/navigation";
import type { RecordTree, SiteRecord } from "@/types/records";
import { listDescendants } from "@/utils/recordTree";

import { AnyRecordLoader } from "./AnyRecordLoader";

interface SignedRevisionProps {
  tree: RecordTree<RootType>;
  signature: SiteRecord<"signature">;
}

function SignedRevision({ tree, signature }: SignedRevisionProps) {
  const { site, members } = useSite();
  const contentStyle = useContentStyle();
  const isVoid =
    useRecordAccess(tree).signatureStatus.voidSignatures.includes(signature);
  const textContext = { timeZone: site.timezone, members };
  return (
    <Screen
      title={`Revision ${signature.data.revision} as signed`}
      subtitle={getToolDefinition(tree.root.type).getTitle(tree)}
      isScrollable={false}
    >
      <FlatList
        data={listSignedGroups(tree, signature, textContext)}
        keyExtractor={({ key }) => `group/${key}`}
        renderItem={({ item }) => <SignedGroupCard group={item} />}
        contentContainerStyle={contentStyle}
        ListHeaderComponentStyle={{ gap: 12 }}
        ListHeaderComponent={
          <>
            <Card>
              <SignatureRow
                signature={signature}
                rootType={tree.root.type}
                isVoid={isVoid}
              />
              <Text variant="small" weight="regular" selectable>
                {`Fingerprint ${signature.data.recordHash.replace(/.{8}(?!$)/g, "$& ")}`}
              </Text>
            </Card>
            {isVoid && (
              <>
                <SectionLabel>What changed since</SectionLabel>
                <SignedChangeList
                  changes={listSignedChanges(tree, signature, textContext)}
                />
              </>
            )}
            <SectionLabel>What was signed</SectionLabel>
          </>
        }
      />
    </Screen>
  );
}

export function SignedRevisionScreen({ route }: ScreenProps<"SignedRevision">) {
  const { id, signatureId } = route.params;

  function renderRevision(tree: RecordTree<RootType>) {
    const signature = listDescendants(tree, "signature").find(
      (record) => record.id === signatureId,
    );
    if (signature) return <SignedRevision tree={tree} signature={signature} />;
    return (
      <Screen title="Signed revision">
        <EmptyState
          icon={Signature}
          tone="neutral"
          title="Not on this phone"
          message="This signature may not have synced yet."
        />
      </Screen>
    );
  }

  return (
    <AnyRecordLoader id={id} title="Signed revision">
      {renderRevision}
    </AnyRecordLoader>
  );
}
