import type { FishboneCategory } from "@taktwell/domain";

export const RCA_MODE_LABELS = { five_whys: "5 Whys", fishbone: "Fishbone" };

export const FISHBONE_CATEGORY_LABELS: Record<FishboneCategory, string> = {
  man: "Man",
  machine: "Machine",
  method: "Method",
  material: "Material",
  measurement: "Measurement",
  environment: "Environment",
};
