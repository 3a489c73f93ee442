import CameraOff from "lucide-react-native/icons/camera-off";
import ScanLine from "lucide-react-native/icons/scan-line";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useState } from "react";
import { View } from "react-native";

import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Footer } from "@/components/ui/Footer";
import { Screen } from "@/components/ui/Screen";
import { useServices } from "@/hooks/useServices";
import type { ScreenProps } from "@/types/navigation";
import { playHapticTick } from "@/utils/playHapticTick";
import { parseRecordLink } from "@/utils/recordLinks";

type ScanState = "scanning" | "unknown_code" | "denied";

export function ScanScreen({ navigation }: ScreenProps<"Scan">) {
  const { QrScanner, photoPicker } = useServices();
  const [state, setState] = useState<ScanState>("scanning");

  function handleScan(text: string) {
    const target = parseRecordLink(text);
    if (!target) return setState("unknown_code");
    playHapticTick();
    navigation.replace("RecordLink", target);
  }

  return (
    <Screen
      title="Scan a label"
      footer={
        <Footer>
          <Button
            label="Choose from the list"
            variant="secondary"
            onPress={() => navigation.popTo("Tabs", { screen: "Machines" })}
            className="flex-1"
          />
        </Footer>
      }
    >
      {state === "denied" ? (
        <EmptyState
          icon={CameraOff}
          tone="warning"
          title="The camera is off for Taktwell"
          message="Allow the camera in your phone's settings to scan labels."
        >
          <Button
            label="Open settings"
            onPress={photoPicker.openPermissionSettings}
          />
          <Button
            label="Try again"
            variant="link"
            onPress={() => setState("scanning")}
          />
        </EmptyState>
      ) : (
        <>
          <View className="min-h-64 flex-1 justify-center overflow-hidden rounded-2xl bg-top-bar">
            <QrScanner
              onScan={handleScan}
              onPermissionDenied={() => setState("denied")}
            />
            <View
              pointerEvents="none"
              className="absolute inset-0 items-center justify-center"
            >
              <View className="h-56 w-56 rounded-3xl border-4 border-on-fill opacity-70" />
            </View>
          </View>
          <View aria-live="polite">
            {state === "unknown_code" ? (
              <Banner
                tone="warning"
                icon={TriangleAlert}
                title="This is not a Taktwell label"
                message="Scan the label that was printed from the Machines tab."
              />
            ) : (
              <Banner
                tone="info"
                icon={ScanLine}
                title="Point the camera at the machine's label"
                message="It works without a connection."
              />
            )}
          </View>
        </>
      )}
    </Screen>
  );
}
