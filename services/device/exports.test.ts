import { File, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";

import { renderReport } from "@/services/export/pdf/renderReport";

import { pdfPrinter } from "./pdfPrinter";
import { sharing } from "./sharing";

jest.mock("expo-print", () => ({
  printToFileAsync: jest.fn(async () => ({ uri: "file:///print.pdf" })),
}));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

function getExportFile(name: string): File {
  return new File(Paths.cache, "exports", name);
}

function shareJson(fileName: string, text: string): Promise<void> {
  return sharing.shareFile({ fileName, fileType: "json", content: { text } });
}

async function printLandscapeReport() {
  const { html, layout } = renderReport(
    {
      title: "Press line",
      subtitle: "FMEA",
      orientation: "landscape",
      body: "",
    },
    { siteName: "Riverside", paperSize: "a4" },
  );
  await pdfPrinter.printToFile(html, layout);
  return jest.mocked(printToFileAsync).mock.lastCall?.[0];
}

describe("pdfPrinter", () => {
  it("passes the page size, because the default is Letter portrait", async () => {
    expect(await printLandscapeReport()).toMatchObject({
      width: 842,
      height: 595,
    });
  });

  it("sets the margins once: as an option on iOS and in CSS on Android", async () => {
    const options = await printLandscapeReport();

    expect({
      optionMargin: options?.margins?.top,
      hasPageRule: options?.html?.includes("@page"),
    }).toEqual(
      Platform.select<object>({
        ios: { optionMargin: 36, hasPageRule: false },
        android: { optionMargin: undefined, hasPageRule: true },
      }),
    );
  });

  it("lays the page out at its printable width on iOS", async () => {
    const options = await printLandscapeReport();

    expect(options?.html?.includes("body { min-width: 770pt; }")).toBe(
      Platform.OS === "ios",
    );
  });

  it("ignores the user's font size on Android", async () => {
    const options = await printLandscapeReport();

    expect(options?.textZoom).toBe(Platform.select({ android: 100 }));
  });
});

describe("sharing", () => {
  it("shares a printed PDF under its readable name and type", async () => {
    const printedFile = new File(Paths.cache, "0f3a.pdf");
    printedFile.write("%PDF");

    await sharing.shareFile({
      fileName: "Press line.pdf",
      fileType: "pdf",
      content: { uri: printedFile.uri },
    });

    expect(await getExportFile("Press line.pdf").text()).toBe("%PDF");
    expect(shareAsync).toHaveBeenLastCalledWith(
      getExportFile("Press line.pdf").uri,
      {
        mimeType: "application/pdf",
        UTI: "com.adobe.pdf",
      },
    );
  });

  it("decodes a base64 workbook and adds the missing extension", async () => {
    await sharing.shareFile({
      fileName: "Rows",
      fileType: "xlsx",
      content: { base64: "UEs=" },
    });

    expect(await getExportFile("Rows.xlsx").text()).toBe("PK");
  });

  it("replaces an earlier export of the same name", async () => {
    await shareJson("changes.json", "[1, 2]");
    await shareJson("changes.json", "[]");

    expect(await getExportFile("changes.json").text()).toBe("[]");
  });

  it("opens a second share sheet only after the first closes", async () => {
    const events: string[] = [];
    jest.mocked(shareAsync).mockImplementation(async () => {
      events.push("open");
      await new Promise((resolve) => setImmediate(resolve));
      events.push("close");
    });

    await Promise.all([shareJson("a.json", "1"), shareJson("b.json", "2")]);

    expect(events).toEqual(["open", "close", "open", "close"]);
  });
});
