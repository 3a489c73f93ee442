import { View } from "react-native";

import { SignatureImage } from "@/components/records/signatures/SignatureImage";
import { Card } from "@/components/ui/Card";
import { Pill } from "@/components/ui/Pill";
import { Text } from "@/components/ui/Text";
import { useRecordAccess } from "@/hooks/useRecordAccess";
import { useSite } from "@/hooks/useSite";
import type { RunTree } from "@/services/tools/loto/getLockoutState";
import { listTimelineEntries } from "@/services/tools/loto/listTimelineEntries";
import type { SiteRecord } from "@/types/records";
import { formatDateTime } from "@/utils/dates";
import { joinDetails } from "@/utils/text";

import { PhotoThumbnail } from "./PhotoThumbnail";
import { TimelineMarker } from "./TimelineMarker";

interface EventSignatureProps {
  signature: SiteRecord<"signature">;
  isVoid: boolean;
}

function EventSignature({ signature: { data }, isVoid }: EventSignatureProps) {
  return (
    <View className="flex-row flex-wrap items-center gap-2 pt-1">
      <SignatureImage signature={data} className="h-12 w-20 rounded-lg" />
      <View className="min-w-24 flex-1 items-start gap-1">
        <Pill
          tone={isVoid ? "danger" : "info"}
          label={isVoid ? "Signature void" : "Signature valid"}
        />
        <Text variant="caption">{joinDetails(data.name, data.role)}</Text>
      </View>
    </View>
  );
}

export function LockoutTimeline({ tree }: { tree: RunTree }) {
  const { site, getMemberName } = useSite();
  const { voidSignatures } = useRecordAccess(tree).signatureStatus;
  const entries = listTimelineEntries(tree, getMemberName).reverse();
  return (
    <Card title="Timeline">
      <View>
        {entries.map(({ id, photo, signature, ...entry }, index) => {
          const isLast = index === entries.length - 1;
          return (
            <View key={id} className="flex-row gap-3">
              <View className="items-center">
                <TimelineMarker kind={entry.kind} />
                {!isLast && <View className="w-px flex-1 bg-border" />}
              </View>
              <View
                className={`flex-1 gap-0.5 pt-1 ${isLast ? "pb-0" : "pb-4"}`}
              >
                <View className="flex-row gap-2">
                  <View className="flex-1 gap-0.5">
                    <Text weight="semibold">{entry.title}</Text>
                    {entry.details.map((detail, detailIndex) => (
                      <Text key={detailIndex} variant="label" weight="regular">
                        {detail}
                      </Text>
                    ))}
                  </View>
                  {photo && <PhotoThumbnail photo={photo} label="Open photo" />}
                </View>
                <Text variant="caption">
                  {joinDetails(
                    getMemberName(entry.memberId),
                    formatDateTime(entry.time, site.timezone),
                  )}
                </Text>
                {signature && (
                  <EventSignature
                    signature={signature}
                    isVoid={voidSignatures.includes(signature)}
                  />
                )}
              </View>
            </View>
          );
        })}
      </View>
    </Card>
  );
}
