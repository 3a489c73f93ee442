import { SignedRevisionScreen } from "./SignedRevisionScreen";
import { SignScreen } from "./SignScreen";
import type { Route } from "../navigation/types";

export const SIGNATURE_ROUTES: Route[] = [
  { name: "Sign", component: SignScreen, path: "sign/:id" },
  {
    name: "SignedRevision",
    component: SignedRevisionScreen,
    path: "signed/:id/:signatureId",
  },
];
