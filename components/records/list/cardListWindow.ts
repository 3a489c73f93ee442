/** `FlatList` props that render about one screen of cards first, then two screens ahead of the scroll position. */
export const CARD_LIST_WINDOW = {
  initialNumToRender: 6,
  maxToRenderPerBatch: 4,
  windowSize: 5,
};
