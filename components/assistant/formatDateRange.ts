import { formatDate } from "@/utils/dates";

export function formatDateRange({
  from,
  to,
}: {
  from: string;
  to: string;
}): string {
  return from === to
    ? formatDate(to)
    : `${formatDate(from)} – ${formatDate(to)}`;
}
