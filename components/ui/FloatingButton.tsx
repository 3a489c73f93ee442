import Plus from "lucide-react-native/icons/plus";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SHADOWS } from "@/config/theme";

import { Button } from "./Button";

/** The bottom padding that keeps a list's last item clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = 120;

export function FloatingButton(props: { label: string; onPress(): unknown }) {
  const insets = useSafeAreaInsets();
  return (
    <View
      className="absolute right-4 rounded-xl"
      style={{ bottom: insets.bottom + 16, boxShadow: SHADOWS.raised }}
    >
      <Button icon={Plus} {...props} />
    </View>
  );
}
