import { useActiveLockouts } from "@/hooks/useActiveLockouts";
import { useConfirmation } from "@/hooks/useConfirmation";

/** Returns a function that resolves to true when the machine may be recorded as running. */
export function useLockoutWarning(machineId: string) {
  const requestConfirmation = useConfirmation();
  const lockout = useActiveLockouts().lockouts.find(
    (entry) => entry.machineId === machineId,
  );

  return async function confirmRun(confirmLabel: string): Promise<boolean> {
    if (!lockout) return true;
    return requestConfirmation({
      title: "This machine is locked out",
      message: `Someone may be working on ${lockout.equipment}. Do not start it until the lockout is released.`,
      confirmLabel,
      isDestructive: true,
    });
  };
}
