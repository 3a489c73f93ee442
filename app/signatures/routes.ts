import type { Route } from "../navigation/types";
import { SignScreen } from "./SignScreen";

export const SIGNATURE_ROUTES: Route[] = [
  { name: "Sign", component: SignScreen, path: "sign/:id" },
];
