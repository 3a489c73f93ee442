import { ENERGY_LABELS } from "@/config/loto";
import type { EnergySource } from "@/services/tools/loto/procedureText";

import type { Sheet } from "../excel/types";
import type { Markup } from "../html";
import { renderSection } from "../pdf/parts";
import { renderTable } from "../pdf/renderTable";

const HEADERS = ["Energy", "Magnitude", "Isolation point"];

function toSourceCells({ type, magnitude, isolationPoint }: EnergySource) {
  return [ENERGY_LABELS[type], magnitude, isolationPoint];
}

export function renderEnergySources(sources: EnergySource[]): Markup {
  const columns = HEADERS.map((header, index) => ({
    header,
    widthPercent: index < HEADERS.length - 1 ? 22 : undefined,
  }));
  return renderSection(
    "Energy sources",
    renderTable({ columns, rows: sources.map(toSourceCells) }),
  );
}

export function buildEnergySheet(sources: EnergySource[]): Sheet {
  return {
    name: "Energy sources",
    columns: HEADERS.map((header) => ({ header, width: 28, type: "text" })),
    rows: sources.map(toSourceCells),
  };
}
