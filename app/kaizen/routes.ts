import { KaizenListScreen } from "./KaizenListScreen";
import { KaizenScreen } from "./KaizenScreen";
import type { Route } from "../navigation/types";

export const KAIZEN_ROUTES: Route[] = [
  { name: "KaizenList", component: KaizenListScreen, path: "kaizen" },
  { name: "Kaizen", component: KaizenScreen, path: "kaizen/:id" },
];
