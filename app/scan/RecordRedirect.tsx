import { StackActions } from "@react-navigation/native";
import SearchX from "lucide-react-native/icons/search-x";
import { useEffect } from "react";

import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { ErrorState } from "@/components/ui/ErrorState";
import { Skeleton } from "@/components/ui/Skeleton";
import { TOOLS } from "@/config/tools";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useGetTreeQuery } from "@/store/recordsApi";
import type { RecordLinkTarget } from "@/types/navigation";

interface RecordRedirectProps {
  /** Must belong to the active site. */
  target: RecordLinkTarget;
  onLeave(): void;
}

/** Replaces the current screen with the target's. A record that a later sync delivers opens then. */
export function RecordRedirect({ target, onLeave }: RecordRedirectProps) {
  const navigation = useAppNavigation();
  const { type, id, partId } = target;
  const { currentData: tree, isError, refetch } = useGetTreeQuery(id);
  const rootType = tree?.root.type;
  const isLoaded = tree !== undefined;
  // A schedule has no screen of its own; its due audit is listed under Work.
  const isSchedule = type === "five_s_schedule";

  useEffect(() => {
    if (!isLoaded) return;
    if (isSchedule) {
      navigation.popTo("Tabs", { screen: "Work", params: { view: "actions" } });
    } else if (rootType) {
      const { recordRoute } = TOOLS[rootType];
      const params = { id, partId };
      // After a site switch this screen is the only one in the stack.
      const hasTabs = navigation.getState().routes[0]?.name === "Tabs";
      if (hasTabs) {
        navigation.dispatch(StackActions.replace(recordRoute, params));
      } else {
        navigation.reset({
          index: 1,
          routes: [{ name: "Tabs" }, { name: recordRoute, params }],
        });
      }
    }
  }, [navigation, isLoaded, isSchedule, rootType, id, partId]);

  if (isError) return <ErrorState onRetry={refetch} />;
  if (tree !== null || isSchedule) return <Skeleton />;
  return (
    <EmptyState
      icon={SearchX}
      tone="warning"
      title={type === "machine" ? "Unknown machine" : "Record not found"}
      message="It was erased, or it has not reached this phone yet. A new one opens here after the next sync."
    >
      <Button label="OK" variant="secondary" onPress={onLeave} />
    </EmptyState>
  );
}
