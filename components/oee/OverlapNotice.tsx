import {
  canManageSite,
  findOverlappingShift,
  type OeeShift,
} from "@taktwell/domain";
import Copy from "lucide-react-native/icons/copy";

import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useRecordWriter } from "@/hooks/useRecordWriter";
import { useSite } from "@/hooks/useSite";
import { useListShiftsInWindowQuery } from "@/store/oeeApi";
import { useGetTreeQuery } from "@/store/recordsApi";
import type { RecordTree } from "@/types/records";
import { formatCount } from "@/utils/numbers";
import { formatTimeRange } from "@/utils/oee/formatOee";
import { listDescendants } from "@/utils/recordTree";

const DISCARD_MESSAGE = "The duplicate log is in the trash";

interface OverlapProps {
  tree: RecordTree<"shift_log">;
  shift: OeeShift;
}

function OverlapChoice({
  tree,
  shift,
  otherShift,
}: OverlapProps & { otherShift: OeeShift }) {
  const navigation = useAppNavigation();
  const { site, canEdit, getMemberName } = useSite();
  const { deleteRecord } = useRecordWriter();
  const { currentData: otherTree } = useGetTreeQuery(otherShift.id);
  if (!otherTree) return null;

  const canDelete = (target: RecordTree) =>
    listDescendants(target, "signature").length > 0
      ? canManageSite(site.role)
      : canEdit;
  const describeLog = (log: OeeShift, { root }: RecordTree) =>
    `${getMemberName(root.createdBy)}, ${formatTimeRange(log, site.timezone)}, ${formatCount(log.totalCount, "part")}, ${formatCount(log.stops.length, "stop")}`;

  async function keepOtherLog() {
    if (await deleteRecord(shift.id, DISCARD_MESSAGE))
      navigation.replace("Shift", { id: otherShift.id });
  }

  return (
    <Banner
      tone="warning"
      icon={Copy}
      title={
        canEdit ? "Two logs overlap. Which do you keep?" : "Two logs overlap"
      }
      message={[
        `This one: ${describeLog(shift, tree)}.`,
        `The other: ${describeLog(otherShift, otherTree)}.`,
        "Dashboards count the shared time once.",
      ].join("\n")}
    >
      {canDelete(otherTree) && (
        <Button
          label="Keep this one"
          variant="secondary"
          onPress={() => deleteRecord(otherShift.id, DISCARD_MESSAGE)}
        />
      )}
      {canDelete(tree) && (
        <Button
          label="Keep the other"
          variant="secondary"
          onPress={keepOtherLog}
        />
      )}
    </Banner>
  );
}

/** Asks which log to keep when two phones recorded the same time on one machine. */
export function OverlapNotice({ tree, shift }: OverlapProps) {
  const { machineId, start, end } = shift;
  const { currentData: shifts = [] } = useListShiftsInWindowQuery({
    machineId,
    start,
    end,
  });
  const otherShift = findOverlappingShift(
    shift,
    shifts.filter(({ id }) => id !== shift.id),
  );
  return otherShift ? (
    <OverlapChoice tree={tree} shift={shift} otherShift={otherShift} />
  ) : null;
}
