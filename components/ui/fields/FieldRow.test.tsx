import { render, screen } from "@testing-library/react-native";
import { Dimensions, View } from "react-native";

import { FieldRow } from "./FieldRow";

function renderRow(fontScale: number) {
  Dimensions.set({ window: { ...Dimensions.get("window"), fontScale } });
  render(
    <FieldRow minWidths={[144]}>
      <View />
    </FieldRow>,
  );
}

it.each([
  { fontScale: 0.85, flexBasis: 144 },
  { fontScale: 1.5, flexBasis: 216 },
  { fontScale: 3.1, flexBasis: 288 },
])(
  "reserves $flexBasis points for a field at font scale $fontScale",
  ({ fontScale, flexBasis }) => {
    renderRow(fontScale);

    expect(screen.toJSON()).toMatchObject({
      children: [{ props: { style: { flexBasis } } }],
    });
  },
);
