import Camera from "lucide-react-native/icons/camera";
import { Pressable, View } from "react-native";

import { AttachmentImage } from "@/components/records/attachments/AttachmentImage";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { useAttachmentCapture } from "@/hooks/useAttachmentCapture";
import { useSingleFlight } from "@/hooks/useSingleFlight";
import { KAIZEN_PHASES } from "@/services/tools/kaizen/kaizenText";
import type { RecordTree } from "@/types/records";
import { listPartChildren } from "@/utils/recordTree";

import { BeforeAfterSlider } from "./BeforeAfterSlider";
import { PHOTO_FRAME_CLASS_NAME, PhotoLabel } from "./PhotoLabel";

function CaptureTile({
  parentId,
  fieldKey,
}: {
  parentId: string;
  fieldKey: string;
}) {
  const { takePhoto } = useAttachmentCapture();
  const openCamera = useSingleFlight(() => takePhoto({ parentId, fieldKey }));
  const label = `Take ${fieldKey} photo`;
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={openCamera}
      className="min-h-24 grow items-center justify-center gap-2 rounded-2xl border border-dashed border-accent bg-tint p-3 active:opacity-70"
    >
      <Icon icon={Camera} color="infoText" size={26} />
      <Text
        variant="label"
        weight="semibold"
        color="infoText"
        className="text-center"
      >
        {label}
      </Text>
    </Pressable>
  );
}

interface PhotoComparisonProps {
  tree: RecordTree<"kaizen">;
  isEditable: boolean;
}

/** Compares the newest photo of each phase, or invites the one that is missing. */
export function PhotoComparison({ tree, isEditable }: PhotoComparisonProps) {
  const parentId = tree.root.id;
  const findPhoto = (fieldKey: string) =>
    listPartChildren(tree, "attachment", { parentId, fieldKey }).findLast(
      ({ data }) => data.mimeType !== "application/pdf",
    );
  const [before, after] = [findPhoto("before"), findPhoto("after")];

  if (before && after)
    return <BeforeAfterSlider before={before} after={after} />;
  if (!before && !after && !isEditable) return null;
  return (
    <View className="flex-row gap-3">
      {KAIZEN_PHASES.map(({ fieldKey, label }) => {
        const photo = findPhoto(fieldKey);
        if (!photo && !isEditable) return null;
        return (
          <View key={fieldKey} className="flex-1">
            {photo ? (
              <View className={PHOTO_FRAME_CLASS_NAME}>
                <AttachmentImage
                  attachment={photo}
                  accessibilityLabel={`${label} photo`}
                  className="flex-1"
                />
                <PhotoLabel text={label} side="left" />
              </View>
            ) : (
              <CaptureTile parentId={parentId} fieldKey={fieldKey} />
            )}
          </View>
        );
      })}
    </View>
  );
}
