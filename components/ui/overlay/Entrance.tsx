import { type ReactNode, useEffect } from "react";
import type { ViewStyle } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";

interface EntranceProps {
  /** The vertical distance, in points, from which the content moves in. */
  offsetY?: number;
  style?: ViewStyle;
  children: ReactNode;
}

/** Fades its content in on mount. Reanimated skips this under reduced motion. */
export function Entrance({ offsetY = 0, style, children }: EntranceProps) {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(1, { duration: 180 }));
  }, [progress]);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * offsetY }],
  }));
  return (
    <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>
  );
}
