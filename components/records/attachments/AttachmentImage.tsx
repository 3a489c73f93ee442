import { Image, type ImageContentFit } from "expo-image";
import ImageIcon from "lucide-react-native/icons/image";
import ImageOff from "lucide-react-native/icons/image-off";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { useAttachmentUri } from "@/hooks/useAttachmentUri";
import type { SiteRecord } from "@/types/records";

interface AttachmentImageProps {
  attachment: SiteRecord<"attachment">;
  contentFit?: ImageContentFit;
  /** Defaults to the caption. */
  accessibilityLabel?: string;
  /** One of `className` and `style` must give it a size. */
  className?: string;
  style?: StyleProp<ViewStyle>;
}

/** One photo. It is fetched and cached when it is not on this phone. */
export function AttachmentImage({
  attachment,
  contentFit = "cover",
  accessibilityLabel = attachment.data.caption || "Photo",
  className = "",
  style,
}: AttachmentImageProps) {
  const uri = useAttachmentUri(attachment);
  return (
    <View className={`overflow-hidden ${className}`} style={style}>
      {uri ? (
        <Image
          accessible
          accessibilityLabel={accessibilityLabel}
          source={{ uri }}
          contentFit={contentFit}
          cachePolicy="memory"
          recyclingKey={attachment.id}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <View
          accessible
          role="img"
          aria-label={
            uri === null ? "Photo not on this phone yet" : "Loading photo"
          }
          className="absolute inset-0 items-center justify-center bg-neutral-soft"
        >
          <Icon icon={uri === null ? ImageOff : ImageIcon} size={22} />
        </View>
      )}
    </View>
  );
}
