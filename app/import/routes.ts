import { ImportScreen } from "./ImportScreen";
import type { Route } from "../navigation/types";

export const IMPORT_ROUTES: Route[] = [
  { name: "Import", component: ImportScreen, path: "import/:type" },
];
