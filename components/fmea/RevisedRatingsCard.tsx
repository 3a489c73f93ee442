import { getRevisedRatings } from "@taktwell/domain";
import TrendingDown from "lucide-react-native/icons/trending-down";
import { useState } from "react";

import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { useRecordWriter } from "@/hooks/useRecordWriter";
import type { FmeaEntry } from "@/services/tools/fmea/listFmeaEntries";

import { RatingField } from "./RatingField";
import { RATING_SCALES } from "./ratingScales";
import { RevisedPill } from "./RiskPills";

interface RevisedRatingsCardProps {
  entry: FmeaEntry;
  isEditable: boolean;
}

export function RevisedRatingsCard({
  entry,
  isEditable,
}: RevisedRatingsCardProps) {
  const { updateRecord } = useRecordWriter();
  const [isRating, setIsRating] = useState(false);
  const { row } = entry;
  const ratings = getRevisedRatings(row.data);
  const hasRating = Object.values(ratings).some((rating) => rating !== null);

  if (!hasRating && !isRating) {
    return (
      isEditable && (
        <Button
          label="Rate again after actions"
          variant="secondary"
          icon={TrendingDown}
          onPress={() => setIsRating(true)}
        />
      )
    );
  }

  // An action seldom changes all three ratings, so the first one carries the others over.
  function saveRating(change: Partial<typeof row.data>) {
    return updateRecord(row, {
      ...(!hasRating && {
        revisedSeverity: row.data.severity,
        revisedOccurrence: row.data.occurrence,
        revisedDetection: row.data.detection,
      }),
      ...change,
    });
  }

  function clearRatings() {
    setIsRating(false);
    return updateRecord(row, {
      revisedSeverity: null,
      revisedOccurrence: null,
      revisedDetection: null,
    });
  }

  return (
    <Card title="After actions" accessory={<RevisedPill entry={entry} />}>
      <RatingField
        scale={RATING_SCALES.severity}
        label="Revised severity"
        value={ratings.severity}
        isEditable={isEditable}
        onChange={(revisedSeverity) => saveRating({ revisedSeverity })}
      />
      <RatingField
        scale={RATING_SCALES.occurrence}
        label="Revised occurrence"
        value={ratings.occurrence}
        isEditable={isEditable}
        onChange={(revisedOccurrence) => saveRating({ revisedOccurrence })}
      />
      <RatingField
        scale={RATING_SCALES.detection}
        label="Revised detection"
        value={ratings.detection}
        isEditable={isEditable}
        onChange={(revisedDetection) => saveRating({ revisedDetection })}
      />
      {isEditable && (
        <Button
          label="Clear revised ratings"
          variant="link"
          size="compact"
          onPress={clearRatings}
        />
      )}
    </Card>
  );
}
