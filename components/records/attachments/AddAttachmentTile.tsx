import Camera from "lucide-react-native/icons/camera";
import FileText from "lucide-react-native/icons/file-text";
import Images from "lucide-react-native/icons/images";
import { useState } from "react";
import { Pressable } from "react-native";

import { TILE_CLASS_NAME } from "./AttachmentTile";

import { Icon } from "@/components/ui/Icon";
import { MenuSheet } from "@/components/ui/MenuSheet";
import { useAttachmentCapture } from "@/hooks/useAttachmentCapture";
import { useSingleFlight } from "@/hooks/useSingleFlight";
import type { AttachmentTarget } from "@/services/media/storeAttachmentFiles";

interface AddAttachmentTileProps {
  target: AttachmentTarget;
  isCameraOnly: boolean;
}

export function AddAttachmentTile({
  target,
  isCameraOnly,
}: AddAttachmentTileProps) {
  const { takePhoto, pickPhotos, pickPdf } = useAttachmentCapture();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const openCamera = useSingleFlight(() => takePhoto(target));
  return (
    <>
      <Pressable
        role="button"
        aria-label={isCameraOnly ? "Take photo" : "Add photo or file"}
        onPress={isCameraOnly ? openCamera : () => setIsMenuOpen(true)}
        className={`${TILE_CLASS_NAME} items-center justify-center border border-dashed border-border-strong active:bg-tint`}
      >
        <Icon icon={Camera} color="accent" size={24} />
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
