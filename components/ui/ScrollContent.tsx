import type { ReactNode } from "react";
import type { ScrollViewProps, ViewStyle } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

/** Keeps a focused field clear of the footer, which rides on the keyboard. */
const FOOTER_CLEARANCE = 112;

/** The page gutter and the centred column, for a list's `contentContainerStyle`. */
export function useContentStyle(maxWidth = 720): ViewStyle {
  const insets = useSafeAreaInsets();
  return {
    flexGrow: 1,
    gap: 12,
    padding: 16,
    paddingBottom: insets.bottom + 24,
    width: "100%",
    maxWidth,
    alignSelf: "center",
  };
}

interface ScrollContentProps extends Pick<ScrollViewProps, "refreshControl"> {
  children: ReactNode;
}

export function ScrollContent(props: ScrollContentProps) {
  return (
    <KeyboardAwareScrollView
      bottomOffset={FOOTER_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={useContentStyle()}
      style={{ flex: 1 }}
      {...props}
    />
  );
}
