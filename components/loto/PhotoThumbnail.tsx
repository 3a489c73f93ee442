import { useState } from "react";
import { Pressable } from "react-native";

import { AttachmentImage } from "@/components/records/attachments/AttachmentImage";
import { AttachmentViewer } from "@/components/records/attachments/AttachmentViewer";
import type { SiteRecord } from "@/types/records";

interface PhotoThumbnailProps {
  photo: SiteRecord<"attachment">;
  label: string;
}

/** Opens read-only, because evidence can be neither changed nor removed. */
export function PhotoThumbnail({ photo, label }: PhotoThumbnailProps) {
  const [openId, setOpenId] = useState<string | null>(null);
  return (
    <>
      <Pressable
        role="button"
        aria-label={label}
        onPress={() => setOpenId(photo.id)}
        className="active:opacity-70"
      >
        <AttachmentImage attachment={photo} className="h-14 w-14 rounded-xl" />
      </Pressable>
      <AttachmentViewer
        attachments={[photo]}
        openId={openId}
        isEditable={false}
        onOpenIdChange={setOpenId}
      />
    </>
  );
}
