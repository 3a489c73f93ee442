import type { ReactNode } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;

/** Fills its parent. Pinch or double-tap to zoom, and drag to move. */
export function ZoomableView({ children }: { children: ReactNode }) {
  const scale = useSharedValue(1);
  const offset = useSharedValue({ x: 0, y: 0 });
  const size = useSharedValue({ width: 0, height: 0 });

  /** Keeps the content over the whole view. */
  function getBoundedOffset(x: number, y: number) {
    "worklet";
    const maxX = (size.get().width * (scale.get() - 1)) / 2;
    const maxY = (size.get().height * (scale.get() - 1)) / 2;
    return { x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
  }

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange }) => {
      scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE));
    }),
    Gesture.Pan().onChange(({ changeX, changeY }) => {
      const { x, y } = offset.get();
      offset.set(getBoundedOffset(x + changeX, y + changeY));
    }),
    Gesture.Tap()
      .numberOfTaps(2)
      .onEnd(() => {
        scale.set(withTiming(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE));
      }),
  );

  const animatedStyle = useAnimatedStyle(() => {
    const { x, y } = getBoundedOffset(offset.get().x, offset.get().y);
    return {
      transform: [{ translateX: x }, { translateY: y }, { scale: scale.get() }],
    };
  });

  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        style={{ flex: 1, overflow: "hidden" }}
        onLayout={({ nativeEvent }) => size.set(nativeEvent.layout)}
      >
        <Animated.View style={[{ flex: 1 }, animatedStyle]}>
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
