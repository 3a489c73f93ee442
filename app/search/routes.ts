import { SearchScreen } from "./SearchScreen";
import type { Route } from "../navigation/types";

export const SEARCH_ROUTES: Route[] = [
  { name: "Search", component: SearchScreen, path: "search" },
];
