import type { RootLabel } from "@/services/database/trash";
import type { SiteRecord } from "@/types/records";
import { capitalizeText, getRecordNoun } from "@/utils/fieldText";
import { joinDetails } from "@/utils/text";

/** "FMEA · Gearbox", "Action · Gearbox" */
export function getRecordLabel(
  record: SiteRecord,
  root: RootLabel | null,
): string {
  return joinDetails(capitalizeText(getRecordNoun(record.type)), root?.title);
}
