import Eye from "lucide-react-native/icons/eye";

import { EmptyState } from "./EmptyState";

/** Replaces a form that a viewer opened through a link. */
export function ViewOnlyState() {
  return (
    <EmptyState
      icon={Eye}
      tone="neutral"
      title="View only"
      message="Ask an owner of this site to make you an editor."
    />
  );
}
