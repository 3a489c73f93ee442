import { usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";

import { useAppNavigation } from "./useAppNavigation";
import { type Confirmation, useConfirmation } from "./useConfirmation";

export const DISCARD_CONFIRMATION: Confirmation = {
  title: "Discard what you entered?",
  message: "It has not been saved.",
  confirmLabel: "Discard",
  cancelLabel: "Keep editing",
  isDestructive: true,
};

/** Asks before a screen closes with unsaved input. Returns `markSaved`, after which it does not ask. */
export function useDiscardGuard(isDirty: boolean): () => void {
  const navigation = useAppNavigation();
  const requestConfirmation = useConfirmation();
  const isSavedRef = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    if (
      isSavedRef.current ||
      (await requestConfirmation(DISCARD_CONFIRMATION))
    ) {
      navigation.dispatch(data.action);
    }
  });

  return () => {
    isSavedRef.current = true;
  };
}
