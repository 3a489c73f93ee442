import Share from "lucide-react-native/icons/share";
import { View } from "react-native";

import { Button } from "@/components/ui/Button";
import { useConfirmation } from "@/hooks/useConfirmation";
import { useThunkRunner } from "@/hooks/useThunkRunner";
import {
  discardRejections,
  type RejectionSelection,
  resendRejections,
  shareRejections,
} from "@/store/syncThunks";

interface RejectionButtonsProps {
  selection: RejectionSelection;
  canResend: boolean;
}

export function RejectionButtons({
  selection,
  canResend,
}: RejectionButtonsProps) {
  const runThunk = useThunkRunner();
  const requestConfirmation = useConfirmation();
  const isAll = !selection.writes;

  async function discardWrites() {
    const isConfirmed = await requestConfirmation({
      title: "Discard this unsent work?",
      message: "It exists only on this phone, and cannot be brought back.",
      confirmLabel: "Discard for good",
      isDestructive: true,
    });
    if (isConfirmed) await runThunk(discardRejections(selection));
  }

  return (
    <View className="flex-row flex-wrap gap-2">
      {canResend && (
        <Button
          label={isAll ? "Send all again" : "Send again"}
          size="compact"
          className="grow"
          onPress={() => runThunk(resendRejections(selection))}
        />
      )}
      <Button
        label={isAll ? "Share all" : "Share"}
        icon={Share}
        variant="secondary"
        size="compact"
        className="grow"
        onPress={() => runThunk(shareRejections(selection))}
      />
      <Button
        label={isAll ? "Discard all" : "Discard"}
        variant="dangerLink"
        size="compact"
        onPress={discardWrites}
      />
    </View>
  );
}
