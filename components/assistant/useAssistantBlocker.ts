import { useSyncState } from "@/hooks/useSyncState";

/** Says why the server cannot be asked; null when it can. */
export function useAssistantBlocker() {
  const { isShared, isSignInRequired, status } = useSyncState();
  if (!isShared) {
    return {
      title: "This site is only on this phone",
      message:
        "The assistant works on the server. Share the site in Settings to use it.",
    };
  }
  if (isSignInRequired) {
    return {
      title: "You are signed out",
      message: "Sign in again to use the assistant.",
    };
  }
  if (status?.connection === "offline") {
    return {
      title: "You are offline",
      message: "The assistant needs a connection. Saved notes still open.",
    };
  }
  return null;
}
