import { fireEvent, render, screen } from "@testing-library/react-native";
import { Dimensions } from "react-native";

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

function renderChart(onPressPoint = jest.fn(), fontScale = 1) {
  Dimensions.set({ window: { ...Dimensions.get("window"), fontScale } });
  render(
    <ResponsiveChart
      buildDrawing={buildDrawing}
      accessibilityLabel="In control"
      onPressPoint={onPressPoint}
    />,
  );
}

function setViewWidth(width: number) {
  fireEvent(screen.getByRole("image"), "layout", {
    nativeEvent: { layout: { width } },
  });
}

function pressChart(locationX: number, locationY: number) {
  fireEvent(screen.getByRole("button"), "pressIn", {
    nativeEvent: { locationX, locationY },
  });
  fireEvent.press(screen.getByRole("button"), { nativeEvent: {} });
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

  setViewWidth(500);
  pressChart(40, 8);

  expect(onPressPoint).toHaveBeenCalledWith({ x: 40, y: 8 }, 500);
});

it("reports a press in the coordinates of a drawing magnified by the font scale", () => {
  const onPressPoint = jest.fn();
  renderChart(onPressPoint, 2);

  setViewWidth(500);
  pressChart(40, 8);

  expect(onPressPoint).toHaveBeenCalledWith({ x: 20, y: 4 }, 250);
});

it("limits the magnification to keep the drawing 230 wide", () => {
  const onPressPoint = jest.fn();
  renderChart(onPressPoint, 2);

  setViewWidth(345);
  pressChart(30, 15);

  expect(onPressPoint).toHaveBeenCalledWith({ x: 20, y: 10 }, 230);
});
