import { useFollowUp } from "@/hooks/useFollowUp";
import { useSite } from "@/hooks/useSite";
import { useThunkRunner } from "@/hooks/useThunkRunner";
import { prepareAlertFollowUp } from "@/store/linkThunks";
import { formatDateTime } from "@/utils/dates";

/** Starts or opens the 8D and the analysis of one alert. Both are null without `alert`. */
export function useAlertFollowUps(
  characteristicId: string,
  alert: { subgroupId: string; takenAt: string } | null | undefined,
  onOpen?: () => void,
) {
  const { timezone } = useSite().site;
  const runThunk = useThunkRunner();
  const buildOptions = (type: "report_8d" | "rca") => ({
    type,
    onOpen,
    sources: alert
      ? [
          {
            id: characteristicId,
            partId: alert.subgroupId,
            partLabel: `Alert of ${formatDateTime(alert.takenAt, timezone)}`,
          },
        ]
      : [],
    buildRoot: async () =>
      alert
        ? runThunk(
            prepareAlertFollowUp(type, {
              characteristicId,
              subgroupId: alert.subgroupId,
            }),
          )
        : null,
  });
  return {
    eightD: useFollowUp(buildOptions("report_8d")),
    analysis: useFollowUp(buildOptions("rca")),
  };
}
