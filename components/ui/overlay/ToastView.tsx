import { useContext, useEffect, useState } from "react";
import { AccessibilityInfo, Pressable, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SHADOWS } from "@/config/theme";
import { SiteContext } from "@/hooks/useSite";
import type { Toast } from "@/hooks/useToast";

import { Entrance } from "./Entrance";
import { Text } from "../Text";

const TOAST_DURATION_MS = 6000;
/** Clears a footer, the tab bar and a floating button. */
const BOTTOM_OFFSET = 104;

export function ToastView({
  toast,
  onClose,
}: {
  toast: Toast;
  onClose(): void;
}) {
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState(({ isVisible, height }) =>
    isVisible ? height : 0,
  );
  const siteId = useContext(SiteContext)?.site.id;
  const [initialSiteId] = useState(siteId);
  const { message, isError } = toast;
  // An action such as Undo belongs to the site in which it was offered.
  const action = siteId === initialSiteId ? toast.action : undefined;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeoutId = setTimeout(onClose, TOAST_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [toast, onClose]);

  return (
    <View
      pointerEvents={action ? "box-none" : "none"}
      className="absolute inset-x-4 items-center"
      style={{
        bottom: Math.max(insets.bottom, keyboardHeight) + BOTTOM_OFFSET,
      }}
    >
      <Entrance offsetY={16} style={{ width: "100%", maxWidth: 480 }}>
        <View
          role="alert"
          className={`min-h-[52px] flex-row items-center rounded-xl pl-4 ${isError ? "bg-danger-fill" : "bg-inverse-surface"}`}
          style={{ boxShadow: SHADOWS.raised }}
        >
          <Text color="onFill" className="flex-1 py-3 pr-4">
            {message}
          </Text>
          {action && (
            <Pressable
              role="button"
              onPress={() => {
                onClose();
                action.onPress();
              }}
              className="min-h-12 justify-center px-4 active:opacity-60"
            >
              <Text
                weight="semibold"
                color={isError ? "onFill" : "inverseAccent"}
              >
                {action.label}
              </Text>
            </Pressable>
          )}
        </View>
      </Entrance>
    </View>
  );
}
