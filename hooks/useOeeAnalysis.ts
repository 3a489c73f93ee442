import { useIsFocused } from "@react-navigation/native";
import {
  analyzeOeePeriod,
  getTrailingPeriod,
  MS_PER_MINUTE,
} from "@taktwell/domain";
import { useMemo } from "react";

import type { OeeScope } from "@/services/tools/oee/loadShifts";
import { useGetOeeSourceQuery } from "@/store/oeeApi";

import { useNow } from "./useNow";
import { useSite } from "./useSite";
import { useToday } from "./useToday";

/** Keeps a period's OEE current while its screen is focused. `analysis` is undefined until first loaded. */
export function useOeeAnalysis(scope: OeeScope) {
  const timeZone = useSite().site.timezone;
  const {
    data: source,
    isError,
    refetch,
  } = useGetOeeSourceQuery(scope, { skip: !useIsFocused() });
  const nowMs = useNow(MS_PER_MINUTE / 2);
  const analysis = useMemo(
    () =>
      source && analyzeOeePeriod(source, source.period, { timeZone, nowMs }),
    [source, timeZone, nowMs],
  );
  return { analysis, isError, refetch };
}

/** Covers the shifts that started today, of one machine or of the site. */
export function useTodayOee(machineId?: string) {
  return useOeeAnalysis({
    period: getTrailingPeriod(useToday(), 1),
    machineId,
  });
}
