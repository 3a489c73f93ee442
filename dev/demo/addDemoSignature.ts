import { createHash } from "node:crypto";
import { readFileSync } from "node:fs";
import { join } from "node:path";

import { toCanonicalJson } from "@taktwell/domain";

import type { ToolDefinition } from "@/services/tools/types";
import type { RecordType } from "@/types/records";
import type { SignatureType } from "@/types/signatures";
import { isTreeOfType } from "@/utils/recordTree";

import { buildRecordTree } from "./buildRecordTree";
import { TEST_LOGINS } from "../testLogins";
import {
  type DemoBuilder,
  type DemoStamp,
  getDemoId,
} from "./createDemoBuilder";
import { DEMO_MEMBER_IDS } from "./demoPlant";

const SIGNERS = {
  owner: { name: TEST_LOGINS.owner.name, role: "Quality manager" },
  editor: { name: TEST_LOGINS.editor.name, role: "Process engineer" },
};

interface DemoSignature<Type extends RecordType> {
  type: Type;
  /** The root to sign. Add it and its content first. */
  id: string;
  /** The API server loads it, so it must not import React Native or an icon. */
  definition: Pick<ToolDefinition<Type>, "getSignedContent" | "getLinkedIds">;
  signatureType?: SignatureType;
  sections?: string[];
  role?: string;
}

/** Signs as the stamp's author. Returns the signature's id. */
export function addDemoSignature<Type extends RecordType>(
  demo: DemoBuilder,
  {
    type,
    id,
    definition,
    signatureType = "approved",
    sections,
    role,
  }: DemoSignature<Type>,
  { daysAgo = 0, author = "owner" }: DemoStamp = {},
): string {
  const tree = buildRecordTree(demo.records, id);
  if (!isTreeOfType(tree, type) || !definition.getSignedContent) {
    throw new Error(`id ${id} must be a signable record of type ${type}`);
  }
  const linkedTrees = (definition.getLinkedIds?.(tree.root) ?? []).flatMap(
    (linkedId) => (linkedId ? buildRecordTree(demo.records, linkedId) : []),
  );
  const signedSections = sections ?? null;
  const signedContent = definition.getSignedContent(
    { ...tree, linkedTrees },
    signedSections,
  );
  const image = readFileSync(join(__dirname, "signatures", `${author}.png`));
  const data = {
    signerId: DEMO_MEMBER_IDS[author],
    name: SIGNERS[author].name,
    role: role ?? SIGNERS[author].role,
    signatureType,
    signedSections,
    revision: 1,
    imageUrl: `data:image/png;base64,${image.toString("base64")}`,
    signedAt: demo.getInstant(daysAgo),
    recordHash: createHash("sha256")
      .update(toCanonicalJson(signedContent))
      .digest("hex"),
    signedContent,
  };
  const signatureId = getDemoId(`${id}-${signatureType}-${author}`);
  return demo.addRecord(
    { type: "signature", id: signatureId, parentId: id, data },
    { daysAgo, author },
  );
}
