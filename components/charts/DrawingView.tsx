import { View } from "react-native";
import Svg, {
  Circle,
  G,
  Line,
  Path,
  Polygon,
  Polyline,
  Rect,
  Text,
} from "react-native-svg";

import { FONT_FAMILIES } from "@/config/theme";
import { useThemeColors } from "@/hooks/useThemeColors";
import {
  type Drawing,
  formatPoints,
  removeNonFiniteShapes,
  resolvePaint,
  resolveTextStyle,
  type Shape,
} from "@/utils/charts/drawing";

function ShapeView({ shape }: { shape: Shape }) {
  const colors = useThemeColors();
  const paint = resolvePaint(shape, colors);

  switch (shape.kind) {
    case "line":
      return (
        <Line
          x1={shape.x1}
          y1={shape.y1}
          x2={shape.x2}
          y2={shape.y2}
          {...paint}
        />
      );
    case "polyline":
      return <Polyline points={formatPoints(shape.points)} {...paint} />;
    case "polygon":
      return <Polygon points={formatPoints(shape.points)} {...paint} />;
    case "rect":
      return (
        <Rect
          x={shape.x}
          y={shape.y}
          width={shape.width}
          height={shape.height}
          rx={shape.radius}
          {...paint}
        />
      );
    case "circle":
      return <Circle cx={shape.cx} cy={shape.cy} r={shape.r} {...paint} />;
    case "path":
      return <Path d={shape.d} {...paint} />;
    case "text":
      return (
        <Text
          x={shape.x}
          y={shape.y}
          fontFamily={FONT_FAMILIES[shape.weight ?? "regular"]}
          {...resolveTextStyle(shape, colors)}
        >
          {shape.text}
        </Text>
      );
  }
}

interface DrawingViewProps {
  drawing: Drawing;
  /** The chart's text summary. */
  accessibilityLabel: string;
  /** Magnifies the whole drawing, because SVG text ignores the system font scale. */
  scale: number;
}

export function DrawingView({
  drawing,
  accessibilityLabel,
  scale,
}: DrawingViewProps) {
  const { width, height, shapes } = removeNonFiniteShapes(drawing);
  return (
    <View
      accessible
      accessibilityRole="image"
      accessibilityLabel={accessibilityLabel}
    >
      <Svg width={width * scale} height={height * scale}>
        <G transform={`scale(${scale})`} strokeLinejoin="round">
          {shapes.map((shape, index) => (
            <ShapeView key={index} shape={shape} />
          ))}
        </G>
      </Svg>
    </View>
  );
}
