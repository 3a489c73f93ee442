import { RowGroup } from "@/components/ui/RowGroup";
import { useListRelatedRecordsQuery } from "@/store/linksApi";

import { OriginPhotos } from "./OriginPhotos";
import { RelatedRow } from "./RelatedRow";

/** The findings that a record was started from, for a page without the Related card. */
export function OriginCard({ rootId }: { rootId: string }) {
  const { currentData: related = [] } = useListRelatedRecordsQuery([rootId]);
  return (
    <>
      <RowGroup>
        {related
          .filter(({ relation }) => relation === "origin")
          .map((origin) => (
            <RelatedRow key={origin.link.id} related={origin} />
          ))}
      </RowGroup>
      <OriginPhotos related={related} />
    </>
  );
}
