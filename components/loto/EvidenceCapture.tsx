import Camera from "lucide-react-native/icons/camera";
import CameraOff from "lucide-react-native/icons/camera-off";
import { useState } from "react";
import { Pressable } from "react-native";

import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { useAttachmentCapture } from "@/hooks/useAttachmentCapture";
import { useServices } from "@/hooks/useServices";
import { useSingleFlight } from "@/hooks/useSingleFlight";

/** The stored photo is what completes the step, so nothing else is lost if Android ends the app. */
export function EvidenceCapture(props: { runId: string; stepId: string }) {
  const { photoPicker } = useServices();
  const { takePhoto } = useAttachmentCapture();
  const [isDenied, setIsDenied] = useState(false);
  const captureEvidence = useSingleFlight(async () => {
    const target = { parentId: props.runId, fieldKey: props.stepId };
    const { status } = await takePhoto(target);
    setIsDenied(status === "denied");
  });

  return (
    <>
      {isDenied && (
        <Banner
          tone="warning"
          icon={CameraOff}
          title="This step needs the camera"
          message="A photo taken now is the evidence that the step was done. You cannot lock without it."
        >
          <Button
            label="Open settings"
            variant="secondary"
            onPress={() => photoPicker.openPermissionSettings()}
          />
        </Banner>
      )}
      <Pressable
        role="button"
        aria-label="Photograph this step"
        onPress={captureEvidence}
        className="min-h-32 items-center justify-center gap-2 rounded-xl border border-dashed border-accent bg-tint p-4 active:opacity-70"
      >
        <Icon icon={Camera} color="accent" size={28} />
        <Text weight="semibold" color="accent" className="text-center">
          Photograph this step
        </Text>
      </Pressable>
    </>
  );
}
