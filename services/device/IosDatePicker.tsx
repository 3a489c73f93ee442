import DateTimePicker from "@react-native-community/datetimepicker";
import { useState } from "react";
import {
  Button,
  Modal,
  ScrollView,
  StyleSheet,
  useColorScheme,
  View,
} from "react-native";

import { THEMES } from "@/config/theme";
import type { DatePickerProps } from "@/services/types";

/** The inline calendar reports every tap, so the value is picked only on Done. */
export function IosDatePicker({
  mode,
  value,
  timeZone,
  onPick,
  onCancel,
}: DatePickerProps) {
  const [draftValue, setDraftValue] = useState(value);
  const themeName = useColorScheme() === "dark" ? "dark" : "light";
  const colors = THEMES[themeName];

  return (
    <Modal
      transparent
      animationType="fade"
      supportedOrientations={["portrait", "landscape"]}
      onRequestClose={onCancel}
    >
      <View style={styles.page}>
        <View style={[styles.scrim, { backgroundColor: colors.scrim }]} />
        <View style={[styles.dialog, { backgroundColor: colors.surface }]}>
          <ScrollView bounces={false}>
            <DateTimePicker
              display="inline"
              mode={mode}
              value={draftValue}
              timeZoneName={timeZone}
              accentColor={colors.accent}
              themeVariant={themeName}
              onValueChange={(_event, pickedValue) =>
                setDraftValue(pickedValue)
              }
            />
          </ScrollView>
          <View style={styles.buttons}>
            <Button
              title="Cancel"
              color={colors.textSecondary}
              onPress={onCancel}
            />
            <Button
              title="Done"
              color={colors.accent}
              onPress={() => onPick(draftValue)}
            />
          </View>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, alignItems: "center", justifyContent: "center" },
  scrim: { position: "absolute", inset: 0, opacity: 0.5 },
  dialog: { maxHeight: "90%", borderRadius: 24, padding: 12 },
  buttons: {
    minHeight: 48,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
  },
});
