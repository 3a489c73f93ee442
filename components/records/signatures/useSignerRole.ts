import { useSite } from "@/hooks/useSite";
import { useAppSelector } from "@/hooks/useStore";
import { useThunkRunner } from "@/hooks/useThunkRunner";
import { savePreferences } from "@/store/sessionThunks";

/** Remembers the current member's job title from one signature to the next. */
export function useSignerRole() {
  const runThunk = useThunkRunner();
  const { memberId } = useSite().site;
  const signerRoles = useAppSelector(
    ({ session }) => session.preferences.signerRoles,
  );
  return {
    lastRole: signerRoles[memberId],
    saveRole: (role: string) =>
      runThunk(
        savePreferences({ signerRoles: { ...signerRoles, [memberId]: role } }),
      ),
  };
}
