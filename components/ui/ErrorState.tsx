import RotateCw from "lucide-react-native/icons/rotate-cw";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";

import { Button } from "./Button";
import { EmptyState } from "./EmptyState";

export function ErrorState({ onRetry }: { onRetry(): unknown }) {
  return (
    <EmptyState
      icon={TriangleAlert}
      tone="warning"
      title="This did not load"
      message="Your saved work is still on this phone."
    >
      <Button label="Try again" icon={RotateCw} onPress={onRetry} />
    </EmptyState>
  );
}
