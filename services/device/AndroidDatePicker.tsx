import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useEffect, useEffectEvent } from "react";

import type { DatePickerProps } from "@/services/types";

/** Android has no combined picker: a time dialog follows the date dialog. */
export function AndroidDatePicker({
  mode,
  value,
  timeZone,
  onPick,
  onCancel,
}: DatePickerProps) {
  function openDialog(dialogMode: "date" | "time", initialValue: Date) {
    DateTimePickerAndroid.open({
      mode: dialogMode,
      value: initialValue,
      timeZoneName: timeZone,
      onDismiss: onCancel,
      onError(error) {
        console.error("the date dialog failed to open", error);
        onCancel();
      },
      onValueChange(_event, pickedValue) {
        if (mode === "datetime" && dialogMode === "date")
          openDialog("time", pickedValue);
        else onPick(pickedValue);
      },
    });
  }

  const openDateDialog = useEffectEvent(() => openDialog("date", value));
  useEffect(() => openDateDialog(), []);

  return null;
}
