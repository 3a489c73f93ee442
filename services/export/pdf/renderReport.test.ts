import {
  renderKeyValueGrid,
  renderMetricTiles,
  renderParagraph,
  renderSection,
} from "./parts";
import { renderActionsTable } from "./renderActionsTable";
import { renderDrawing } from "./renderDrawing";
import { renderPhotoGrid } from "./renderPhotoGrid";
import { renderReport } from "./renderReport";
import { renderTable } from "./renderTable";
import type { PdfDocument, ReportContext, ReportSignature } from "./types";

const REPORT: PdfDocument = {
  title: "Press line",
  subtitle: "FMEA",
  orientation: "portrait",
  body: "",
};
const CONTEXT: ReportContext = { siteName: "Riverside", paperSize: "a4" };
const SIGNATURE: ReportSignature = {
  typeLabel: "Approved",
  name: "Maria Gonzalez",
  role: "Quality manager",
  time: "2 Mar 2026, 09:00",
  revision: 1,
  imageDataUri: null,
  recordHash: "ab12",
  isVoid: false,
};

function renderSignedReport(overrides: Partial<ReportSignature>): string {
  return renderReport(REPORT, {
    ...CONTEXT,
    signatures: [{ ...SIGNATURE, ...overrides }],
  }).html;
}

it.each([
  ["a4", "portrait", 595, 842],
  ["a4", "landscape", 842, 595],
  ["letter", "landscape", 792, 612],
] as const)(
  "gives the printer and the CSS one size for %s %s",
  (paperSize, orientation, widthPt, heightPt) => {
    const { html, layout } = renderReport(
      { ...REPORT, orientation },
      { ...CONTEXT, paperSize },
    );

    expect(layout).toMatchObject({ widthPt, heightPt });
    expect(html).toContain(`size: ${widthPt}pt ${heightPt}pt`);
  },
);

it("lets no user text become markup", () => {
  const text = '"></style><script>';
  const body = renderSection(text, [
    renderParagraph(text),
    renderKeyValueGrid([{ label: text, value: text }]),
    renderMetricTiles([{ label: text, value: text }]),
    renderActionsTable([
      { text, ownerName: text, dueDate: null, status: "open" },
    ]),
    renderPhotoGrid([{ kind: "photo", caption: text, dataUri: text }]),
    renderDrawing(
      { width: 9, height: 9, shapes: [{ kind: "text", x: 0, y: 0, text }] },
      text,
    ),
  ]);

  const { html } = renderReport(
    { ...REPORT, title: text, body },
    {
      ...CONTEXT,
      siteName: text,
      control: {
        number: text,
        revision: 1,
        status: { label: text, tone: "info" },
        date: text,
        preparedBy: text,
        approvedBy: null,
      },
      signatures: [{ ...SIGNATURE, name: text, role: text }],
    },
  );

  expect(html).not.toContain("<script");
});

it("marks only a void signature as VOID", () => {
  expect(renderSignedReport({ isVoid: true })).toContain("VOID");
  expect(renderSignedReport({ isVoid: false })).not.toContain("VOID");
});

it("names the account that a guest signer used", () => {
  expect(renderSignedReport({ accountName: "Jonas Weber" })).toContain(
    "account of Jonas Weber",
  );
});

it("names a missing photo as missing", () => {
  expect(
    renderPhotoGrid([{ kind: "photo", caption: "Before", dataUri: null }])
      .source,
  ).toContain("Photo missing");
});

it("lists a PDF attachment by name", () => {
  expect(
    renderPhotoGrid([{ kind: "pdf", fileName: "Drawing.pdf" }]).source,
  ).toContain("Drawing.pdf");
});

it("replaces an empty table with its empty text", () => {
  expect(
    renderTable({
      columns: [{ header: "RPN" }],
      rows: [],
      emptyText: "No rows",
    }).source,
  ).toMatch(/^<p [^>]*>No rows<\/p>$/);
});

it("draws a shape in its light theme colour", () => {
  const svg = renderDrawing({
    width: 9,
    height: 9,
    shapes: [
      { kind: "circle", cx: 1, cy: 2, r: 3, stroke: "accent", strokeWidth: 2 },
    ],
  });

  expect(svg.source).toContain(
    '<circle cx="1" cy="2" r="3" fill="none" stroke="#2563EB" stroke-width="2"',
  );
});
