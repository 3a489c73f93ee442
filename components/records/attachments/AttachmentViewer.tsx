import { MAX_NAME_LENGTH } from "@taktwell/domain";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Trash from "lucide-react-native/icons/trash";
import X from "lucide-react-native/icons/x";
import { View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AutosaveTextField } from "@/components/ui/fields/AutosaveTextField";
import { IconButton } from "@/components/ui/IconButton";
import { Overlay } from "@/components/ui/overlay/Overlay";
import { Text } from "@/components/ui/Text";
import { useRecordWriter } from "@/hooks/useRecordWriter";
import { useSite } from "@/hooks/useSite";
import type { SiteRecord } from "@/types/records";
import { formatDateTime } from "@/utils/dates";
import { joinDetails } from "@/utils/text";

import { AttachmentImage } from "./AttachmentImage";
import { PdfPreview } from "./PdfPreview";
import { ZoomableView } from "./ZoomableView";

interface AttachmentViewerProps {
  attachments: SiteRecord<"attachment">[];
  /** The viewer shows nothing once this is no longer among `attachments`. */
  openId: string | null;
  isEditable: boolean;
  /** Null closes the viewer. */
  onOpenIdChange(id: string | null): void;
}

/** A full-screen photo or PDF with its caption. */
export function AttachmentViewer({
  attachments,
  openId,
  isEditable,
  onOpenIdChange,
}: AttachmentViewerProps) {
  const insets = useSafeAreaInsets();
  const { site, getMemberName } = useSite();
  const { updateRecord, deleteRecord } = useRecordWriter();
  const index = attachments.findIndex(({ id }) => id === openId);
  const attachment = attachments[index];
  if (!attachment) return null;

  const { id, data, createdAt, createdBy } = attachment;
  const isPdf = data.mimeType === "application/pdf";
  const noun = isPdf ? "File" : "Photo";
  const closeViewer = () => onOpenIdChange(null);

  async function removeAttachment() {
    if (await deleteRecord(id, `${noun} removed`)) closeViewer();
  }

  function renderStepButton(step: -1 | 1) {
    const neighbor = attachments[index + step];
    return (
      <IconButton
        icon={step < 0 ? ChevronLeft : ChevronRight}
        label={step < 0 ? "Previous" : "Next"}
        color="textLabel"
        isDisabled={!neighbor}
        onPress={() => onOpenIdChange(neighbor?.id ?? id)}
      />
    );
  }

  return (
    <Overlay onClose={closeViewer}>
      <View
        role="dialog"
        aria-label={noun}
        className="flex-1 bg-scrim"
        style={{ paddingTop: insets.top }}
      >
        <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
          <View className="min-h-[60px] flex-row items-center px-1">
            <IconButton
              icon={X}
              label="Close"
              color="onFill"
              onPress={closeViewer}
            />
            <Text
              role="heading"
              variant="title"
              color="onFill"
              className="flex-1"
            >
              {`${noun} ${index + 1} of ${attachments.length}`}
            </Text>
            {isEditable && (
              <IconButton
                icon={Trash}
                label="Remove"
                color="onFill"
                onPress={removeAttachment}
              />
            )}
          </View>
          {isPdf ? (
            <PdfPreview attachment={attachment} />
          ) : (
            <ZoomableView key={id}>
              <AttachmentImage
                attachment={attachment}
                contentFit="contain"
                className="flex-1"
              />
            </ZoomableView>
          )}
          <View
            className="w-full max-w-[640px] gap-1 self-center rounded-t-3xl bg-surface px-4 pt-4"
            style={{ paddingBottom: insets.bottom + 8 }}
          >
            {(isEditable || !!data.caption) && (
              <AutosaveTextField
                key={id}
                label="Caption"
                placeholder="What does it show?"
                maxLength={MAX_NAME_LENGTH}
                isEditable={isEditable}
                value={data.caption ?? ""}
                onSave={(caption) => updateRecord(attachment, { caption })}
              />
            )}
            <View className="min-h-12 flex-row items-center">
              {attachments.length > 1 && renderStepButton(-1)}
              <Text variant="caption" className="flex-1 text-center">
                {joinDetails(
                  getMemberName(createdBy),
                  formatDateTime(createdAt, site.timezone),
                )}
              </Text>
              {attachments.length > 1 && renderStepButton(1)}
            </View>
          </View>
        </KeyboardAvoidingView>
      </View>
    </Overlay>
  );
}
