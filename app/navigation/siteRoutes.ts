import { FMEA_ROUTES } from "../fmea/routes";
import { MSA_ROUTES } from "../msa/routes";
import { MACHINE_ROUTES } from "../machines/routes";
import { SETTINGS_ROUTES } from "../settings/routes";
import { SIGNATURE_ROUTES } from "../signatures/routes";
import { SYNC_ROUTES } from "../sync/routes";
import type { Route } from "./types";

/** The screens above the tabs; each needs an active site. */
export const SITE_ROUTES: Route[] = [
  // One entry per area.
  ...FMEA_ROUTES,
  ...MSA_ROUTES,
  ...MACHINE_ROUTES,
  ...SETTINGS_ROUTES,
  ...SIGNATURE_ROUTES,
  ...SYNC_ROUTES,
];
