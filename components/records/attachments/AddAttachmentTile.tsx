import Camera from "lucide-react-native/icons/camera";
import FileText from "lucide-react-native/icons/file-text";
import Images from "lucide-react-native/icons/images";
import { useState } from "react";
import { Pressable } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { MenuSheet } from "@/components/ui/MenuSheet";
import { Text } from "@/components/ui/Text";
import { useAttachmentCapture } from "@/hooks/useAttachmentCapture";
import { useSingleFlight } from "@/hooks/useSingleFlight";
import type { AttachmentTarget } from "@/services/media/storeAttachmentFiles";

import { TILE_CLASS_NAME } from "./AttachmentTile";

interface AddAttachmentTileProps {
  target: AttachmentTarget;
  isCameraOnly: boolean;
  /** A labelled button instead of a tile, for a strip without attachments. */
  isCompact: boolean;
}

export function AddAttachmentTile({
  target,
  isCameraOnly,
  isCompact,
}: AddAttachmentTileProps) {
  const { takePhoto, pickPhotos, pickPdf } = useAttachmentCapture();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const openCamera = useSingleFlight(() => takePhoto(target));
  const label = isCameraOnly ? "Take photo" : "Add photo or file";
  return (
    <>
      <Pressable
        role="button"
        aria-label={label}
        onPress={isCameraOnly ? openCamera : () => setIsMenuOpen(true)}
        className={`${isCompact ? "min-h-12 flex-1 flex-row gap-2 rounded-xl px-3 py-2" : TILE_CLASS_NAME} items-center justify-center border border-dashed border-border-strong active:bg-tint`}
      >
        <Icon icon={Camera} color="accent" size={isCompact ? 20 : 24} />
        {isCompact && (
          <Text weight="semibold" color="accent" className="shrink">
            {label}
          </Text>
        )}
      </Pressable>
      {isMenuOpen && (
        <MenuSheet
          title="Add a photo or file"
          onClose={() => setIsMenuOpen(false)}
          items={[
            { label: "Take photo", icon: Camera, onPress: openCamera },
            {
              label: "Choose from library",
              icon: Images,
              onPress: () => pickPhotos(target),
            },
            {
              label: "Attach a PDF",
              icon: FileText,
              onPress: () => pickPdf(target),
            },
          ]}
        />
      )}
    </>
  );
}
