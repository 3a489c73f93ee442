import { usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";

import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useConfirmation } from "@/hooks/useConfirmation";

/** Asks before the screen closes with typed input. Returns a function that closes it without asking. */
export function useEntryExit(isDirty: boolean): () => void {
  const navigation = useAppNavigation();
  const requestConfirmation = useConfirmation();
  const isSavedRef = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    const canLeave =
      isSavedRef.current ||
      (await requestConfirmation({
        title: "Discard what you entered?",
        message: "It has not been saved.",
        confirmLabel: "Discard",
        cancelLabel: "Keep editing",
        isDestructive: true,
      }));
    if (canLeave) navigation.dispatch(data.action);
  });

  return () => {
    isSavedRef.current = true;
    navigation.goBack();
  };
}
