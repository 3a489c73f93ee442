import Send from "lucide-react-native/icons/send";
import Signature from "lucide-react-native/icons/signature";
import { useState } from "react";
import { Pressable, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import type { RootType } from "@/config/tools";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useRecordAccess } from "@/hooks/useRecordAccess";
import { useSite } from "@/hooks/useSite";
import { listApprovers } from "@/services/signatures/approvals";
import { getToolDefinition } from "@/services/tools";
import type { RecordTree } from "@/types/records";
import { listDescendants } from "@/utils/recordTree";

import { RequestApprovalSheet } from "./RequestApprovalSheet";
import { SignatureRow } from "./SignatureRow";

function SigningButtons({ tree }: { tree: RecordTree<RootType> }) {
  const navigation = useAppNavigation();
  const { site, members } = useSite();
  const [isRequesting, setIsRequesting] = useState(false);
  const hasApprovers = listApprovers(members, site.memberId).length > 0;
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        label="Sign"
        icon={Signature}
        variant="secondary"
        size="compact"
        onPress={() => navigation.navigate("Sign", { id: tree.root.id })}
        className="grow"
      />
      {hasApprovers && (
        <Button
          label="Request approval"
          icon={Send}
          variant="secondary"
          size="compact"
          onPress={() => setIsRequesting(true)}
          className="grow"
        />
      )}
      {isRequesting && (
        <RequestApprovalSheet
          tree={tree}
          onClose={() => setIsRequesting(false)}
        />
      )}
    </View>
  );
}

export function SignaturesCard({ tree }: { tree: RecordTree<RootType> }) {
  const navigation = useAppNavigation();
  const { canEdit } = useSite();
  const { voidSignatures } = useRecordAccess(tree).signatureStatus;
  const definition = getToolDefinition(tree.root.type);
  const signatures = listDescendants(tree, "signature");
  const blocker = canEdit ? definition.getSigningBlocker?.(tree, null) : null;
  if (!definition.getSignedContent || definition.hasOwnSigningFlow) return null;

  return (
    <Card title="Signatures">
      {signatures.map((signature) => {
        const isVoid = voidSignatures.includes(signature);
        return (
          <Pressable
            key={signature.id}
            role="button"
            accessibilityHint="Opens the signed revision"
            onPress={() =>
              navigation.navigate("SignedRevision", {
                id: tree.root.id,
                signatureId: signature.id,
              })
            }
            className="gap-2 active:opacity-60"
          >
            <SignatureRow
              signature={signature}
              rootType={tree.root.type}
              isVoid={isVoid}
            />
            {isVoid && (
              <Text variant="caption">
                {"Edited after signing. "}
                <Text variant="caption" weight="semibold" color="accent">
                  See what changed
                </Text>
              </Text>
            )}
          </Pressable>
        );
      })}
      {signatures.length === 0 && !blocker && (
        <Text variant="caption">Not signed yet. Signing locks the record.</Text>
      )}
      {!!blocker && <Text variant="caption">{blocker}</Text>}
      {canEdit && !blocker && <SigningButtons tree={tree} />}
    </Card>
  );
}
