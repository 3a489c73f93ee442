import type { LinkingOptions } from "@react-navigation/native";

import type { RootStackParamList } from "@/types/navigation";
import { RECORD_LINK_PATH } from "@/utils/recordLinks";

import { SITE_ROUTES } from "./siteRoutes";

export const LINKING: LinkingOptions<RootStackParamList> = {
  prefixes: ["taktwell://"],
  config: {
    // Puts the tabs below a linked screen, so that Back leads somewhere.
    initialRouteName: "Tabs",
    screens: {
      Tabs: {
        screens: {
          Home: "",
          Work: "work",
          Machines: "machines",
          Assistant: "assistant",
          Settings: "settings",
        },
      },
      SignIn: "sign-in",
      SitePicker: "sites",
      Join: "join",
      Account: "account",
      RecordLink: RECORD_LINK_PATH,
      ...Object.fromEntries(SITE_ROUTES.map(({ name, path }) => [name, path])),
    },
  },
};
