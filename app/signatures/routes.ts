import type { Route } from "../navigation/types";

import { SignedRevisionScreen } from "./SignedRevisionScreen";
import { SignScreen } from "./SignScreen";

export const SIGNATURE_ROUTES: Route[] = [
  { name: "Sign", component: SignScreen, path: "sign/:id" },
  {
    name: "SignedRevision",
    component: SignedRevisionScreen,
    path: "signed/:id/:signatureId",
  },
];
