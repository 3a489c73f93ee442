import { RCA_MODES } from "@taktwell/domain";

import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { RCA_MODE_LABELS } from "@/config/tools/rcaLabels";

type RcaMode = (typeof RCA_MODES)[number];

const MODE_OPTIONS = RCA_MODES.map((value) => ({
  value,
  label: RCA_MODE_LABELS[value],
}));

export function RcaModeControl(props: {
  value: RcaMode;
  onChange(mode: RcaMode): void;
}) {
  return <SegmentedControl options={MODE_OPTIONS} {...props} />;
}
