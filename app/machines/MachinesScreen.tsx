import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";
import { FlatList, View } from "react-native";

import { LabelButtons } from "@/components/machines/LabelButtons";
import {
  type MachineEntry,
  MachineRow,
} from "@/components/machines/MachineRow";
import { MachineSheet } from "@/components/machines/MachineSheet";
import { useMachineEntries } from "@/components/machines/useMachineEntries";
import { TabScreen } from "@/components/shell/TabScreen";
import { Button } from "@/components/ui/Button";
import { CountTile } from "@/components/ui/CountTile";
import { EmptyState } from "@/components/ui/EmptyState";
import { ErrorState } from "@/components/ui/ErrorState";
import { useContentStyle } from "@/components/ui/ScrollContent";
import { Skeleton } from "@/components/ui/Skeleton";
import { Text } from "@/components/ui/Text";
import { TOOL_ICONS } from "@/config/toolIcons";
import { MACHINE_TOOL } from "@/config/tools/machines";
import { useSite } from "@/hooks/useSite";

const STATE_TILES = [
  { state: "running", label: "Running", tone: "success" },
  { state: "stopped", label: "Stopped", tone: "danger" },
  { state: "idle", label: "Idle", tone: "neutral" },
] as const;

export function MachinesScreen() {
  const { canEdit } = useSite();
  const contentStyle = useContentStyle();
  const { entries, isError, refetch } = useMachineEntries();
  const [stateFilter, setStateFilter] = useState<MachineEntry["state"] | null>(
    null,
  );
  const [isCreating, setIsCreating] = useState(false);
  const allEntries = isError ? [] : (entries ?? []);
  const hasMachines = allEntries.length > 0;

  function renderEmptyList() {
    if (isError) return <ErrorState onRetry={refetch} />;
    if (!entries) return <Skeleton />;
    if (hasMachines) {
      return (
        <Text color="textSecondary" className="p-6 text-center">
          {`No machine is ${stateFilter} now. Tap the tile again to see them all.`}
        </Text>
      );
    }
    return (
      <EmptyState
        icon={TOOL_ICONS.machine}
        title={canEdit ? "Add your first machine" : "No machines yet"}
        message={MACHINE_TOOL.description}
      >
        {canEdit && (
          <Button
            label="New machine"
            icon={Plus}
            onPress={() => setIsCreating(true)}
          />
        )}
      </EmptyState>
    );
  }

  const stateTiles = (
    <View className="flex-row gap-2">
      {STATE_TILES.map(({ state, label, tone }) => (
        <CountTile
          key={state}
          label={label}
          tone={tone}
          count={allEntries.filter((entry) => entry.state === state).length}
          isSelected={state === stateFilter}
          onPress={() => setStateFilter(state === stateFilter ? null : state)}
        />
      ))}
    </View>
  );

  return (
    <TabScreen
      title="Machines"
      action={
        canEdit && hasMachines
          ? {
              icon: Plus,
              label: "New machine",
              onPress: () => setIsCreating(true),
            }
          : undefined
      }
    >
      <FlatList
        data={allEntries.filter(
          ({ state }) => stateFilter === null || state === stateFilter,
        )}
        keyExtractor={({ machine }) => machine.id}
        renderItem={({ item }) => <MachineRow {...item} />}
        contentContainerStyle={contentStyle}
        ListHeaderComponent={
          hasMachines ? (
            <View className="gap-2">
              {stateTiles}
              <LabelButtons
                machines={allEntries.map(({ machine }) => machine)}
              />
            </View>
          ) : null
        }
        ListEmptyComponent={renderEmptyList()}
      />
      {isCreating && <MachineSheet onClose={() => setIsCreating(false)} />}
    </TabScreen>
  );
}
