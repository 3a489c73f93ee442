import { useState } from "react";

import { useServices } from "@/hooks/useServices";
import { useSite } from "@/hooks/useSite";
import { useAppDispatch } from "@/hooks/useStore";
import { useToast } from "@/hooks/useToast";
import {
  buildImportEdits,
  buildUndoEdits,
} from "@/services/import/importEdits";
import { IMPORT_KINDS, type ImportType } from "@/services/import/importKinds";
import { ImportRefusal } from "@/services/import/ImportRefusal";
import { type ImportPlan, planImport } from "@/services/import/planImport";
import { readSourceFile } from "@/services/import/readSourceFile";
import { suggestSettings } from "@/services/import/suggestSettings";
import type {
  ImportContent,
  ImportContext,
  ImportSettings,
  SourceFile,
} from "@/services/import/types";
import { openActiveSite } from "@/store/openActiveSite";
import type { SiteRecord } from "@/types/records";
import { getErrorMessage } from "@/utils/getErrorMessage";

import { ParseCancellation, useLargeFileParser } from "./useLargeFileParser";

// Android reports a CSV file under many types, so the name decides instead.
const ANY_MIME_TYPES = ["*/*"];

export interface PreviewStep {
  name: "preview";
  file: SourceFile;
  settings: ImportSettings;
  plan: ImportPlan;
  context: ImportContext;
}

type ImportStep =
  | { name: "pick" }
  | { name: "columns"; file: SourceFile; settings: ImportSettings }
  | PreviewStep
  | { name: "done"; importId: string; rootId: string; countText: string };

export interface ImportProgress {
  label: string;
  /** Null while the length of the work is unknown. */
  ratio: number | null;
}

export function useImportFlow(
  type: ImportType,
  target: SiteRecord<"characteristic"> | undefined,
) {
  const dispatch = useAppDispatch();
  const { documentPicker, hashing, clock } = useServices();
  const showToast = useToast();
  const { site, members } = useSite();
  const [step, setStep] = useState<ImportStep>({ name: "pick" });
  const [progress, setProgress] = useState<ImportProgress | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const { parserProps, parseLargeFile, cancelParse } = useLargeFileParser();
  const kind = IMPORT_KINDS[type];

  /** After a failure the current step stays, with a message. */
  async function runTask(
    label: string,
    fallbackMessage: string,
    getNextStep: (onProgress: (ratio: number) => void) => Promise<ImportStep>,
  ) {
    setErrorMessage(null);
    setProgress({ label, ratio: null });
    try {
      setStep(await getNextStep((ratio) => setProgress({ label, ratio })));
    } catch (error) {
      if (error instanceof ImportRefusal) {
        setErrorMessage(error.userMessage);
      } else if (!(error instanceof ParseCancellation)) {
        console.error(`Import step ${step.name} failed`, error);
        setErrorMessage(getErrorMessage(error, fallbackMessage));
      }
    }
    setProgress(null);
  }

  return {
    step,
    progress,
    errorMessage,
    parserProps,
    cancelParse,

    showStep(nextStep: ImportStep) {
      setErrorMessage(null);
      setStep(nextStep);
    },

    pickFile: () =>
      runTask(
        "Reading the file",
        "This file could not be read. Try picking it again.",
        async () => {
          const pickedDocument =
            await documentPicker.pickDocument(ANY_MIME_TYPES);
          if (!pickedDocument) return { name: "pick" };
          const file = await readSourceFile(pickedDocument, {
            fields: kind.fields,
            hashing,
            parseLargeFile,
          });
          return {
            name: "columns",
            file,
            settings: suggestSettings(file, kind),
          };
        },
      ),

    previewImport: (file: SourceFile, settings: ImportSettings) =>
      runTask(
        "Checking the rows",
        "The rows could not be checked.",
        async (onProgress) => {
          const context = {
            importId: hashing.createUuid(),
            createId: hashing.createUuid,
            nowMs: clock.getTimeMs(),
            timeZone: site.timezone,
            members,
            target,
          };
          const plan = await planImport(
            file,
            kind,
            settings,
            context,
            onProgress,
          );
          return { name: "preview", file, settings, plan, context };
        },
      ),

    confirmImport: ({ file, context }: PreviewStep, content: ImportContent) =>
      runTask(
        "Importing",
        "Nothing was imported. Check the phone's free space and try again.",
        async (onProgress) => {
          const siteStore = await dispatch(openActiveSite());
          await siteStore.writeRecords(
            await buildImportEdits(type, file, content, context),
            onProgress,
          );
          return {
            name: "done",
            importId: context.importId,
            rootId: content.rootId,
            countText: content.countText,
          };
        },
      ),

    undoImport: (importId: string) =>
      runTask(
        "Undoing the import",
        "The import was not undone. Check the phone's free space and try again.",
        async (onProgress) => {
          const siteStore = await dispatch(openActiveSite());
          const [batch] = await siteStore.records.getRecords([importId]);
          if (batch?.type !== "import_batch")
            throw new Error(`importId ${importId} matches no import_batch`);
          await siteStore.writeRecords(
            await buildUndoEdits(siteStore.records, batch),
            onProgress,
          );
          showToast({ message: "The import was moved to the trash" });
          return { name: "pick" };
        },
      ),
  };
}
