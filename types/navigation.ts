import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

/** `status` is one of the tool's statuses, or `open`. */
export type ToolListParams = { status?: string } | undefined;

/** `partId` is the descendant id or `fieldKey` to show first. */
export type RecordParams = { id: string; partId?: string };

export type TabParamList = {
  Home: undefined;
  Work: undefined;
  Machines: undefined;
  Assistant: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;

  // Accounts
  SignIn: undefined;
  SitePicker: undefined;

  // Sync

  // Signatures

  // FMEA
  FmeaList: ToolListParams;
  Fmea: RecordParams;

  // 8D, A3 and root cause

  // SPC

  // Gage R&R

  // OEE and machines

  // 5S

  // VSM and Kaizen

  // LOTO

  // Search and assistant

  // Import
};

export type RouteName = keyof RootStackParamList;

export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

/** The routes that can be opened with `Params`. */
export type RouteAccepting<Params> = {
  [Name in RouteName]: [Params] extends [RootStackParamList[Name]]
    ? Name
    : never;
}[RouteName];
