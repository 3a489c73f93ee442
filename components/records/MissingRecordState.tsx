import FileQuestion from "lucide-react-native/icons/file-question-mark";

import { EmptyState } from "@/components/ui/EmptyState";

export function MissingRecordState() {
  return (
    <EmptyState
      icon={FileQuestion}
      tone="neutral"
      title="Not on this phone"
      message="It may belong to another site, or it has not synced yet."
    />
  );
}
