import { useIsFocused } from "@react-navigation/native";
import { View } from "react-native";

import { CountTile } from "@/components/ui/CountTile";
import { ACTION_STATE_LABELS } from "@/config/actions";
import type { ActionFilter } from "@/services/actions/actionQueries";
import { useCountActionsQuery } from "@/store/workApi";

const TILES = [
  { state: "overdue", tone: "danger" },
  { state: "due_today", tone: "warning" },
  { state: "done", tone: "success" },
] as const;

interface ActionTilesProps {
  filter: ActionFilter;
  onChangeState(state: ActionFilter["state"]): void;
}

function ActionTile({
  state,
  tone,
  filter,
  onChangeState,
}: ActionTilesProps & (typeof TILES)[number]) {
  const { data: count } = useCountActionsQuery(
    { ...filter, state },
    { skip: !useIsFocused() },
  );
  const isSelected = filter.state === state;
  return (
    <CountTile
      count={count}
      label={ACTION_STATE_LABELS[state]}
      tone={tone}
      isSelected={isSelected}
      onPress={() => onChangeState(isSelected ? "open" : state)}
    />
  );
}

/** A tile filters the list; a second press shows all open actions again. */
export function ActionTiles(props: ActionTilesProps) {
  return (
    <View className="flex-row gap-2">
      {TILES.map((tile) => (
        <ActionTile key={tile.state} {...tile} {...props} />
      ))}
    </View>
  );
}
