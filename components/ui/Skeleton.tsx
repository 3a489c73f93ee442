import { View } from "react-native";

import { Card } from "./Card";

/** Stands in for cards while a query loads. */
export function Skeleton({ cardCount = 3 }: { cardCount?: number }) {
  return (
    <View role="progressbar" aria-label="Loading" className="gap-3">
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index}>
          <View className="h-3 w-1/3 rounded-full bg-surface-muted" />
          <View className="h-4 w-3/4 rounded-full bg-border" />
          <View className="h-3 w-1/2 rounded-full bg-surface-muted" />
        </Card>
      ))}
    </View>
  );
}
