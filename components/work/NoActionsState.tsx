import CircleCheck from "lucide-react-native/icons/circle-check";
import ListChecks from "lucide-react-native/icons/list-checks";

import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import type { ActionFilter } from "@/services/actions/actionQueries";

const TEXT_BY_STATE = {
  open: {
    title: "No open actions",
    message:
      "Actions from every FMEA, 8D and audit gather here, overdue first.",
  },
  overdue: {
    title: "Nothing overdue",
    message: "No action is past its due date.",
  },
  due_today: {
    title: "Nothing due today",
    message: "No open action has today’s date.",
  },
  done: {
    title: "Nothing done yet",
    message: "Tick an action and it is kept here.",
  },
};

interface NoActionsStateProps {
  filter: ActionFilter;
  onClearFilters(): void;
}

export function NoActionsState({
  filter,
  onClearFilters,
}: NoActionsStateProps) {
  const { state, ownerId } = filter;
  const { title, message } = TEXT_BY_STATE[state];
  const isOnSchedule = state === "overdue" || state === "due_today";
  return (
    <EmptyState
      icon={isOnSchedule ? CircleCheck : ListChecks}
      tone={isOnSchedule ? "success" : "info"}
      title={title}
      message={ownerId ? "Only your own actions are shown." : message}
    >
      {(state !== "open" || !!ownerId) && (
        <Button
          label="Show all open actions"
          variant="secondary"
          onPress={onClearFilters}
        />
      )}
    </EmptyState>
  );
}
