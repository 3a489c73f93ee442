import { getSiteDate } from "@taktwell/domain";
import Calendar from "lucide-react-native/icons/calendar";
import Clock from "lucide-react-native/icons/clock";
import { useState } from "react";
import { Keyboard } from "react-native";

import { useServices } from "@/hooks/useServices";
import { useSite } from "@/hooks/useSite";
import { useToday } from "@/hooks/useToday";
import { formatDateTime, formatRelativeDate, getSiteNoon } from "@/utils/dates";

import type { FieldProps } from "./FieldFrame";
import { PickerField } from "./PickerField";
import { Icon } from "../Icon";

interface DateFieldProps extends FieldProps {
  /** `date` holds YYYY-MM-DD and `datetime` a UTC instant; both show in the site's time zone. */
  mode?: "date" | "datetime";
  value: string | null | undefined;
  onChange(value: string): void;
  onClear?(): void;
  placeholder?: string;
}

export function DateField({
  mode = "date",
  value,
  onChange,
  placeholder = "No date",
  ...fieldProps
}: DateFieldProps) {
  const { DatePicker, clock } = useServices();
  const { timezone } = useSite().site;
  const today = useToday();
  const [initialValue, setInitialValue] = useState<Date | null>(null);
  const isDate = mode === "date";

  function formatValue(): string {
    if (!value) return "";
    return isDate
      ? formatRelativeDate(value, today)
      : formatDateTime(value, timezone);
  }

  function openPicker() {
    Keyboard.dismiss();
    if (!value) setInitialValue(new Date(clock.getTimeMs()));
    else
      setInitialValue(isDate ? getSiteNoon(value, timezone) : new Date(value));
  }

  return (
    <>
      <PickerField
        {...fieldProps}
        text={formatValue()}
        placeholder={placeholder}
        leading={<Icon icon={isDate ? Calendar : Clock} />}
        onPress={openPicker}
      />
      {initialValue && (
        <DatePicker
          mode={mode}
          value={initialValue}
          timeZone={timezone}
          onCancel={() => setInitialValue(null)}
          onPick={(date) => {
            setInitialValue(null);
            onChange(
              isDate
                ? getSiteDate(date.getTime(), timezone)
                : date.toISOString(),
            );
          }}
        />
      )}
    </>
  );
}
