import { MembersScreen } from "./MembersScreen";
import { TrashScreen } from "./TrashScreen";
import type { Route } from "../navigation/types";

export const SETTINGS_ROUTES: Route[] = [
  { name: "Members", component: MembersScreen, path: "members" },
  { name: "Trash", component: TrashScreen, path: "trash" },
];
