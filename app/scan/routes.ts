import { ScanScreen } from "./ScanScreen";
import type { Route } from "../navigation/types";

export const SCAN_ROUTES: Route[] = [
  { name: "Scan", component: ScanScreen, path: "scan" },
];
