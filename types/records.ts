import type { components } from "./api";

export type ApiSchemas = components["schemas"];

export type RecordType = keyof ApiSchemas["RecordDataByType"];
export type RecordData<Type extends RecordType> =
  ApiSchemas["RecordDataByType"][Type];

type Envelope = Omit<ApiSchemas["RecordEnvelope"], "type" | "data">;

/** A record of the given type. Without a type argument, the union of all types. */
export type SiteRecord<Type extends RecordType = RecordType> = {
  [Key in Type]: Envelope & { type: Key; data: RecordData<Key> };
}[Type];

/** The input for a new record. `id` is generated when omitted. */
export type NewRecord<Type extends RecordType = RecordType> = {
  [Key in Type]: {
    type: Key;
    id?: string;
    parentId?: string | null;
    data: RecordData<Key>;
  };
}[Type];

/** A tool's root record with everything that is read, signed and exported with it. */
export interface RecordTree<Type extends RecordType = RecordType> {
  root: SiteRecord<Type>;
  /** Oldest first, without deleted records. */
  descendants: SiteRecord[];
  /** The roots that `getLinkedIds` names, without deleted ones. */
  linkedTrees: RecordTree[];
}

/** What lists, search and counts know of a root record. */
export interface RecordSummary<Detail = unknown> {
  id: string;
  type: RecordType;
  title: string;
  number: string;
  status: string;
  ownerId: string;
  /** The latest change to the root or a descendant. */
  updatedAt: string;
  detail: Detail;
}
