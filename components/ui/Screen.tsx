import type { ReactNode } from "react";
import { View } from "react-native";

import { ScrollContent } from "./ScrollContent";
import { TopBar, type TopBarProps } from "./TopBar";

export interface ScreenLayoutProps extends TopBarProps {
  /** Stays fixed below the top bar, such as a step rail. */
  header?: ReactNode;
  /** A `Footer`. */
  footer?: ReactNode;
  /** False when `children` is a list that scrolls by itself. */
  isScrollable?: boolean;
  children: ReactNode;
}

export function Screen({
  header,
  footer,
  isScrollable = true,
  children,
  ...topBarProps
}: ScreenLayoutProps) {
  return (
    <View className="flex-1 bg-background">
      <TopBar {...topBarProps} />
      {header}
      {isScrollable ? (
        <ScrollContent>{children}</ScrollContent>
      ) : (
        <View className="flex-1">{children}</View>
      )}
      {footer}
    </View>
  );
}
