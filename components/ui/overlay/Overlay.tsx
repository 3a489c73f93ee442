import { type ReactNode, useEffect, useEffectEvent } from "react";
import { BackHandler, Keyboard, Pressable, StyleSheet } from "react-native";

import { Entrance } from "./Entrance";
import { Portal } from "./Portal";

interface OverlayProps {
  onClose(): void;
  children: ReactNode;
}

/** Dims the app behind `children`. A tap outside and Android's back button close it. */
export function Overlay({ onClose, children }: OverlayProps) {
  const closeOverlay = useEffectEvent(onClose);
  useEffect(() => {
    const subscription = BackHandler.addEventListener(
      "hardwareBackPress",
      () => {
        closeOverlay();
        return true;
      },
    );
    return () => subscription.remove();
  }, []);
  // Ends the editing behind the overlay, which also saves it.
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Portal>
      <Entrance style={StyleSheet.absoluteFill}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={() => onClose()}
          className="flex-1 bg-scrim/50"
        />
      </Entrance>
      {children}
    </Portal>
  );
}
