import { countUnsentWork } from "@/store/accountThunks";
import { endSession } from "@/store/signInThunks";
import { formatCount } from "@/utils/numbers";

import { useConfirmation } from "./useConfirmation";
import { useSingleFlight } from "./useSingleFlight";
import { useThunkRunner } from "./useThunkRunner";

/** Returns `signOut`, which asks first and warns of unsent work. */
export function useSignOut() {
  const runThunk = useThunkRunner();
  const requestConfirmation = useConfirmation();
  return useSingleFlight(async () => {
    const unsentCount = await runThunk(countUnsentWork());
    if (unsentCount === null) return;
    const isConfirmed = await requestConfirmation(
      unsentCount > 0
        ? {
            title: `${formatCount(unsentCount, "change")} not sent yet`,
            message:
              "Unsent work stays on this phone, hidden from other accounts. It goes out when you sign in here again.",
            confirmLabel: "Sign out anyway",
            isDestructive: true,
          }
        : {
            title: "Sign out?",
            message:
              "Your work is on the server. You need a connection to sign in again.",
            confirmLabel: "Sign out",
          },
    );
    if (isConfirmed) await runThunk(endSession());
  });
}
