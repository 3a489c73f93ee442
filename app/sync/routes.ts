import { HistoryScreen } from "./HistoryScreen";
import { SyncScreen } from "./SyncScreen";
import type { Route } from "../navigation/types";

export const SYNC_ROUTES: Route[] = [
  { name: "Sync", component: SyncScreen, path: "sync" },
  { name: "History", component: HistoryScreen, path: "history/:id" },
];
