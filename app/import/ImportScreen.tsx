import CircleCheck from "lucide-react-native/icons/circle-check";
import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";

import { ColumnMapping } from "@/components/import/ColumnMapping";
import { EarlierImports } from "@/components/import/EarlierImports";
import { ImportPreview } from "@/components/import/ImportPreview";
import { ImportProgressCard } from "@/components/import/ImportProgressCard";
import { RecordLoader } from "@/components/records/RecordLoader";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Footer } from "@/components/ui/Footer";
import { Screen } from "@/components/ui/Screen";
import { ViewOnlyState } from "@/components/ui/ViewOnlyState";
import { TOOLS } from "@/config/tools";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useBackButton } from "@/hooks/useBackButton";
import { useServices } from "@/hooks/useServices";
import { useSite } from "@/hooks/useSite";
import type { ImportType } from "@/services/import/importKinds";
import { ROW_LIMIT_MESSAGE } from "@/services/import/rowLimit";
import type { ScreenProps } from "@/types/navigation";
import type { SiteRecord } from "@/types/records";

import { useImportFlow } from "./useImportFlow";

const LAYOUT_HINTS: Record<ImportType, string> = {
  fmea: "An Excel or CSV file with one failure mode in each row. A title block and merged cells are fine.",
  characteristic:
    "An Excel or CSV file with one subgroup, or one reading, in each row. Time and lot are optional.",
  msa_study:
    "An Excel or CSV file with one reading in each row, or with the trials in columns.",
};

interface ImportFlowProps {
  type: ImportType;
  target?: SiteRecord<"characteristic">;
}

function ImportFlow({ type, target }: ImportFlowProps) {
  const navigation = useAppNavigation();
  const { SpreadsheetParser } = useServices();
  const {
    step,
    progress,
    errorMessage,
    parserProps,
    cancelParse,
    showStep,
    pickFile,
    previewImport,
    confirmImport,
    undoImport,
  } = useImportFlow(type, target);
  const titles = {
    title: "Import",
    subtitle:
      "file" in step
        ? step.file.name
        : (target?.data.name ?? TOOLS[type].label),
  };
  const errorBanner = errorMessage !== null && (
    <Banner tone="danger" icon={TriangleAlert} message={errorMessage} />
  );

  const showPreviousStep = () =>
    showStep(
      step.name === "preview"
        ? { name: "columns", file: step.file, settings: step.settings }
        : { name: "pick" },
    );
  const hasPreviousStep = step.name === "columns" || step.name === "preview";
  useBackButton(hasPreviousStep && !progress ? showPreviousStep : undefined);

  if (progress) {
    return (
      <Screen
        {...titles}
        footer={
          parserProps && (
            <Footer>
              <Button
                label="Cancel"
                variant="secondary"
                onPress={cancelParse}
                className="flex-1"
              />
            </Footer>
          )
        }
      >
        <ImportProgressCard {...progress} />
        {parserProps && <SpreadsheetParser {...parserProps} />}
      </Screen>
    );
  }

  switch (step.name) {
    case "pick":
      return (
        <Screen {...titles}>
          {errorBanner}
          <EmptyState
            icon={FileSpreadsheet}
            tone={TOOLS[type].tone}
            title="Bring in a spreadsheet"
            message={LAYOUT_HINTS[type]}
          >
            <Button label="Choose a file" onPress={pickFile} />
          </EmptyState>
          <EarlierImports type={type} onUndo={undoImport} />
        </Screen>
      );

    case "columns": {
      const isTooLong = step.file.sheets[step.settings.sheetIndex]?.isTooLong;
      return (
        <Screen
          {...titles}
          footer={
            <Footer hint={isTooLong ? ROW_LIMIT_MESSAGE : null}>
              <Button
                label="Back"
                variant="secondary"
                onPress={showPreviousStep}
              />
              <Button
                label="Preview"
                isDisabled={isTooLong}
                onPress={() => previewImport(step.file, step.settings)}
                className="flex-1"
              />
            </Footer>
          }
        >
          {errorBanner}
          <ColumnMapping
            {...step}
            type={type}
            hasTarget={!!target}
            onChange={(settings) => showStep({ ...step, settings })}
          />
        </Screen>
      );
    }

    case "preview": {
      const { file, settings, plan } = step;
      return (
        <Screen
          {...titles}
          isScrollable={false}
          footer={
            plan.status === "refused" ? (
              <Footer>
                <Button
                  label="Back to the columns"
                  onPress={showPreviousStep}
                  className="flex-1"
                />
              </Footer>
            ) : (
              <Footer
                hint={
                  errorMessage ??
                  (plan.status === "ready"
                    ? "Nothing is saved until you import."
                    : "Answer the question above first.")
                }
              >
                <Button
                  label="Back"
                  variant="secondary"
                  onPress={showPreviousStep}
                />
                <Button
                  label="Import"
                  isDisabled={plan.status !== "ready"}
                  onPress={() =>
                    plan.status === "ready" && confirmImport(step, plan)
                  }
                  className="flex-1"
                />
              </Footer>
            )
          }
        >
          <ImportPreview
            file={file}
            plan={plan}
            onAnswer={(answer) =>
              previewImport(file, { ...settings, ...answer })
            }
          />
        </Screen>
      );
    }

    case "done":
      return (
        <Screen
          {...titles}
          footer={
            <Footer>
              <Button
                label="Undo"
                variant="secondary"
                onPress={() => undoImport(step.importId)}
              />
              <Button
                label="Open"
                onPress={() =>
                  target
                    ? navigation.goBack()
                    : navigation.replace(TOOLS[type].recordRoute, {
                        id: step.rootId,
                      })
                }
                className="flex-1"
              />
            </Footer>
          }
        >
          {errorBanner}
          <EmptyState
            icon={CircleCheck}
            tone="success"
            title="Imported"
            message={step.countText}
          />
        </Screen>
      );
  }
}

export function ImportScreen({ route }: ScreenProps<"Import">) {
  const { type, targetId } = route.params;
  if (!useSite().canEdit) {
    return (
      <Screen title="Import">
        <ViewOnlyState />
      </Screen>
    );
  }
  if (!targetId) return <ImportFlow type={type} />;
  return (
    <RecordLoader type="characteristic" id={targetId}>
      {({ root }) => <ImportFlow type={type} target={root} />}
    </RecordLoader>
  );
}
