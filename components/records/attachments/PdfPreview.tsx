import FileText from "lucide-react-native/icons/file-text";
import { View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { useThunkRunner } from "@/hooks/useThunkRunner";
import { useToast } from "@/hooks/useToast";
import { sharePdf } from "@/store/attachmentThunks";
import type { SiteRecord } from "@/types/records";

export function PdfPreview({
  attachment,
}: {
  attachment: SiteRecord<"attachment">;
}) {
  const runThunk = useThunkRunner();
  const showToast = useToast();

  async function openPdf() {
    if ((await runThunk(sharePdf(attachment))) === false) {
      const message =
        "This file is not on this phone yet. Try again when you are online.";
      showToast({ message, isError: true });
    }
  }

  return (
    <View className="flex-1 items-center justify-center gap-4 overflow-hidden px-6">
      <Icon icon={FileText} color="onFillMuted" size={56} />
      <Text
        variant="title"
        color="onFill"
        numberOfLines={3}
        className="text-center"
      >
        {attachment.data.fileName ?? "PDF"}
      </Text>
      <Button label="Open PDF" onPress={openPdf} />
    </View>
  );
}
