import { type ReactElement, useMemo } from "react";

interface ListCardProps<Item> {
  item: Item;
  renderCard(item: Item): ReactElement;
}

/** Memoizes a card, because its list renders again when it loses focus or reloads. */
export function ListCard<Item>({ item, renderCard }: ListCardProps<Item>) {
  return useMemo(() => renderCard(item), [item, renderCard]);
}
