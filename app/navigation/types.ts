import type { ComponentType } from "react";

import type { RouteName, ScreenProps } from "@/types/navigation";

/** A stack screen and the path of its `taktwell://` link. */
export type Route<Name extends RouteName = RouteName> = {
  [Key in Name]: {
    name: Key;
    component: ComponentType<ScreenProps<Key>>;
    path: string;
  };
}[Name];
