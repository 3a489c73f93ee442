import { formatNumber, formatPercent } from "@/utils/numbers";

import { renderKeyValueGrid } from "../pdf/parts";
import type { ReportDefinition } from "../types";

export const machineReport: ReportDefinition<"machine"> = {
  buildPdf: ({ root: { data } }) => ({
    title: data.name,
    subtitle: "Machine",
    orientation: "portrait",
    body: renderKeyValueGrid([
      { label: "Area", value: data.area },
      { label: "Ideal cycle", value: `${formatNumber(data.idealCycleSec)} s` },
      { label: "OEE target", value: formatPercent(data.oeeTarget) },
    ]),
  }),
  buildSheets: ({ root: { data } }) => [
    {
      name: "Machine",
      columns: [{ header: "Name", width: 24, type: "text" }],
      rows: [[data.name]],
    },
  ],
};
