export type DueState =
  "done" | "overdue" | "due_today" | "upcoming" | "no_date";

/** `today` is the site's current date, as YYYY-MM-DD. */
export function getDueState(
  action: { status: "open" | "done"; due?: string | null },
  today: string,
): DueState {
  if (action.status === "done") return "done";
  if (!action.due) return "no_date";
  if (action.due === today) return "due_today";
  return action.due < today ? "overdue" : "upcoming";
}
