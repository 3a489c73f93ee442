import type { ReactNode } from "react";
import { View } from "react-native";

import { Card } from "@/components/ui/Card";
import { ErrorState } from "@/components/ui/ErrorState";
import { ListRow } from "@/components/ui/ListRow";
import { Pill } from "@/components/ui/Pill";
import { TOOL_ICONS } from "@/config/toolIcons";
import { useOpenRecord } from "@/hooks/useAppNavigation";
import { describeFmeaUpdates } from "@/services/links/fmeaUpdates";
import { useListFmeaUpdatesQuery } from "@/store/proofApi";
import type { SiteRecord } from "@/types/records";

interface FmeaUpdatesCardProps {
  report: SiteRecord<"report_8d">;
  /** The ways to update it. */
  children: ReactNode;
}

/** D7: whether the root causes of D4 have reached an FMEA. */
export function FmeaUpdatesCard({ report, children }: FmeaUpdatesCardProps) {
  const openRecord = useOpenRecord();
  const { data: updates, isError, refetch } = useListFmeaUpdatesQuery(report);
  return (
    <Card
      title="FMEA"
      accessory={updates && <Pill {...describeFmeaUpdates(updates)} />}
    >
      {isError && <ErrorState onRetry={refetch} />}
      {updates?.map(
        ({ fmeaId, fmeaTitle, rowId, failureMode, description, isRated }) => (
          <View key={rowId} className="-mx-4 -my-1">
            <ListRow
              icon={TOOL_ICONS.fmea}
              tone={isRated ? "success" : "warning"}
              title={failureMode}
              subtitle={`${fmeaTitle}\n${description}`}
              onPress={() => openRecord({ type: "fmea", id: fmeaId }, rowId)}
            />
          </View>
        ),
      )}
      {children}
    </Card>
  );
}
