import { compareValueStreams } from "@taktwell/domain";
import Copy from "lucide-react-native/icons/copy";
import Workflow from "lucide-react-native/icons/workflow";

import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { useOpenRecord } from "@/hooks/useAppNavigation";
import { useCreateRoot } from "@/hooks/useCreateRoot";
import { useRecords } from "@/hooks/useRecords";
import { useSingleFlight } from "@/hooks/useSingleFlight";
import { useSite } from "@/hooks/useSite";
import { describeLeadTimeChange } from "@/services/tools/vsm/vsmText";
import type { SiteRecord } from "@/types/records";
import { joinDetails } from "@/utils/text";

const MAX_FUTURE_STATE_COUNT = 20;

interface RelatedMapsProps {
  map: SiteRecord<"vsm">;
  currentState: SiteRecord<"vsm"> | undefined;
}

/** Links a map to the one it was copied from and to its own future states. */
export function RelatedMaps({ map, currentState }: RelatedMapsProps) {
  const { site, canEdit } = useSite();
  const openRecord = useOpenRecord();
  const createRoot = useCreateRoot();
  const futureStates = useRecords({
    type: "vsm",
    dataEquals: { currentStateId: map.id },
    order: "descending",
    limit: MAX_FUTURE_STATE_COUNT,
  });

  const copyAsFutureState = useSingleFlight(async () => {
    const data = {
      ...map.data,
      name: `${map.data.name} (future)`,
      currentStateId: map.id,
      ownerId: site.memberId,
    };
    await createRoot({ type: "vsm", data });
  });

  return (
    <RowGroup>
      {currentState && (
        <ListRow
          icon={Workflow}
          title={currentState.data.name}
          subtitle="Current state"
          onPress={() => openRecord(currentState)}
        />
      )}
      {futureStates?.map((futureState) => (
        <ListRow
          key={futureState.id}
          icon={Workflow}
          tone="violet"
          title={futureState.data.name}
          subtitle={joinDetails(
            "Future state",
            describeLeadTimeChange(
              compareValueStreams(map.data, futureState.data),
            )?.text,
          )}
          onPress={() => openRecord(futureState)}
        />
      ))}
      {canEdit && !currentState && (
        <ListRow
          icon={Copy}
          tone="neutral"
          title="Copy as a future state"
          subtitle="Try changes and compare the two"
          onPress={copyAsFutureState}
        />
      )}
    </RowGroup>
  );
}
