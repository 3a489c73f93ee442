import { promisify } from "node:util";

import { MAX_MEDIA_BYTES } from "@taktwell/domain";
import type { Request, Response } from "express";
import multer, { MulterError } from "multer";
import { z } from "zod";

import { ApiError } from "../http/ApiError";
import { parseInput } from "../http/defineRoute";
import { idSchema } from "../records/schemas/fields";
import { recordTypeSchema } from "../records/syncSchemas";

export const uploadFieldsSchema = z.object({
  siteId: idSchema,
  recordType: recordTypeSchema,
  recordId: idSchema,
  attachmentId: idSchema,
});

export type Upload = z.infer<typeof uploadFieldsSchema> & { bytes: Buffer };

const parseMultipart = promisify(
  multer({
    limits: {
      fileSize: MAX_MEDIA_BYTES,
      files: 1,
      fields: 10,
      fieldSize: 1024,
      fieldNestingDepth: 0,
    },
  }).single("file"),
);

export async function readUpload(
  request: Request,
  response: Response,
): Promise<Upload> {
  try {
    await parseMultipart(request, response);
  } catch (cause) {
    if (cause instanceof MulterError && cause.code === "LIMIT_FILE_SIZE") {
      throw new ApiError(
        "payload_too_large",
        `file must be at most ${MAX_MEDIA_BYTES} bytes`,
      );
    }
    // The parser buffers in memory, so every other failure is a malformed body.
    throw new ApiError(
      "invalid_request",
      `the multipart body is malformed: ${String(cause)}`,
      { cause },
    );
  }
  if (!request.file) {
    throw new ApiError(
      "invalid_request",
      'the body must be multipart with a part named "file"',
    );
  }
  return {
    ...parseInput(uploadFieldsSchema, request.body, "body"),
    bytes: request.file.buffer,
  };
}
