import { createNextState, type Draft } from "@reduxjs/toolkit";
import { useMemo } from "react";

import type { RecordEdit } from "@/services/database/writeRecords";
import { openActiveSite } from "@/store/openActiveSite";
import type { NewRecord, SiteRecord } from "@/types/records";
import { getErrorMessage } from "@/utils/getErrorMessage";

import { useServices } from "./useServices";
import { useAppDispatch } from "./useStore";
import { useToast } from "./useToast";

/** Top-level fields to set, or a function that mutates a draft of `data`. */
export type DataChange<Data> = Partial<Data> | ((draft: Draft<Data>) => void);

export function buildUpdate<Target extends SiteRecord>(
  record: Target,
  change: DataChange<Target["data"]>,
): RecordEdit {
  const editedData =
    typeof change === "function"
      ? createNextState<Target["data"]>(record.data, (draft) => {
          change(draft);
        })
      : { ...record.data, ...change };
  return { kind: "update", id: record.id, seenData: record.data, editedData };
}

/**
 * The write path of every screen. No function rejects: a failure is shown as a
 * toast and resolves to false (or null), so that the caller keeps the input.
 */
export function useRecordWriter() {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { hashing } = useServices();

  return useMemo(() => {
    async function writeEdits(edits: RecordEdit[]): Promise<boolean> {
      try {
        const siteStore = await dispatch(openActiveSite());
        await siteStore.writeRecords(edits);
        return true;
      } catch (error) {
        console.error("writeRecords failed", error);
        const fallbackMessage =
          "Not saved. Check the phone's free space and try again.";
        showToast({
          message: getErrorMessage(error, fallbackMessage),
          isError: true,
        });
        return false;
      }
    }

    async function deleteRecords(
      ids: string[],
      message: string,
    ): Promise<boolean> {
      const isSaved = await writeEdits(
        ids.map((id) => ({ kind: "delete", id })),
      );
      const onPress = () =>
        void writeEdits(ids.map((id) => ({ kind: "restore", id })));
      if (isSaved) showToast({ message, action: { label: "Undo", onPress } });
      return isSaved;
    }

    return {
      /** Stores several edits in one transaction. */
      writeEdits,

      /** Resolves to the new record's id. */
      async createRecord(newRecord: NewRecord): Promise<string | null> {
        const record = {
          ...newRecord,
          id: newRecord.id ?? hashing.createUuid(),
        };
        const isSaved = await writeEdits([{ kind: "create", record }]);
        return isSaved ? record.id : null;
      },

      /** `record` must be the copy that the user saw; only the difference is written. */
      updateRecord: <Target extends SiteRecord>(
        record: Target,
        change: DataChange<Target["data"]>,
      ) => writeEdits([buildUpdate(record, change)]),

      /** Moves the record to the trash and shows `message` with Undo. */
      deleteRecord: (id: string, message: string) =>
        deleteRecords([id], message),

      /** As `deleteRecord`, in one transaction and with one Undo. */
      deleteRecords,
    };
  }, [dispatch, hashing, showToast]);
}
