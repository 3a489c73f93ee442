import Camera from "lucide-react-native/icons/camera";
import Check from "lucide-react-native/icons/check";
import { View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { useDoubleTapGuard } from "@/hooks/useDoubleTapGuard";
import { useRecords } from "@/hooks/useRecords";
import { useSite } from "@/hooks/useSite";
import { listEvidencePhotos } from "@/services/tools/loto/getLockoutState";
import { formatStepSource } from "@/services/tools/loto/procedureText";
import { formatTime } from "@/utils/dates";
import { joinDetails } from "@/utils/text";

import { EvidenceCapture } from "./EvidenceCapture";
import { PhotoThumbnail } from "./PhotoThumbnail";
import { StepCard } from "./StepCard";
import { useEventWriter } from "./useEventWriter";
import type { LockoutView } from "./useLockout";

function ReferencePictures(props: { procedureId: string; ids: string[] }) {
  const photos = useRecords({
    type: "attachment",
    parentIds: [props.procedureId],
  })?.filter(({ id }) => props.ids.includes(id));
  if (!photos?.length) return null;
  return (
    <View className="flex-row flex-wrap items-center gap-3">
      {photos.map((photo) => (
        <PhotoThumbnail
          key={photo.id}
          photo={photo}
          label="Open reference picture"
        />
      ))}
      <Text variant="caption">Reference picture</Text>
    </View>
  );
}

/** Each step opens only when the ones before it are done. */
export function IsolationSteps({ view }: { view: LockoutView }) {
  const { tree, lockout } = view;
  const { site, canEdit } = useSite();
  const { addEvent } = useEventWriter(tree);
  const { isPressBlocked, blockPresses } = useDoubleTapGuard();
  const { procedure, procedureId } = tree.root.data;
  const photos = listEvidencePhotos(tree);
  const currentIndex = lockout.steps.findIndex(({ evidence }) => !evidence);

  function completeStep(stepId: string) {
    blockPresses();
    return addEvent({ kind: "step_done", stepId });
  }

  return procedure.steps.map((step, index) => {
    const evidence = lockout.steps[index]?.evidence;
    const photo = photos.find(({ id }) => id === evidence?.id);
    const isCurrent = index === currentIndex;
    const isActionable = isCurrent && canEdit;
    const openStatus = isCurrent ? "current" : "upcoming";
    return (
      <StepCard
        key={step.id}
        position={index + 1}
        status={evidence ? "done" : openStatus}
        title={step.text}
        subtitle={joinDetails(
          formatStepSource(procedure, step),
          evidence && `Done ${formatTime(evidence.createdAt, site.timezone)}`,
        )}
        trailing={
          photo ? (
            <PhotoThumbnail
              photo={photo}
              label={`Open the photo of step ${index + 1}`}
            />
          ) : (
            step.requiresPhoto && !isActionable && <Icon icon={Camera} />
          )
        }
      >
        {isCurrent && (
          <ReferencePictures
            procedureId={procedureId}
            ids={step.referencePhotoIds ?? []}
          />
        )}
        {isActionable && step.requiresPhoto && (
          <EvidenceCapture runId={tree.root.id} stepId={step.id} />
        )}
        {isActionable && !step.requiresPhoto && (
          <Button
            label="Mark as done"
            icon={Check}
            isPressBlocked={isPressBlocked}
            onPress={() => completeStep(step.id)}
            className="!min-h-14"
          />
        )}
      </StepCard>
    );
  });
}
