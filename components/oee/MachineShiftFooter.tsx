import type { OeeShift } from "@taktwell/domain";
import Play from "lucide-react-native/icons/play";
import Timer from "lucide-react-native/icons/timer";
import { useState } from "react";

import { Button } from "@/components/ui/Button";
import { Footer } from "@/components/ui/Footer";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import type { SiteRecord } from "@/types/records";

import { StartShiftSheet } from "./StartShiftSheet";
import { useLockoutWarning } from "./useLockoutWarning";

interface MachineShiftFooterProps {
  machine: SiteRecord<"machine">;
  liveShift: OeeShift | undefined;
  lastShift: OeeShift | undefined;
}

/** Offers Start shift only while the machine has no live shift. */
export function MachineShiftFooter({
  machine,
  liveShift,
  lastShift,
}: MachineShiftFooterProps) {
  const navigation = useAppNavigation();
  const confirmRun = useLockoutWarning(machine.id);
  const [isStarting, setIsStarting] = useState(false);

  async function openStartSheet() {
    setIsStarting(await confirmRun("Start anyway"));
  }

  return (
    <Footer>
      <Button
        label="Log a shift"
        variant="secondary"
        onPress={() =>
          navigation.navigate("LogShift", { machineId: machine.id })
        }
        className="shrink"
      />
      {liveShift ? (
        <Button
          label="Live shift"
          icon={Timer}
          onPress={() => navigation.navigate("Shift", { id: liveShift.id })}
          className="flex-1"
        />
      ) : (
        <Button
          label="Start shift"
          icon={Play}
          onPress={openStartSheet}
          className="flex-1"
        />
      )}
      {isStarting && (
        <StartShiftSheet
          machine={machine}
          lastShift={lastShift}
          onClose={() => setIsStarting(false)}
        />
      )}
    </Footer>
  );
}
