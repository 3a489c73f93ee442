import { createContext } from "react";

import { useRequiredContext } from "./useRequiredContext";

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export const ConfirmationContext = createContext<
  ((confirmation: Confirmation) => Promise<boolean>) | null
>(null);

/** Returns `requestConfirmation`, which resolves to the user's answer. */
export function useConfirmation() {
  return useRequiredContext(ConfirmationContext, "ConfirmationContext");
}
