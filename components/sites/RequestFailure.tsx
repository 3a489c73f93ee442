import CloudOff from "lucide-react-native/icons/cloud-off";

import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";

interface RequestFailureProps {
  title: string;
  request: { errorMessage?: string; isLoading: boolean; reload(): void };
}

/** Shows the failure of a `useRequest`, if it has one. */
export function RequestFailure({ title, request }: RequestFailureProps) {
  const { errorMessage, isLoading, reload } = request;
  if (!errorMessage) return null;
  return (
    <Banner tone="warning" icon={CloudOff} title={title} message={errorMessage}>
      <Button
        label="Try again"
        variant="secondary"
        size="compact"
        isLoading={isLoading}
        onPress={reload}
      />
    </Banner>
  );
}
