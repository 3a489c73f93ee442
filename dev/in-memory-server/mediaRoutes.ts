import { MAX_MEDIA_BYTES } from "@taktwell/domain";

import {
  findMember,
  HttpError,
  requireEditor,
  requireMember,
  requireUser,
  type Route,
  type RouteRequest,
} from "./routing";

const MAGIC_BYTES_BY_MIME_TYPE = {
  "image/jpeg": [0xff, 0xd8, 0xff],
  "image/png": [0x89, 0x50, 0x4e, 0x47],
  "application/pdf": [0x25, 0x50, 0x44, 0x46],
};

function detectMimeType(bytes: Uint8Array): string {
  for (const [mimeType, magicBytes] of Object.entries(
    MAGIC_BYTES_BY_MIME_TYPE,
  )) {
    if (magicBytes.every((byte, index) => bytes[index] === byte))
      return mimeType;
  }
  throw new HttpError(
    415,
    "unsupported_media_type",
    "file must be a JPEG, a PNG or a PDF",
  );
}

async function readFilePart(body: FormData): Promise<Uint8Array> {
  const [file] = body.getAll("file");
  if (file === undefined || typeof file === "string") {
    throw new HttpError(400, "invalid_request", "the file part is missing");
  }
  if (file.size > MAX_MEDIA_BYTES) {
    throw new HttpError(
      413,
      "payload_too_large",
      `file must be at most ${MAX_MEDIA_BYTES} bytes`,
    );
  }
  return new Uint8Array(await file.arrayBuffer());
}

export const mediaRoutes: Route[] = [
  {
    pattern: "POST /media",
    async handle({ token, body }: RouteRequest<FormData>, state) {
      const { site } = requireEditor(
        requireMember(state, token, String(body.getAll("siteId")[0])),
      );
      const attachmentId = String(body.getAll("attachmentId")[0]);
      const bytes = await readFilePart(body);
      const mimeType = detectMimeType(bytes);
      if (!site.media.has(attachmentId)) {
        site.media.set(attachmentId, { mimeType, bytes });
      }
      return { status: 200, body: { url: `/media/${attachmentId}` } };
    },
  },
  {
    pattern: "GET /media/:id",
    handle({ token, pathValues: [id = ""] }, state) {
      const user = requireUser(state, token);
      const file = [...state.sites.values()]
        .find((site) => site.media.has(id) && findMember(site, user))
        ?.media.get(id);
      if (!file)
        throw new HttpError(404, "not_found", `media ${id} was not found`);
      return { status: 200, body: file.bytes, contentType: file.mimeType };
    },
  },
];
