import { useState } from "react";

/** Returns the row limit of a list that loads more at its end. It returns to one page when `filter` changes. */
export function usePageLimit(pageSize: number, filter: unknown) {
  const filterKey = JSON.stringify(filter);
  const [paging, setPaging] = useState({ filterKey, limit: pageSize });
  const limit = paging.filterKey === filterKey ? paging.limit : pageSize;
  return {
    limit,
    addPage: () => setPaging({ filterKey, limit: limit + pageSize }),
  };
}
