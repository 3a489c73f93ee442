import { getStatusConfig, type RootType, TOOLS } from "@/config/tools";
import type { RecordSummary } from "@/types/records";
import { formatDateTime } from "@/utils/dates";
import { formatCount } from "@/utils/numbers";
import { joinDetails } from "@/utils/text";

import { renderPill } from "./pdf/parts";
import { renderTable } from "./pdf/renderTable";
import type { Exportable } from "./types";

/** Exports a tool's list as filtered. `filterText` describes the filters to the reader. */
export function createListExport(
  type: RootType,
  loadSummaries: () => Promise<RecordSummary[]>,
  filterText: string,
): Exportable {
  const { listTitle } = TOOLS[type];
  return {
    fileNameParts: [listTitle, filterText],

    async buildPdf({ site, getMemberName }) {
      const summaries = await loadSummaries();
      return {
        title: listTitle,
        subtitle: joinDetails(
          formatCount(summaries.length, "record"),
          filterText,
        ),
        orientation: "portrait",
        body: renderTable({
          columns: [
            { header: "Number", widthPercent: 18 },
            { header: "Title" },
            { header: "Status", widthPercent: 18 },
            { header: "Owner", widthPercent: 16 },
            { header: "Updated", widthPercent: 18 },
          ],
          rows: summaries.map(
            ({ number, title, status, ownerId, updatedAt }) => {
              const { label, tone } = getStatusConfig(type, status);
              return [
                number,
                title,
                renderPill(label, tone),
                getMemberName(ownerId),
                formatDateTime(updatedAt, site.timezone),
              ];
            },
          ),
        }),
      };
    },

    async buildSheets({ getMemberName }) {
      const summaries = await loadSummaries();
      return [
        {
          name: listTitle,
          columns: [
            { header: "Number", width: 16, type: "text" },
            { header: "Title", width: 44, type: "text" },
            { header: "Status", width: 20, type: "text" },
            { header: "Owner", width: 20, type: "text" },
            { header: "Updated", width: 18, type: "datetime" },
          ],
          rows: summaries.map(
            ({ number, title, status, ownerId, updatedAt }) => [
              number,
              title,
              getStatusConfig(type, status).label,
              getMemberName(ownerId),
              updatedAt,
            ],
          ),
        },
      ];
    },
  };
}
