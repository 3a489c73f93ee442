import { createHash } from "node:crypto";
import { readFileSync } from "node:fs";
import { join } from "node:path";

import type { DemoBuilder, DemoStamp } from "./createDemoBuilder";

interface DemoPhoto {
  /** A drawing in ./photos. */
  name:
    | "bench-before"
    | "bench-after"
    | "housing-bore"
    | "isolator-lock"
    | "valve-lock";
  parentId: string;
  fieldKey?: string;
  caption?: string;
}

/** Returns the attachment's id. */
export function addDemoPhoto(
  demo: DemoBuilder,
  { name, parentId, fieldKey, caption = "" }: DemoPhoto,
  stamp?: DemoStamp,
): string {
  const bytes = readFileSync(join(__dirname, "photos", `${name}.jpg`));
  const data = {
    fieldKey: fieldKey ?? null,
    caption,
    mimeType: "image/jpeg" as const,
    contentHash: createHash("sha256").update(bytes).digest("hex"),
    byteCount: bytes.length,
  };
  const id = demo.addRecord({ type: "attachment", parentId, data }, stamp);
  demo.files.set(id, bytes);
  return id;
}
