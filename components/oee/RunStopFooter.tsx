import type { DowntimeReason } from "@taktwell/domain";
import Play from "lucide-react-native/icons/play";
import Square from "lucide-react-native/icons/square";
import { View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Footer } from "@/components/ui/Footer";
import { useDoubleTapGuard } from "@/hooks/useDoubleTapGuard";
import { buildUpdate, useRecordWriter } from "@/hooks/useRecordWriter";
import { useServices } from "@/hooks/useServices";
import { buildRunEdits, listOpenStops } from "@/services/tools/oee/shiftEdits";
import type { RecordTree } from "@/types/records";
import { getCurrentInstant } from "@/utils/dates";
import { playHapticTick } from "@/utils/playHapticTick";

import { ReasonPicker } from "./ReasonPicker";
import { useLockoutWarning } from "./useLockoutWarning";

/** The one large button of a live shift, and the reasons while a stop has none. */
export function RunStopFooter({ tree }: { tree: RecordTree<"shift_log"> }) {
  const { clock } = useServices();
  const { createRecord, writeEdits } = useRecordWriter();
  const confirmRun = useLockoutWarning(tree.root.parentId ?? "");
  const { isPressBlocked, blockPresses } = useDoubleTapGuard();
  const openStops = listOpenStops(tree);
  const isStopped = openStops.length > 0;
  const unnamedStops = openStops.filter(({ data }) => data.reason === null);

  async function toggleMachine() {
    blockPresses();
    await (isStopped ? runMachine() : stopMachine());
  }

  async function stopMachine() {
    playHapticTick();
    const start = getCurrentInstant(clock);
    await createRecord({
      type: "downtime",
      parentId: tree.root.id,
      data: { start, end: null, reason: null, note: "" },
    });
  }

  async function runMachine() {
    if (!(await confirmRun("Run anyway"))) return;
    playHapticTick();
    await writeEdits(buildRunEdits(tree, clock.getTimeMs()));
  }

  function saveReason(reason: DowntimeReason) {
    playHapticTick();
    void writeEdits(unnamedStops.map((stop) => buildUpdate(stop, { reason })));
  }

  return (
    <Footer>
      <View className="flex-1 gap-3">
        {unnamedStops.length > 0 && (
          <ReasonPicker
            label="Why did it stop?"
            value={null}
            onChange={saveReason}
          />
        )}
        <Button
          size="large"
          label={isStopped ? "Run" : "Stop"}
          icon={isStopped ? Play : Square}
          variant={isStopped ? "success" : "danger"}
          isPressBlocked={isPressBlocked}
          onPress={toggleMachine}
        />
      </View>
    </Footer>
  );
}
