import type { RelatedRecord } from "@/services/links/listRelatedRecords";

import { FindingPhotos } from "./FindingPhotos";

export function OriginPhotos({ related }: { related: RelatedRecord[] }) {
  return related
    .filter(({ relation }) => relation === "origin")
    .map(({ link, otherEnd }) => (
      <FindingPhotos
        key={link.id}
        parentId={otherEnd.id}
        fieldKey={otherEnd.partId}
      />
    ));
}
