import { clampValue } from "@taktwell/domain";
import { useRef, useState } from "react";
import {
  type GestureResponderEvent,
  Pressable,
  StyleSheet,
  View,
} from "react-native";

import { useFontScale } from "@/hooks/useFontScale";
import type { Drawing, Point } from "@/utils/charts/drawing";

import { DrawingView } from "./DrawingView";

/** The content width of a card on a common phone, used until the first layout. */
const INITIAL_WIDTH = 324;
const DEFAULT_MIN_DRAWING_WIDTH = 230;

interface ResponsiveChartProps {
  buildDrawing(width: number): Drawing;
  /** The chart's text summary. */
  accessibilityLabel: string;
  /** The font scale magnifies the chart only until `width` falls to this value. */
  minDrawingWidth?: number;
  /** `point` is in the coordinates of the drawing that was built for `width`. */
  onPressPoint?(point: Point, width: number): void;
}

function getEventPoint({ nativeEvent }: GestureResponderEvent): Point | null {
  const { locationX: x, locationY: y } = nativeEvent;
  return Number.isFinite(x) && Number.isFinite(y) ? { x, y } : null;
}

export function ResponsiveChart({
  buildDrawing,
  accessibilityLabel,
  minDrawingWidth = DEFAULT_MIN_DRAWING_WIDTH,
  onPressPoint,
}: ResponsiveChartProps) {
  const [viewWidth, setViewWidth] = useState(INITIAL_WIDTH);
  const scale = clampValue(viewWidth / minDrawingWidth, 1, useFontScale());
  const width = Math.round(viewWidth / scale);
  // The location of a press is taken where it began: a click event has none.
  const pressStartRef = useRef<Point>(null);

  return (
    <View
      className="self-stretch overflow-hidden"
      onLayout={({ nativeEvent: { layout } }) => {
        // A hidden screen reports a width of 0.
        if (layout.width >= 1) setViewWidth(Math.floor(layout.width));
      }}
    >
      <DrawingView
        drawing={buildDrawing(width)}
        scale={scale}
        accessibilityLabel={accessibilityLabel}
      />
      {onPressPoint && (
        <Pressable
          accessibilityRole="button"
          accessibilityLabel="Select a point on the chart"
          style={StyleSheet.absoluteFill}
          onPressIn={(event) => {
            pressStartRef.current = getEventPoint(event);
          }}
          onPress={(event) => {
            const point = pressStartRef.current ?? getEventPoint(event);
            if (point) {
              onPressPoint({ x: point.x / scale, y: point.y / scale }, width);
            }
          }}
        />
      )}
    </View>
  );
}
