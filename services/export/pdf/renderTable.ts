import { type Content, html, type Markup } from "../html";
import { renderParagraph } from "./parts";

export interface TableColumn {
  header: string;
  /** Use "right" for quantities and "center" for ratings. */
  align?: "left" | "right" | "center";
  /** Columns without a width share the remainder equally. */
  widthPercent?: number;
}

export interface Table {
  columns: TableColumn[];
  /** One cell per column, in the order of `columns`. */
  rows: Content[][];
  totalRow?: Content[];
  /** Replaces the table when it has no rows. */
  emptyText?: string;
}

const MIN_DENSE_COLUMN_COUNT = 9;

export function renderTable({
  columns,
  rows,
  totalRow,
  emptyText = "None",
}: Table): Markup {
  if (rows.length === 0) return renderParagraph(null, emptyText);

  const headerCells = columns.map(
    ({ header, align = "left", widthPercent }) =>
      html`<th
        class="align-${align}"
        style="width: ${widthPercent ? `${widthPercent}%` : "auto"}"
      >
        ${header}
      </th>`,
  );
  const renderCells = (row: Content[]) =>
    columns.map(
      ({ align = "left" }, index) =>
        html`<td class="align-${align}">${row[index]}</td>`,
    );

  return html`<table
    class="${columns.length >= MIN_DENSE_COLUMN_COUNT && "dense"} block"
  >
    <thead>
      <tr>
        ${headerCells}
      </tr>
    </thead>
    <tbody>
      ${rows.map(
        (row) =>
          html`<tr>
            ${renderCells(row)}
          </tr>`,
      )}
      ${
        totalRow &&
        html`<tr class="total">
          ${renderCells(totalRow)}
        </tr>`
      }
    </tbody>
  </table>`;
}
