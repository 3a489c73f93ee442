import ChevronsLeftRight from "lucide-react-native/icons/chevrons-left-right";
import { useState } from "react";
import { type AccessibilityActionEvent, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { AttachmentImage } from "@/components/records/attachments/AttachmentImage";
import { Icon } from "@/components/ui/Icon";
import { SHADOWS } from "@/config/theme";
import type { SiteRecord } from "@/types/records";

import { PHOTO_FRAME_CLASS_NAME, PhotoLabel } from "./PhotoLabel";

const INITIAL_PERCENT = 50;
const ACCESSIBILITY_STEP_PERCENT = 25;
const ACCESSIBILITY_ACTIONS = [{ name: "increment" }, { name: "decrement" }];
/** A vertical drag beyond this distance scrolls the page instead. */
const GESTURE_OFFSET = 8;
const LAYER_STYLE = {
  position: "absolute",
  top: 0,
  bottom: 0,
  left: 0,
} as const;

interface BeforeAfterSliderProps {
  before: SiteRecord<"attachment">;
  after: SiteRecord<"attachment">;
}

/** Shows `before` to the left of a divider and `after` to its right. */
export function BeforeAfterSlider({ before, after }: BeforeAfterSliderProps) {
  const [width, setWidth] = useState(0);
  // The divider follows the finger on the UI thread; React state is updated on release.
  const dividerPercent = useSharedValue(INITIAL_PERCENT);
  const [settledPercent, setSettledPercent] = useState(INITIAL_PERCENT);

  function moveDivider({ x }: { x: number }) {
    "worklet";
    if (width > 0) dividerPercent.set(clamp((100 * x) / width, 0, 100));
  }

  function settleDivider(event: { x: number }, isCompleted: boolean) {
    "worklet";
    if (isCompleted) moveDivider(event);
    scheduleOnRN(setSettledPercent, Math.round(dividerPercent.get()));
  }

  const gesture = Gesture.Race(
    Gesture.Pan()
      .activeOffsetX([-GESTURE_OFFSET, GESTURE_OFFSET])
      .failOffsetY([-GESTURE_OFFSET, GESTURE_OFFSET])
      .onUpdate(moveDivider)
      .onEnd(settleDivider),
    Gesture.Tap().maxDistance(GESTURE_OFFSET).onEnd(settleDivider),
  );

  function stepDivider({ nativeEvent }: AccessibilityActionEvent) {
    const sign = nativeEvent.actionName === "increment" ? 1 : -1;
    const percent = clamp(
      settledPercent + sign * ACCESSIBILITY_STEP_PERCENT,
      0,
      100,
    );
    dividerPercent.set(percent);
    setSettledPercent(percent);
  }

  const clipStyle = useAnimatedStyle(() => ({
    width: `${dividerPercent.get()}%`,
  }));

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label="Before and after photos"
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={settledPercent}
        aria-valuetext={`${settledPercent}% before, ${100 - settledPercent}% after`}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={stepDivider}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        collapsable={false}
        className={PHOTO_FRAME_CLASS_NAME}
      >
        <View aria-hidden pointerEvents="none" className="flex-1">
          <AttachmentImage attachment={after} className="flex-1" />
          <PhotoLabel text="After" side="right" />
          <Animated.View
            style={[LAYER_STYLE, { overflow: "hidden" }, clipStyle]}
          >
            <View style={[LAYER_STYLE, { width }]}>
              <AttachmentImage attachment={before} className="flex-1" />
              <PhotoLabel text="Before" side="left" />
            </View>
          </Animated.View>
          <Animated.View style={[LAYER_STYLE, clipStyle]}>
            <View className="absolute -right-6 bottom-0 top-0 w-12 items-center justify-center">
              <View className="absolute bottom-0 top-0 w-[3px] bg-paper" />
              <View
                className="h-12 w-12 items-center justify-center rounded-full bg-paper"
                style={{ boxShadow: SHADOWS.raised }}
              >
                <Icon icon={ChevronsLeftRight} color="ink" size={24} />
              </View>
            </View>
          </Animated.View>
        </View>
      </View>
    </GestureDetector>
  );
}
