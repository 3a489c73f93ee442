import { createContext } from "react";

import { useRequiredContext } from "./useRequiredContext";

export interface Toast {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress(): void };
}

export const ToastContext = createContext<((toast: Toast) => void) | null>(
  null,
);

/** Returns `showToast`. */
export function useToast() {
  return useRequiredContext(ToastContext, "ToastContext");
}
