import GripVertical from "lucide-react-native/icons/grip-vertical";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  clamp,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { IconButton } from "@/components/ui/IconButton";

const ACTIVATION_OFFSET = 4;

export interface RowDrag {
  fromIndex: number;
  toIndex: number;
  offsetY: number;
  rowHeight: number;
}

interface DraggableRowProps {
  index: number;
  rowCount: number;
  /** Shared by all rows of the list; null while no row is dragged. */
  drag: SharedValue<RowDrag | null>;
  handleLabel: string;
  /** Offers the same moves without a gesture. */
  onPressHandle(): void;
  onMove(toIndex: number): Promise<unknown>;
  children: ReactNode;
}

function getRowOffset(drag: RowDrag | null, index: number): number {
  "worklet";
  if (!drag) return 0;
  if (index === drag.fromIndex) return drag.offsetY;
  if (index > drag.fromIndex && index <= drag.toIndex) return -drag.rowHeight;
  if (index < drag.fromIndex && index >= drag.toIndex) return drag.rowHeight;
  return 0;
}

export function DraggableRow({
  index,
  rowCount,
  drag,
  handleLabel,
  onPressHandle,
  onMove,
  children,
}: DraggableRowProps) {
  const height = useSharedValue(1);

  /** A drag that changes nothing counts as a press, because a gloved tap often slips. */
  async function dropRow(toIndex: number) {
    if (toIndex === index) onPressHandle();
    else await onMove(toIndex);
    drag.set(null);
  }

  const gesture = Gesture.Pan()
    .activeOffsetY([-ACTIVATION_OFFSET, ACTIVATION_OFFSET])
    .onUpdate(({ translationY }) => {
      const rowHeight = height.get();
      const offsetY = clamp(
        translationY,
        -index * rowHeight,
        (rowCount - 1 - index) * rowHeight,
      );
      drag.set({
        fromIndex: index,
        toIndex: index + Math.round(offsetY / rowHeight),
        offsetY,
        rowHeight,
      });
    })
    .onEnd((_event, isCompleted) => {
      if (isCompleted) scheduleOnRN(dropRow, drag.get()?.toIndex ?? index);
      else drag.set(null);
    });

  const animatedStyle = useAnimatedStyle(() => ({
    zIndex: drag.get()?.fromIndex === index ? 1 : 0,
    transform: [{ translateY: getRowOffset(drag.get(), index) }],
  }));

  return (
    <Animated.View
      style={animatedStyle}
      onLayout={({ nativeEvent }) => height.set(nativeEvent.layout.height)}
    >
      <View
        className={`flex-row items-center border-border bg-surface ${index > 0 ? "border-t" : ""}`}
      >
        <View className="-mr-3 flex-1">{children}</View>
        <GestureDetector gesture={gesture}>
          <View collapsable={false}>
            <IconButton
              icon={GripVertical}
              label={handleLabel}
              onPress={() => {
                if (!drag.get()) onPressHandle();
              }}
            />
          </View>
        </GestureDetector>
      </View>
    </Animated.View>
  );
}
