import { buildExportFileName } from "./buildExportFileName";

it.each([
  [
    "joins the parts",
    ["8D-2701-K7QM", "Burr 0.5 mm"],
    "8D-2701-K7QM Burr 0.5 mm.pdf",
  ],
  ["removes path and URI syntax", ["../a/b: 5% #1?"], "a b 5 1.pdf"],
  ["keeps any script", ["溶接 Ölpumpe 🔧"], "溶接 Ölpumpe 🔧.pdf"],
  ["does not start with a dot", [".hidden"], "hidden.pdf"],
  ["has a name when nothing is left", ["???"], "Taktwell export.pdf"],
  ["fits in 255 bytes", ["🔧".repeat(200)], `${"🔧".repeat(60)}.pdf`],
])("%s", (_title, nameParts, expectedName) => {
  expect(buildExportFileName(nameParts, "pdf")).toBe(expectedName);
});
