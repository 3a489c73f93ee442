import { type PointerEvent, useImperativeHandle, useRef } from "react";

import { THEMES } from "@/config/theme";
import type { SignaturePadProps } from "@/services/types";

type CanvasPointerEvent = PointerEvent<HTMLCanvasElement>;
type Point = { x: number; y: number };

const INK_MARGIN = 4;

/** Crops the drawing to its points, as the phone's pad does. */
function cropDrawing(canvas: HTMLCanvasElement, points: Point[]): string {
  const xValues = points.map(({ x }) => x);
  const yValues = points.map(({ y }) => y);
  const left = Math.min(...xValues) - INK_MARGIN;
  const top = Math.min(...yValues) - INK_MARGIN;
  const croppedCanvas = document.createElement("canvas");
  croppedCanvas.width = Math.max(...xValues) + INK_MARGIN - left;
  croppedCanvas.height = Math.max(...yValues) + INK_MARGIN - top;
  croppedCanvas.getContext("2d")?.drawImage(canvas, -left, -top);
  return croppedCanvas.toDataURL("image/png");
}

export function SignaturePad({ ref, onStrokeEnd }: SignaturePadProps) {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const pointsRef = useRef<Point[]>([]);

  useImperativeHandle(ref, () => ({
    clearDrawing() {
      canvasRef.current?.getContext("2d")?.reset();
      pointsRef.current = [];
    },
    readImage: async () =>
      canvasRef.current && pointsRef.current.length > 0
        ? cropDrawing(canvasRef.current, pointsRef.current)
        : null,
  }));

  function extendStroke({
    currentTarget: canvas,
    nativeEvent,
    pointerId,
  }: CanvasPointerEvent) {
    const context = canvas.getContext("2d");
    if (!context || !canvas.hasPointerCapture(pointerId)) return;
    Object.assign(context, {
      lineWidth: 3,
      lineCap: "round",
      lineJoin: "round",
      strokeStyle: THEMES.light.ink,
    });
    context.lineTo(nativeEvent.offsetX, nativeEvent.offsetY);
    context.stroke();
    pointsRef.current.push({ x: nativeEvent.offsetX, y: nativeEvent.offsetY });
  }

  function startStroke(event: CanvasPointerEvent) {
    const canvas = event.currentTarget;
    // Resizing clears a canvas, so its size is set only while it is empty.
    if (pointsRef.current.length === 0) {
      canvas.width = canvas.clientWidth;
      canvas.height = canvas.clientHeight;
    }
    canvas.setPointerCapture(event.pointerId);
    canvas.getContext("2d")?.beginPath();
    extendStroke(event);
  }

  return (
    <div
      style={{
        position: "relative",
        flex: 1,
        minHeight: 160,
        background: THEMES.light.paper,
      }}
    >
      <canvas
        ref={canvasRef}
        role="img"
        aria-label="Signature pad"
        style={{
          position: "absolute",
          width: "100%",
          height: "100%",
          touchAction: "none",
        }}
        onPointerDown={startStroke}
        onPointerMove={extendStroke}
        onLostPointerCapture={onStrokeEnd}
      />
    </div>
  );
}
