import { useState } from "react";

import { Button } from "@/components/ui/Button";
import { TOOL_ICONS } from "@/config/toolIcons";
import type { RootCause } from "@/services/tools/rca/getRootCause";

import { FmeaUpdateSheet } from "./FmeaUpdateSheet";

export function FmeaUpdateButton({
  rootCause,
  label = "Update FMEA",
}: {
  rootCause: RootCause;
  label?: string;
}) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        label={label}
        icon={TOOL_ICONS.fmea}
        variant="secondary"
        size="compact"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <FmeaUpdateSheet
          rootCause={rootCause}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
