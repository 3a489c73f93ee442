import { isSectionCovered } from "@taktwell/domain";
import Signature from "lucide-react-native/icons/signature";
import { View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { TONE_STYLES } from "@/components/ui/toneStyles";
import { type RootType, TOOLS } from "@/config/tools";
import { useRecordAccess } from "@/hooks/useRecordAccess";
import { useSite } from "@/hooks/useSite";
import { useUnlockRecord } from "@/hooks/useUnlockRecord";
import { getToolDefinition } from "@/services/tools";
import type { RecordTree } from "@/types/records";
import { formatDate, getInstantDate } from "@/utils/dates";
import { formatSections } from "@/utils/formatSections";
import { joinDetails } from "@/utils/text";

interface SignedBannerProps {
  tree: RecordTree<RootType>;
  section?: string;
}

/** Says that the content on screen is locked, and offers to unlock it. */
export function SignedBanner({ tree, section }: SignedBannerProps) {
  const { site, canEdit } = useSite();
  const unlockRecord = useUnlockRecord(tree);
  const signature = useRecordAccess(
    tree,
  ).signatureStatus.validSignatures.findLast((candidate) =>
    isSectionCovered(candidate, section),
  );
  if (!signature || getToolDefinition(tree.root.type).hasOwnSigningFlow) {
    return null;
  }

  const { name, revision, signedAt, signedSections } = signature.data;
  const { className, text: color } =
    TONE_STYLES[TOOLS[tree.root.type].signatureTone ?? "success"];
  return (
    <View
      className={`min-h-16 flex-row items-center gap-3 rounded-2xl py-2 pl-4 pr-2 ${className}`}
    >
      <Icon icon={Signature} color={color} size={22} />
      <View className="flex-1">
        <Text weight="semibold" color={color}>
          {`Signed by ${name}`}
        </Text>
        <Text variant="caption" color={color}>
          {joinDetails(
            formatSections(signedSections),
            `Revision ${revision}`,
            formatDate(getInstantDate(signedAt, site.timezone)),
          )}
        </Text>
      </View>
      {canEdit && (
        <Button
          label="Edit"
          variant="secondary"
          size="compact"
          onPress={() => unlockRecord(section)}
        />
      )}
    </View>
  );
}
