import { findRootCause } from "@taktwell/domain";

import type { RecordTree } from "@/types/records";

import { rcaDefinition } from "./rcaDefinition";

export interface RootCause {
  analysisId: string;
  problem: string;
  text: string;
}

/** Returns what an FMEA row takes from an analysis, or null until its root cause is marked. */
export function getRootCause(tree: RecordTree<"rca">): RootCause | null {
  const text = findRootCause(tree.root.data)?.text;
  return text
    ? { analysisId: tree.root.id, problem: rcaDefinition.getTitle(tree), text }
    : null;
}
