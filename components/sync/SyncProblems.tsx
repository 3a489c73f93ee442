import { UploadFailure } from "@/components/records/attachments/UploadFailure";
import { ConflictCard } from "@/components/records/conflicts/ConflictCard";
import { SectionLabel } from "@/components/ui/SectionLabel";
import { useSite } from "@/hooks/useSite";
import { useSyncState } from "@/hooks/useSyncState";
import type { SyncOverview } from "@/services/sync/syncOverview";
import { useListOpenConflictsQuery } from "@/store/syncApi";
import { formatNumber } from "@/utils/numbers";

import { getRecordLabel } from "./getRecordLabel";
import { MissingSiteCard } from "./MissingSiteCard";
import { RejectedWriteCard } from "./RejectedWriteCard";
import { RejectionButtons } from "./RejectionButtons";

const MAX_CONFLICT_COUNT = 20;

interface SyncProblemsProps {
  overview: SyncOverview;
  rejectedCount: number;
}

/** What needs the member's decision: a missing site, rejected writes, failed uploads and conflicts. */
export function SyncProblems({ overview, rejectedCount }: SyncProblemsProps) {
  const { site, canEdit } = useSite();
  const { status } = useSyncState();
  const { rejectedWrites, failedUploads } = overview;
  const { currentData: conflicts = [] } = useListOpenConflictsQuery(site.id);
  const ownConflicts = conflicts
    .filter(({ conflict: { data } }) =>
      [data.replacedMemberId, data.winningMemberId].includes(site.memberId),
    )
    .slice(0, MAX_CONFLICT_COUNT);

  return (
    <>
      {status?.connection === "site_missing" && <MissingSiteCard />}

      {rejectedWrites.length > 0 && (
        <SectionLabel>{`Not saved · ${formatNumber(rejectedCount)}`}</SectionLabel>
      )}
      {rejectedWrites.length > 1 && (
        <RejectionButtons selection={{ siteId: site.id }} canResend={canEdit} />
      )}
      {rejectedWrites.map((write) => (
        <RejectedWriteCard key={write.rejectionId} write={write} />
      ))}

      {failedUploads.length > 0 && <SectionLabel>Not uploaded</SectionLabel>}
      {failedUploads.map((upload) => (
        <UploadFailure
          key={upload.attachment.id}
          title={getRecordLabel(upload.attachment, upload.root)}
          upload={upload}
        />
      ))}

      {ownConflicts.length > 0 && (
        <SectionLabel>Changed by two people</SectionLabel>
      )}
      {ownConflicts.map((openConflict) => (
        <ConflictCard
          key={openConflict.conflict.id}
          openConflict={openConflict}
          isOnRecord={false}
        />
      ))}
    </>
  );
}
