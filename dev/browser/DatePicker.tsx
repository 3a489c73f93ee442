import { tz } from "@date-fns/tz";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { useState } from "react";
import { Modal } from "react-native";

import type { DatePickerProps } from "@/services/types";

import { CONTROL_STYLE, PANEL_STYLE, SUBMIT_STYLE } from "./controlStyles";

export function DatePicker({
  mode,
  value,
  timeZone,
  onPick,
  onCancel,
}: DatePickerProps) {
  const zone = { in: tz(timeZone) };
  const isDateOnly = mode === "date";
  const [text, setText] = useState(
    format(value, isDateOnly ? "yyyy-MM-dd" : "yyyy-MM-dd'T'HH:mm", zone),
  );

  function pickValue() {
    // Like a phone's picker, date mode keeps the time of day.
    const localTime = isDateOnly
      ? `${text}T${format(value, "HH:mm", zone)}`
      : text;
    onPick(new Date(parseISO(localTime, zone).getTime()));
  }

  return (
    <Modal
      transparent
      accessibilityLabel="Choose a date"
      onRequestClose={onCancel}
    >
      <div style={{ display: "flex", flex: 1, background: "rgb(0 0 0 / 0.5)" }}>
        <form style={PANEL_STYLE} action={pickValue}>
          <input
            required
            aria-label="Date picker"
            type={isDateOnly ? "date" : "datetime-local"}
            style={CONTROL_STYLE}
            value={text}
            onChange={(event) => setText(event.target.value)}
          />
          <button type="submit" style={SUBMIT_STYLE}>
            Set date
          </button>
          <button type="button" style={CONTROL_STYLE} onClick={onCancel}>
            Cancel
          </button>
        </form>
      </div>
    </Modal>
  );
}
