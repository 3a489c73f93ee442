import CloudUpload from "lucide-react-native/icons/cloud-upload";
import FileText from "lucide-react-native/icons/file-text";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { Pressable, View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { MAX_LABEL_SCALE, Text } from "@/components/ui/Text";
import type { PendingUpload } from "@/services/media/uploadRows";
import type { SiteRecord } from "@/types/records";

import { AttachmentImage } from "./AttachmentImage";

export const TILE_CLASS_NAME = "h-[72px] w-[104px] rounded-xl";

interface AttachmentTileProps {
  attachment: SiteRecord<"attachment">;
  /** Counted from 1. */
  position: number;
  upload: PendingUpload | undefined;
  onPress(): void;
}

export function AttachmentTile({
  attachment,
  position,
  upload,
  onPress,
}: AttachmentTileProps) {
  const { mimeType, caption, fileName } = attachment.data;
  const isPdf = mimeType === "application/pdf";
  const name = caption || fileName;
  const hasFailed = !!upload?.errorCode;
  const label = [
    `Open ${isPdf ? "PDF" : "photo"} ${position}`,
    name,
    upload && (hasFailed ? "upload failed" : "waiting to upload"),
  ];
  return (
    <Pressable
      role="button"
      aria-label={label.filter(Boolean).join(", ")}
      onPress={() => onPress()}
      className="w-[104px] gap-1 active:opacity-70"
    >
      {isPdf ? (
        <View
          className={`${TILE_CLASS_NAME} items-center justify-center bg-info-soft`}
        >
          <Icon icon={FileText} color="infoText" size={28} />
        </View>
      ) : (
        <AttachmentImage
          attachment={attachment}
          accessibilityLabel="Photo"
          className={TILE_CLASS_NAME}
        />
      )}
      {upload && (
        <View
          className={`absolute right-1 top-1 h-6 w-6 items-center justify-center rounded-full ${hasFailed ? "bg-danger-fill" : "bg-scrim/70"}`}
        >
          <Icon
            icon={hasFailed ? TriangleAlert : CloudUpload}
            color="onFill"
            size={14}
          />
        </View>
      )}
      {!!name && (
        <Text
          variant="small"
          weight="regular"
          numberOfLines={3}
          maxFontSizeMultiplier={MAX_LABEL_SCALE}
        >
          {name}
        </Text>
      )}
    </Pressable>
  );
}
