import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";

import { documentPicker } from "./documentPicker";
import { fileStore } from "./fileStore";
import { uploader } from "./uploader";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));

const BYTES = Uint8Array.of(1, 2, 3);

function writeCacheFile(name: string): File {
  const file = new File(Paths.cache, name);
  file.write(BYTES);
  return file;
}

describe("fileStore", () => {
  it("keeps an imported photo after the system clears the cache", async () => {
    const pickedFile = writeCacheFile("picked.jpg");

    await fileStore.importFile(pickedFile.uri, "imported/a.jpg");
    pickedFile.delete();

    expect([...(await fileStore.readBytes("imported/a.jpg"))]).toEqual([
      1, 2, 3,
    ]);
  });

  it("imports over an existing file", async () => {
    await fileStore.writeBytes("media/b.jpg", Uint8Array.of(9));

    await fileStore.importFile(writeCacheFile("b.jpg").uri, "media/b.jpg");

    expect(await fileStore.readBase64("media/b.jpg")).toBe("AQID");
  });

  it("resolves a relative path against the document directory", async () => {
    expect(await fileStore.getFileUri("media/c.jpg")).toBe(
      `${Paths.document.uri}media/c.jpg`,
    );
  });

  it("tolerates deleting a file twice", async () => {
    await fileStore.writeBytes("media/d.jpg", BYTES);

    await fileStore.deleteFile("media/d.jpg");
    await fileStore.deleteFile("media/d.jpg");

    expect(await fileStore.hasFile("media/d.jpg")).toBe(false);
  });
});

describe("uploader", () => {
  it("appends a part with a uri, a name and a type", async () => {
    await fileStore.writeBytes("media/e.jpg", BYTES);
    const body = new FormData();
    const append = jest.spyOn(body, "append").mockImplementation();

    await uploader.appendFile(body, "media/e.jpg", "image/jpeg");

    expect(append).toHaveBeenCalledWith("file", {
      uri: `${Paths.document.uri}media/e.jpg`,
      name: "e.jpg",
      type: "image/jpeg",
    });
  });

  it("names a missing file in its error", async () => {
    await expect(
      uploader.appendFile(new FormData(), "media/absent.jpg", "image/jpeg"),
    ).rejects.toThrow("media/absent.jpg");
  });
});

describe("documentPicker", () => {
  it("measures a document whose provider reports no size", async () => {
    const { uri } = writeCacheFile("readings.csv");
    jest.mocked(getDocumentAsync).mockResolvedValue({
      canceled: false,
      assets: [{ uri, name: "readings.csv", lastModified: 0 }],
    });

    expect(await documentPicker.pickDocument(["text/csv"])).toMatchObject({
      name: "readings.csv",
      byteCount: 3,
    });
  });

  it("resolves to null when the user cancels", async () => {
    jest
      .mocked(getDocumentAsync)
      .mockResolvedValue({ canceled: true, assets: null });

    expect(await documentPicker.pickDocument(["text/csv"])).toBeNull();
  });
});
