import {
  GAGE_STUDY_RANGES,
  listIndices,
  resizeGageGrid,
} from "@taktwell/domain";

import { SummaryCard } from "@/components/records/list/SummaryCard";
import { ToolListScreen } from "@/components/records/list/ToolListScreen";
import { Metric, MetricRow } from "@/components/ui/Metric";
import { LabelledBar } from "@/components/ui/ProgressBar";
import { useCreateRoot } from "@/hooks/useCreateRoot";
import { useSite } from "@/hooks/useSite";
import type { MsaDetail } from "@/services/tools/msa/msaDefinition";
import { formatGagePercent } from "@/services/tools/msa/studyText";
import type { ScreenProps } from "@/types/navigation";
import type { RecordSummary } from "@/types/records";
import { formatNumber } from "@/utils/numbers";

const DEFAULT_SIZE = { parts: 10, operators: 3, trials: 3 };
const DEFAULT_UNITS = { metric: "mm", imperial: "in" };

function MsaCard({ summary }: { summary: RecordSummary<MsaDetail> }) {
  const { feature, sizeText, readingCount, cellCount, percentGrr, ndc } =
    summary.detail;
  return (
    <SummaryCard summary={summary} context={feature} footnote={sizeText}>
      {readingCount < cellCount ? (
        <LabelledBar
          label="Readings"
          valueText={`${readingCount} of ${cellCount}`}
          ratio={readingCount / cellCount}
        />
      ) : (
        <MetricRow>
          <Metric label="Gage R&R" value={formatGagePercent(percentGrr)} />
          <Metric label="Distinct categories" value={formatNumber(ndc)} />
        </MetricRow>
      )}
    </SummaryCard>
  );
}

export function MsaListScreen({ route, navigation }: ScreenProps<"MsaList">) {
  const { site } = useSite();
  const createRoot = useCreateRoot();

  async function createStudy() {
    const readings = resizeGageGrid([], DEFAULT_SIZE);
    const data = {
      ...DEFAULT_SIZE,
      gauge: "",
      unit: DEFAULT_UNITS[site.units],
      // Lists of equal length merge by index, so two names saved at once both stay.
      operatorNames: listIndices(GAGE_STUDY_RANGES.operators.max).map(() => ""),
      readings,
    };
    await createRoot({ type: "msa_study", data });
  }

  return (
    <ToolListScreen<MsaDetail>
      type="msa_study"
      initialStatus={route.params?.status}
      renderCard={(summary) => <MsaCard summary={summary} />}
      onImport={() => navigation.navigate("Import", { type: "msa_study" })}
      onCreate={createStudy}
    />
  );
}
