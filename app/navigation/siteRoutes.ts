import type { Route } from "./types";
import { A3_ROUTES } from "../a3/routes";
import { EIGHT_D_ROUTES } from "../eight-d/routes";
import { FIVE_S_ROUTES } from "../five-s/routes";
import { FMEA_ROUTES } from "../fmea/routes";
import { IMPORT_ROUTES } from "../import/routes";
import { KAIZEN_ROUTES } from "../kaizen/routes";
import { LOTO_ROUTES } from "../loto/routes";
import { MACHINE_ROUTES } from "../machines/routes";
import { MSA_ROUTES } from "../msa/routes";
import { OEE_ROUTES } from "../oee/routes";
import { RCA_ROUTES } from "../rca/routes";
import { SCAN_ROUTES } from "../scan/routes";
import { SEARCH_ROUTES } from "../search/routes";
import { SETTINGS_ROUTES } from "../settings/routes";
import { SIGNATURE_ROUTES } from "../signatures/routes";
import { SPC_ROUTES } from "../spc/routes";
import { SYNC_ROUTES } from "../sync/routes";
import { VSM_ROUTES } from "../vsm/routes";

/** The screens above the tabs; each needs an active site. */
export const SITE_ROUTES: Route[] = [
  // One entry per area.
  ...EIGHT_D_ROUTES,
  ...A3_ROUTES,
  ...RCA_ROUTES,
  ...FMEA_ROUTES,
  ...IMPORT_ROUTES,
  ...SPC_ROUTES,
  ...LOTO_ROUTES,
  ...MSA_ROUTES,
  ...MACHINE_ROUTES,
  ...FIVE_S_ROUTES,
  ...VSM_ROUTES,
  ...KAIZEN_ROUTES,
  ...OEE_ROUTES,
  ...SCAN_ROUTES,
  ...SEARCH_ROUTES,
  ...SETTINGS_ROUTES,
  ...SIGNATURE_ROUTES,
  ...SYNC_ROUTES,
];
