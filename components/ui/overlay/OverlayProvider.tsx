import { type ReactNode, useCallback, useState } from "react";

import {
  type Confirmation,
  ConfirmationContext,
} from "@/hooks/useConfirmation";
import { type Toast, ToastContext } from "@/hooks/useToast";

import { ConfirmationDialog } from "./ConfirmationDialog";
import { PortalHost } from "./Portal";
import { ToastView } from "./ToastView";

/** Hosts sheets, the confirmation dialog and, above both, the toast. */
export function OverlayProvider({ children }: { children: ReactNode }) {
  const [toast, setToast] = useState<Toast | null>(null);
  const closeToast = useCallback(() => setToast(null), []);

  const [dialog, setDialog] = useState<ReactNode>(null);
  const requestConfirmation = useCallback(
    (confirmation: Confirmation) =>
      new Promise<boolean>((resolve) => {
        const handleAnswer = (isConfirmed: boolean) => {
          setDialog(null);
          resolve(isConfirmed);
        };
        setDialog(
          <ConfirmationDialog {...confirmation} onAnswer={handleAnswer} />,
        );
      }),
    [],
  );

  return (
    <ToastContext value={setToast}>
      <ConfirmationContext value={requestConfirmation}>
        <PortalHost>
          {children}
          {dialog}
        </PortalHost>
        {toast && (
          <ToastView key={toast.message} toast={toast} onClose={closeToast} />
        )}
      </ConfirmationContext>
    </ToastContext>
  );
}
