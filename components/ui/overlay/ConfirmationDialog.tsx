import { View } from "react-native";

import type { Confirmation } from "@/hooks/useConfirmation";

import { Button } from "../Button";
import { Text } from "../Text";
import { Entrance } from "./Entrance";
import { Overlay } from "./Overlay";

interface ConfirmationDialogProps extends Confirmation {
  onAnswer(isConfirmed: boolean): void;
}

export function ConfirmationDialog(props: ConfirmationDialogProps) {
  const {
    title,
    message,
    confirmLabel,
    cancelLabel = "Cancel",
    isDestructive,
    onAnswer,
  } = props;
  return (
    <Overlay onClose={() => onAnswer(false)}>
      <View
        pointerEvents="box-none"
        className="flex-1 items-center justify-center p-6"
      >
        <Entrance offsetY={12} style={{ width: "100%", maxWidth: 400 }}>
          <View
            role="alertdialog"
            aria-label={title}
            className="gap-2 rounded-3xl bg-surface p-5"
          >
            <Text role="heading" variant="heading">
              {title}
            </Text>
            <Text color="textLabel" className="mb-3">
              {message}
            </Text>
            <Button
              label={confirmLabel}
              variant={isDestructive ? "danger" : "primary"}
              onPress={() => onAnswer(true)}
            />
            <Button
              label={cancelLabel}
              variant="secondary"
              onPress={() => onAnswer(false)}
            />
          </View>
        </Entrance>
      </View>
    </Overlay>
  );
}
