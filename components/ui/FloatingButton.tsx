import Plus from "lucide-react-native/icons/plus";
import { useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SHADOWS } from "@/config/theme";

import { Button } from "./Button";
import { CONTENT_MAX_WIDTH } from "./ScrollContent";

/** The bottom padding that keeps a list's last item clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = 120;

export function FloatingButton(props: { label: string; onPress(): unknown }) {
  const insets = useSafeAreaInsets();
  const width = useWindowDimensions().width - insets.left - insets.right;
  return (
    <View
      className="absolute rounded-xl"
      style={{
        right: Math.max(0, width - CONTENT_MAX_WIDTH) / 2 + 16,
        bottom: insets.bottom + 16,
        boxShadow: SHADOWS.raised,
      }}
    >
      <Button icon={Plus} {...props} />
    </View>
  );
}
