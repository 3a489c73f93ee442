import { applyRecurrence, isEightDStepKey } from "@taktwell/domain";
import Eye from "lucide-react-native/icons/eye";
import FileCheck from "lucide-react-native/icons/file-check";
import Pencil from "lucide-react-native/icons/pencil";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import { useMemo, useState } from "react";

import { EightDDetailsSheet } from "@/components/eight-d/EightDDetailsSheet";
import { type EightDPage, StepRail } from "@/components/eight-d/StepRail";
import { useFixProof } from "@/components/eight-d/useFixProof";
import { ExportSheet } from "@/components/records/ExportSheet";
import { RecordLoader } from "@/components/records/RecordLoader";
import { RecordScreen } from "@/components/records/RecordScreen";
import { Banner } from "@/components/ui/Banner";
import { ScrollContent } from "@/components/ui/ScrollContent";
import { getRecordNumber, getStatusConfig } from "@/config/tools";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useRecordAccess } from "@/hooks/useRecordAccess";
import { createInterimExport } from "@/services/export/eight-d/createInterimExport";
import { getEightDDetail } from "@/services/tools/eight-d/eightDDefinition";
import { getPartKey } from "@/services/tools/getPartKey";
import type { ScreenProps } from "@/types/navigation";
import type { RecordTree, SiteRecord } from "@/types/records";
import { joinDetails } from "@/utils/text";

import { ClosureFooter } from "./ClosureFooter";
import { ClosurePage } from "./ClosurePage";
import { StepFooter } from "./StepFooter";
import { StepPage } from "./StepPage";

interface EightDEditorProps {
  tree: RecordTree<"report_8d">;
  partId?: string;
}

function EightDEditor({ tree, partId }: EightDEditorProps) {
  const navigation = useAppNavigation();
  const { isEditable: isHeaderEditable } = useRecordAccess(tree);
  const detail = useMemo(() => getEightDDetail(tree), [tree]);
  const [page, setPage] = useState<EightDPage>(() => {
    const partKey = getPartKey(tree, partId);
    return isEightDStepKey(partKey)
      ? partKey
      : (detail.openStepKeys[0] ?? "closure");
  });
  const [editedReport, setEditedReport] =
    useState<SiteRecord<"report_8d"> | null>(null);
  const [isExportingInterim, setIsExportingInterim] = useState(false);
  const { root } = tree;
  const status = applyRecurrence(
    detail.status,
    useFixProof(root).proof?.status,
  );

  return (
    <RecordScreen
      tree={tree}
      subtitle={joinDetails(
        getRecordNumber(root),
        getStatusConfig(root.type, status).label,
      )}
      isScrollable={false}
      menuItems={[
        isHeaderEditable && {
          label: "Edit details",
          icon: Pencil,
          onPress: () => setEditedReport(root),
        },
        {
          label: "Preview report",
          icon: Eye,
          onPress: () => navigation.navigate("EightDPreview", { id: root.id }),
        },
        {
          label: "Export D0 to D3 only",
          icon: FileCheck,
          onPress: () => setIsExportingInterim(true),
        },
      ]}
      header={
        <StepRail assessment={detail} currentPage={page} onSelect={setPage} />
      }
      footer={
        page === "closure" ? (
          <ClosureFooter report={root} detail={detail} />
        ) : (
          <StepFooter tree={tree} stepKey={page} onSelectPage={setPage} />
        )
      }
    >
      {/* The key resets the scroll position and the autosave fields on a page change. */}
      <ScrollContent key={page}>
        {status === "recurred" && page !== "D6" && (
          <Banner
            tone="danger"
            icon={RotateCcw}
            title="The problem has recurred"
            message="The chart in D6 is out of control again."
            onPress={() => setPage("D6")}
          />
        )}
        {page === "closure" ? (
          <ClosurePage tree={tree} detail={detail} onSelectStep={setPage} />
        ) : (
          <StepPage tree={tree} detail={detail} stepKey={page} />
        )}
      </ScrollContent>
      {editedReport && (
        <EightDDetailsSheet
          report={editedReport}
          onClose={() => setEditedReport(null)}
        />
      )}
      {isExportingInterim && (
        <ExportSheet
          exportable={createInterimExport(tree)}
          onClose={() => setIsExportingInterim(false)}
        />
      )}
    </RecordScreen>
  );
}

export function EightDScreen({ route }: ScreenProps<"EightD">) {
  const { id, partId } = route.params;
  return (
    <RecordLoader type="report_8d" id={id}>
      {(tree) => (
        <EightDEditor key={`${id}:${partId}`} tree={tree} partId={partId} />
      )}
    </RecordLoader>
  );
}
