import { pipeline } from "node:stream/promises";

import { z } from "zod";

import { openMedia } from "./openMedia";
import { readUpload, uploadFieldsSchema } from "./readUpload";
import { storeUpload } from "./storeUpload";
import { defineRoute } from "../http/defineRoute";
import { idSchema } from "../records/schemas/fields";
import { requireEditor } from "../sites/requireMember";

const binarySchema = z.string().meta({ format: "binary" });

export const mediaRoutes = [
  defineRoute({
    method: "post",
    path: "/media",
    summary: "Upload the file of an attachment",
    documentation: {
      request: {
        body: {
          required: true,
          content: {
            "multipart/form-data": {
              schema: uploadFieldsSchema.extend({ file: binarySchema }),
            },
          },
        },
      },
    },
    result: z.object({ url: z.string() }),
    async handle({ session, request, response }, dependencies) {
      const upload = await readUpload(request, response);
      await requireEditor(dependencies.database, upload.siteId, session.userId);
      await storeUpload(dependencies, upload);
      return { url: `/media/${upload.attachmentId}` };
    },
  }),
  defineRoute({
    method: "get",
    path: "/media/:id",
    summary:
      "Download the file of an attachment; HEAD tells whether the server has it",
    params: z.object({ id: idSchema }),
    query: z.object({ siteId: idSchema.optional() }),
    documentation: {
      responses: {
        200: {
          description: "A JPEG, PNG or PDF file",
          content: { "*/*": { schema: binarySchema } },
        },
      },
    },
    async handle({ params, query, session, request, response }, dependencies) {
      const file = await openMedia(dependencies, session.userId, {
        ...params,
        ...query,
      });
      response
        .type(file.mimeType)
        .set("Content-Length", String(file.byteCount));
      if (request.method === "HEAD") {
        file.stream.destroy();
        response.end();
        return;
      }
      await pipeline(file.stream, response);
    },
  }),
];
