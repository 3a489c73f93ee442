export const ACTION_STATE_LABELS = {
  open: "Open",
  overdue: "Overdue",
  due_today: "Due today",
  upcoming: "Coming up",
  no_date: "No due date",
  done: "Done",
};
