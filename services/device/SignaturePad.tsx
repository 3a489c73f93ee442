import { useImperativeHandle, useRef } from "react";
import { View } from "react-native";
import SignatureCanvas, {
  type SignatureViewRef,
} from "react-native-signature-canvas";

import { THEMES } from "@/config/theme";
import type { SignaturePadProps } from "@/services/types";

const READ_TIMEOUT_MS = 5000;
// The canvas fills the view; the screen supplies the buttons.
const WEB_STYLE = `
  html, body { width: 100%; height: 100%; margin: 0; }
  .m-signature-pad { position: fixed; inset: 0; width: 100%; height: 100%; margin: 0; border: 0; box-shadow: none; }
  .m-signature-pad--body { inset: 0; border: 0; }
  .m-signature-pad--footer { display: none; }`;

/** Fills its parent, which must not scroll: a scroll view takes the strokes. */
export function SignaturePad({ ref, onStrokeEnd }: SignaturePadProps) {
  const canvasRef = useRef<SignatureViewRef>(null);
  const resolveReadRef = useRef<(image: string | null) => void>(null);

  useImperativeHandle(ref, () => ({
    clearDrawing: () => canvasRef.current?.clearSignature(),
    // readSignature answers through onOK or onEmpty, or not at all while the WebView loads.
    readImage: () =>
      new Promise((resolve, reject) => {
        const timer = setTimeout(
          () =>
            reject(
              new Error(
                `readSignature did not answer within ${READ_TIMEOUT_MS} ms`,
              ),
            ),
          READ_TIMEOUT_MS,
        );
        resolveReadRef.current = (image) => {
          clearTimeout(timer);
          resolve(image);
        };
        canvasRef.current?.readSignature();
      }),
  }));

  return (
    <View
      accessibilityLabel="Signature pad"
      style={{ flex: 1, backgroundColor: THEMES.light.paper }}
    >
      <SignatureCanvas
        ref={canvasRef}
        imageType="image/png"
        penColor={THEMES.light.ink}
        trimWhitespace
        webStyle={WEB_STYLE}
        onEnd={onStrokeEnd}
        onOK={(image) => resolveReadRef.current?.(image)}
        onEmpty={() => resolveReadRef.current?.(null)}
      />
    </View>
  );
}
