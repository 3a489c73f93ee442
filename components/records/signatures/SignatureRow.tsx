import Ban from "lucide-react-native/icons/ban";
import Check from "lucide-react-native/icons/check";
import { View } from "react-native";

import { Pill } from "@/components/ui/Pill";
import { Text } from "@/components/ui/Text";
import { SIGNATURE_TYPE_LABELS } from "@/config/signatures";
import { type RootType, TOOLS } from "@/config/tools";
import { useIsStackedLayout } from "@/hooks/useFontScale";
import { useSite } from "@/hooks/useSite";
import type { SiteRecord } from "@/types/records";
import { formatDateTime } from "@/utils/dates";
import { formatSections } from "@/utils/formatSections";
import { joinDetails } from "@/utils/text";

import { SignatureImage } from "./SignatureImage";

interface SignatureRowProps {
  signature: SiteRecord<"signature">;
  rootType: RootType;
  isVoid: boolean;
}

export function SignatureRow({
  signature,
  rootType,
  isVoid,
}: SignatureRowProps) {
  const { site, getMemberName } = useSite();
  const isStacked = useIsStackedLayout();
  const { data } = signature;
  const accountName = getMemberName(data.signerId);
  return (
    <View className={isStacked ? "gap-1" : "flex-row items-start gap-3"}>
      <SignatureImage
        signature={data}
        isFaded={isVoid}
        className="h-14 w-[92px] rounded-[10px]"
      />
      <View className={`gap-0.5 ${isStacked ? "" : "flex-1"}`}>
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text weight="semibold" className="shrink">
            {data.name}
          </Text>
          {isVoid ? (
            <Pill icon={Ban} tone="danger" label="Void" />
          ) : (
            <Pill
              icon={Check}
              tone={TOOLS[rootType].signatureTone ?? "success"}
              label={SIGNATURE_TYPE_LABELS[data.signatureType]}
            />
          )}
        </View>
        <Text variant="caption">
          {joinDetails(
            data.role,
            formatSections(data.signedSections),
            `revision ${data.revision}`,
          )}
        </Text>
        <Text variant="caption">
          {formatDateTime(data.signedAt, site.timezone)}
        </Text>
        {accountName !== data.name && (
          <Text variant="caption">{`Signed with ${accountName}’s account`}</Text>
        )}
      </View>
    </View>
  );
}
