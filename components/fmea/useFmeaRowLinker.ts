import { useOpenRecord } from "@/hooks/useAppNavigation";
import { useRecordWriter } from "@/hooks/useRecordWriter";
import { useServices } from "@/hooks/useServices";
import { useSite } from "@/hooks/useSite";
import type { RecordEdit } from "@/services/database/writeRecords";
import { buildLinkEdit } from "@/services/links/buildLinkEdit";
import { listRowRatings } from "@/services/links/fmeaUpdates";
import { EMPTY_FMEA_ROW } from "@/services/tools/fmea/emptyFmeaRow";
import type { RootCause } from "@/services/tools/rca/getRootCause";
import { useListRelatedRecordsQuery } from "@/store/linksApi";
import type { SiteRecord } from "@/types/records";

/** Each function links a row to the analysis and opens it. The FMEA must not be locked. */
export function useFmeaRowLinker(
  { analysisId, problem, text }: RootCause,
  onOpen: () => void,
) {
  const { site } = useSite();
  const { hashing } = useServices();
  const { writeEdits } = useRecordWriter();
  const openRecord = useOpenRecord();
  const { data: related = [] } = useListRelatedRecordsQuery([analysisId]);

  function buildRowLink(
    id: string,
    partId: string,
    previousRatings: (number | null)[] | null,
  ) {
    return buildLinkEdit(hashing.createUuid(), {
      kind: "origin",
      source: { id: analysisId },
      target: { id, partId },
      previousRatings,
    });
  }

  async function openRow(fmeaId: string, rowId: string, edits: RecordEdit[]) {
    if (edits.length > 0 && !(await writeEdits(edits))) return;
    onOpen();
    openRecord({ type: "fmea", id: fmeaId }, rowId);
  }

  function addRow(fmeaId: string, earlierEdits: RecordEdit[] = []) {
    const id = hashing.createUuid();
    const data = { ...EMPTY_FMEA_ROW, failureMode: problem, cause: text };
    return openRow(fmeaId, id, [
      ...earlierEdits,
      {
        kind: "create",
        record: { type: "fmea_row", id, parentId: fmeaId, data },
      },
      buildRowLink(fmeaId, id, null),
    ]);
  }

  return {
    addRow,

    addFmea() {
      const id = hashing.createUuid();
      const data = { title: problem, scope: "", ownerId: site.memberId };
      return addRow(id, [
        { kind: "create", record: { type: "fmea", id, data } },
      ]);
    },

    pickRow(fmeaId: string, { id, data }: SiteRecord<"fmea_row">) {
      const isLinked = related.some(({ otherEnd }) => otherEnd.partId === id);
      return openRow(
        fmeaId,
        id,
        isLinked ? [] : [buildRowLink(fmeaId, id, listRowRatings(data))],
      );
    },
  };
}
