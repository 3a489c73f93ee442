import { buildSignature } from "@/services/signatures/buildSignature";
import { getToolDefinition } from "@/services/tools";
import { getSignatureStatus } from "@/services/tools/getSignatureStatus";
import type { Services } from "@/services/types";
import type { SiteStore } from "@/services/workspace/types";

import { FAKE_SIGNATURE_IMAGE } from "./fakes/fakeComponents";

export async function loadTree({ records }: SiteStore, id: string) {
  const [tree] = await records.loadTrees([id]);
  if (!tree) throw new Error(`id ${id} matches no root record`);
  return tree;
}

/** Approves the whole record as the site's member, without a screen. */
export async function signRecord(
  services: Services,
  siteStore: SiteStore,
  id: string,
): Promise<void> {
  const record = await buildSignature(services, await loadTree(siteStore, id), {
    signerId: siteStore.site.memberId,
    name: "Olivia Owner",
    role: "Quality manager",
    imageUrl: FAKE_SIGNATURE_IMAGE,
    signatureType: "approved",
    sections: null,
  });
  await siteStore.writeRecords([{ kind: "create", record }]);
}

export async function countSignatures(siteStore: SiteStore, id: string) {
  const tree = await loadTree(siteStore, id);
  const status = getSignatureStatus(tree, getToolDefinition(tree.root.type));
  return {
    valid: status.validSignatures.length,
    void: status.voidSignatures.length,
  };
}
