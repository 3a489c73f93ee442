import { useEffect, useEffectEvent } from "react";
import { BackHandler } from "react-native";

/** While `onBack` is set, Android's back button calls it instead of leaving the screen. */
export function useBackButton(onBack: (() => void) | undefined): void {
  const isEnabled = onBack !== undefined;
  const handleBack = useEffectEvent(() => onBack?.());
  useEffect(() => {
    if (!isEnabled) return undefined;
    const subscription = BackHandler.addEventListener(
      "hardwareBackPress",
      () => {
        handleBack();
        return true;
      },
    );
    return () => subscription.remove();
  }, [isEnabled]);
}
