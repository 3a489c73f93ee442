import type { ApiSchemas } from "./records";

export type Member = ApiSchemas["Member"];

export type Site = ApiSchemas["Site"] & {
  /** False for a local-only site, which exists on this phone alone. */
  isShared: boolean;
};
