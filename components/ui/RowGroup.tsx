import { Children, isValidElement, type ReactNode } from "react";
import { View } from "react-native";

import { CARD_CLASS_NAME, CARD_STYLE } from "./Card";

/** A card of full-width rows with hairlines between them. */
export function RowGroup({ children }: { children: ReactNode }) {
  const rows = Children.toArray(children).filter(isValidElement);
  if (rows.length === 0) return null;
  return (
    <View className={`overflow-hidden ${CARD_CLASS_NAME}`} style={CARD_STYLE}>
      {rows.map((row, index) => (
        <View
          key={row.key}
          className={index > 0 ? "border-t border-border" : ""}
        >
          {row}
        </View>
      ))}
    </View>
  );
}
