import { type ReactNode, useRef } from "react";
import {
  type LayoutChangeEvent,
  ScrollView,
  TextInput,
  View,
} from "react-native";
import { KeyboardController } from "react-native-keyboard-controller";

/** Leaves room for the hint or error below the input. */
const INPUT_CLEARANCE = 32;

/** The keyboard shrinks a sheet after an input gains focus, and iOS does not scroll to the input again. */
export function SheetScrollView({ children }: { children: ReactNode }) {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const scrollOffsetRef = useRef(0);

  function scrollToFocusedInput({ nativeEvent }: LayoutChangeEvent) {
    if (!contentRef.current || !KeyboardController.isVisible()) return;
    const viewportHeight = nativeEvent.layout.height;
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (_left, top, _width, height) => {
        const minOffset = top + height + INPUT_CLEARANCE - viewportHeight;
        if (minOffset > scrollOffsetRef.current)
          scrollViewRef.current?.scrollTo({ y: minOffset, animated: false });
      },
    );
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => {
        scrollOffsetRef.current = nativeEvent.contentOffset.y;
      }}
      onLayout={scrollToFocusedInput}
    >
      <View ref={contentRef} collapsable={false} className="gap-4 px-4 py-2">
        {children}
      </View>
    </ScrollView>
  );
}
