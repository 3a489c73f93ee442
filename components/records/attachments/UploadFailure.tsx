import TriangleAlert from "lucide-react-native/icons/triangle-alert";

import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { useThunkRunner } from "@/hooks/useThunkRunner";
import type { PendingUpload } from "@/services/media/uploadRows";
import { retryUpload } from "@/store/syncThunks";
import { getFileErrorMessage } from "@/utils/syncMessages";

interface UploadFailureProps {
  title: string;
  upload: PendingUpload;
}

export function UploadFailure({ title, upload }: UploadFailureProps) {
  const runThunk = useThunkRunner();
  return (
    <Banner
      tone="danger"
      icon={TriangleAlert}
      title={title}
      message={getFileErrorMessage(upload.errorCode ?? "")}
    >
      <Button
        label="Retry"
        variant="secondary"
        size="compact"
        onPress={() => runThunk(retryUpload(upload.attachment))}
      />
    </Banner>
  );
}
