import {
  createContext,
  type ReactNode,
  type RefObject,
  useContext,
  useRef,
} from "react";
import { type ScrollViewProps, View, type ViewStyle } from "react-native";
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

/** Keeps a focused field clear of the footer, which moves up with the keyboard. */
const FOOTER_CLEARANCE = 112;
const GAP = 12;
export const CONTENT_MAX_WIDTH = 720;

const ScrollViewContext =
  createContext<RefObject<KeyboardAwareScrollViewRef | null> | null>(null);

/** The page gutter and the centred column, for a list's `contentContainerStyle`. */
export function useContentStyle(maxWidth = CONTENT_MAX_WIDTH): ViewStyle {
  const insets = useSafeAreaInsets();
  return {
    flexGrow: 1,
    gap: GAP,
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
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  return (
    <ScrollViewContext value={scrollViewRef}>
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={FOOTER_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={useContentStyle()}
        style={{ flex: 1 }}
        {...props}
      />
    </ScrollViewContext>
  );
}

/** A direct child of `ScrollContent`. With `isTarget`, the screen opens scrolled to it. */
export function ScrollSection({
  isTarget,
  children,
}: {
  isTarget: boolean;
  children: ReactNode;
}) {
  const scrollViewRef = useContext(ScrollViewContext);
  const hasScrolledRef = useRef(false);
  return (
    <View
      className="gap-3"
      onLayout={({ nativeEvent: { layout } }) => {
        if (!isTarget || hasScrolledRef.current) return;
        hasScrolledRef.current = true;
        scrollViewRef?.current?.scrollTo({
          y: layout.y - GAP,
          animated: false,
        });
      }}
    >
      {children}
    </View>
  );
}
