
import { THEMES } from "@/config/theme";
import type { SignaturePadProps } from "@/services/types";
import { type PointerEvent, useImperativeHandle, useRef } from "react";

type CanvasPointerEvent = PointerEvent<HTMLCanvasElement>;

export function SignaturePad({ ref, onStrokeEnd }: SignaturePadProps) {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const hasStrokeRef = useRef(false);

  useImperativeHandle(ref, () => ({
    clearDrawing() {
      canvasRef.current?.getContext("2d")?.reset();
      hasStrokeRef.current = false;
    },
    readImage: async () =>
      hasStrokeRef.current
        ? (canvasRef.current?.toDataURL("image/png") ?? null)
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
  }

  function startStroke(event: CanvasPointerEvent) {
    const canvas = event.currentTarget;
    // Resizing clears a canvas, so its size is set only while it is empty.
    if (!hasStrokeRef.current) {
      canvas.width = canvas.clientWidth;
      canvas.height = canvas.clientHeight;
    }
    hasStrokeRef.current = true;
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
