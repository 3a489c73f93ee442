import type { SiteStore } from "@/services/workspace/types";

import type { FakeServices } from "./createFakeServices";

/** Attaches a photo, whose content is unique unless `bytes` is given. Resolves to the attachment's id. */
export async function addPhoto(
  services: FakeServices,
  siteStore: SiteStore,
  parentId: string,
  { fieldKey, bytes }: { fieldKey?: string; bytes?: Uint8Array } = {},
): Promise<string> {
  const photo = services.photoPicker.createPhoto(bytes);
  const uris = photo.status === "picked" ? photo.uris : [];
  const [id] = await siteStore.addAttachments(
    { parentId, fieldKey },
    uris.map((uri) => ({ uri, mimeType: "image/jpeg" })),
  );
  if (!id) throw new Error(`no photo was attached to parentId ${parentId}`);
  return id;
}
