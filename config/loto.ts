import type { EnergyType, LotoCheck } from "@taktwell/domain";

export const ENERGY_LABELS: Record<EnergyType, string> = {
  electric: "Electric",
  hydraulic: "Hydraulic",
  pneumatic: "Pneumatic",
  mechanical: "Mechanical",
  thermal: "Thermal",
  chemical: "Chemical",
};

export const LOTO_CHECK_LABELS: Record<LotoCheck, string> = {
  worker_off_site: "The worker is not on site",
  contact_attempted: "We made every reasonable effort to reach them",
  will_be_told: "They will be told before they start work again",
  tools_removed: "Tools are out and guards are back on",
  people_clear: "Everyone is clear of the equipment",
  people_told: "Everyone affected was told that the locks are off",
};
