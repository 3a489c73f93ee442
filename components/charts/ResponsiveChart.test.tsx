import { fireEvent, render, screen } from "@testing-library/react-native";

import type { Drawing } from "@/utils/charts/drawing";

import { ResponsiveChart } from "./ResponsiveChart";

function buildDrawing(width: number): Drawing {
  return {
    width,
    height: 100,
    shapes: [
      {
        kind: "polyline",
        points: [
          { x: 0, y: 0 },
          { x: 5, y: NaN },
          { x: width, y: 9 },
        ],
        stroke: "accent",
        dash: [4, 4],
      },
      { kind: "text", x: 0, y: 12, text: "UCL", rotationDeg: -90 },
    ],
  };
}

function renderChart(onPressPoint = jest.fn()) {
  render(
    <ResponsiveChart
      buildDrawing={buildDrawing}
      accessibilityLabel="In control"
      onPressPoint={onPressPoint}
    />,
  );
}

it("shows its summary before any layout event", () => {
  renderChart();

  expect(screen.getByRole("image", { name: "In control" })).toBeOnTheScreen();
});

it("passes no NaN to the native view", () => {
  renderChart();

  expect(JSON.stringify(screen.toJSON())).not.toContain("NaN");
});

it("reports where a press began, with the measured width", () => {
  const onPressPoint = jest.fn();
  renderChart(onPressPoint);

  fireEvent(screen.getByRole("image"), "layout", {
    nativeEvent: { layout: { width: 500 } },
  });
  fireEvent(screen.getByRole("button"), "pressIn", {
    nativeEvent: { locationX: 40, locationY: 8 },
  });
  fireEvent.press(screen.getByRole("button"), { nativeEvent: {} });

  expect(onPressPoint).toHaveBeenCalledWith({ x: 40, y: 8 }, 500);
});
