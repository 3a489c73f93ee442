import { useState } from "react";

import { AddRow } from "@/components/ui/AddRow";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { SectionLabel } from "@/components/ui/SectionLabel";
import { useRecordWriter } from "@/hooks/useRecordWriter";
import { useServices } from "@/hooks/useServices";
import { useSite } from "@/hooks/useSite";
import { buildLinkEdit } from "@/services/links/buildLinkEdit";
import { useListRelatedRecordsQuery } from "@/store/linksApi";

import { RecordPickerSheet } from "../RecordPickerSheet";
import { OriginPhotos } from "./OriginPhotos";
import { RelatedRow } from "./RelatedRow";

/** The links of a record in both directions. No signature covers them, so an editor can always change them. */
export function RelatedCard({ rootId }: { rootId: string }) {
  const { canEdit } = useSite();
  const { hashing } = useServices();
  const { writeEdits, deleteRecords } = useRecordWriter();
  const [isPicking, setIsPicking] = useState(false);
  const {
    currentData: related = [],
    isLoading,
    isError,
    refetch,
  } = useListRelatedRecordsQuery([rootId]);
  if (isLoading || (!canEdit && !isError && related.length === 0)) return null;

  const linkRecord = (id: string) =>
    writeEdits([
      buildLinkEdit(hashing.createUuid(), {
        kind: "related",
        source: { id: rootId },
        target: { id },
      }),
    ]);

  return (
    <>
      <SectionLabel>Related</SectionLabel>
      <RowGroup>
        {isError && (
          <ListRow
            title="The links did not load"
            subtitle="Tap to try again."
            onPress={refetch}
          />
        )}
        {related.map((item) => (
          <RelatedRow
            key={item.link.id}
            related={item}
            onUnlink={
              canEdit
                ? () => deleteRecords(item.linkIds, "Unlinked")
                : undefined
            }
          />
        ))}
        {canEdit && (
          <AddRow label="Link a record" onPress={() => setIsPicking(true)} />
        )}
      </RowGroup>
      <OriginPhotos related={related} />
      {isPicking && (
        <RecordPickerSheet
          title="Link a record"
          omittedIds={[rootId, ...related.map(({ otherEnd }) => otherEnd.id)]}
          onSelect={linkRecord}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
