import { type ReactNode, useEffect } from "react";
import { Keyboard, Pressable, StyleSheet } from "react-native";

import { useBackButton } from "@/hooks/useBackButton";

import { Entrance } from "./Entrance";
import { Portal } from "./Portal";

interface OverlayProps {
  onClose(): void;
  children: ReactNode;
}

/** Dims the app behind `children`. A tap outside and Android's back button close it. */
export function Overlay({ onClose, children }: OverlayProps) {
  useBackButton(onClose);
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
