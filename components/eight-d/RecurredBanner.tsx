import { useIsFocused } from "@react-navigation/native";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";

import { Banner } from "@/components/ui/Banner";
import { useAppNavigation, useOpenRecord } from "@/hooks/useAppNavigation";
import { useListSummariesQuery } from "@/store/recordsApi";

/** For Home: the closed 8Ds whose chart is out of control again. Shows nothing without any. */
export function RecurredBanner() {
  const navigation = useAppNavigation();
  const openRecord = useOpenRecord();
  const { data: reports = [] } = useListSummariesQuery(
    {
      types: ["report_8d"],
      statuses: ["recurred"],
    },
    { skip: !useIsFocused() },
  );
  const [report] = reports;
  if (!report) return null;
  return reports.length === 1 ? (
    <Banner
      tone="danger"
      icon={RotateCcw}
      title="A closed 8D has recurred"
      message={report.title}
      onPress={() => openRecord(report, "D6")}
    />
  ) : (
    <Banner
      tone="danger"
      icon={RotateCcw}
      title={`${reports.length} closed 8Ds have recurred`}
      message="Their charts are out of control again."
      onPress={() => navigation.navigate("EightDList", { status: "recurred" })}
    />
  );
}
