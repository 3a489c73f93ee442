import { ChecklistListScreen } from "./ChecklistListScreen";
import { ChecklistScreen } from "./ChecklistScreen";
import { FiveSListScreen } from "./FiveSListScreen";
import { FiveSQuestionScreen } from "./FiveSQuestionScreen";
import { FiveSScreen } from "./FiveSScreen";
import type { Route } from "../navigation/types";

export const FIVE_S_ROUTES: Route[] = [
  { name: "FiveSList", component: FiveSListScreen, path: "five-s" },
  { name: "FiveS", component: FiveSScreen, path: "five-s/:id" },
  {
    name: "FiveSQuestion",
    component: FiveSQuestionScreen,
    path: "five-s/:id/questions",
  },
  {
    name: "FiveSChecklistList",
    component: ChecklistListScreen,
    path: "five-s-checklists",
  },
  {
    name: "FiveSChecklist",
    component: ChecklistScreen,
    path: "five-s-checklist/:id?",
  },
];
