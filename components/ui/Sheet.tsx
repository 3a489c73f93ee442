import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { IconButton } from "./IconButton";
import { Entrance } from "./overlay/Entrance";
import { Overlay } from "./overlay/Overlay";
import { CONTENT_MAX_WIDTH } from "./ScrollContent";
import { SheetScrollView } from "./SheetScrollView";
import { Text } from "./Text";

interface SheetProps {
  title: string;
  onClose(): void;
  /** Buttons in a row that stay visible below the content. */
  footer?: ReactNode;
  /** False when `children` is a list that scrolls by itself. */
  isScrollable?: boolean;
  children: ReactNode;
}

/** A bottom sheet that is open while it is mounted. */
export function Sheet({
  title,
  onClose,
  footer,
  isScrollable = true,
  children,
}: SheetProps) {
  const insets = useSafeAreaInsets();
  return (
    <Overlay onClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        pointerEvents="box-none"
        style={{
          flex: 1,
          justifyContent: "flex-end",
          paddingTop: insets.top + 24,
        }}
      >
        <Entrance
          offsetY={48}
          style={{
            flexShrink: 1,
            width: "100%",
            maxWidth: CONTENT_MAX_WIDTH,
            alignSelf: "center",
          }}
        >
          <View
            role="dialog"
            aria-label={title}
            className="shrink rounded-t-3xl border border-b-0 border-border bg-surface"
            style={{ paddingBottom: insets.bottom + 12 }}
          >
            <View className="flex-row items-center pl-4 pr-1 pt-2">
              <Text role="heading" variant="heading" className="flex-1 py-2">
                {title}
              </Text>
              <IconButton icon={X} label="Close" onPress={onClose} />
            </View>
            {isScrollable ? (
              <SheetScrollView>{children}</SheetScrollView>
            ) : (
              children
            )}
            {!!footer && (
              <View className="mt-2 flex-row gap-2 border-t border-border px-4 pt-3">
                {footer}
              </View>
            )}
          </View>
        </Entrance>
      </KeyboardAvoidingView>
    </Overlay>
  );
}
