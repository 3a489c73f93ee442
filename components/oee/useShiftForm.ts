import { yupResolver } from "@hookform/resolvers/yup";
import { findOverlappingShift, type ShiftStop } from "@taktwell/domain";
import { useForm } from "react-hook-form";

import { useSite } from "@/hooks/useSite";
import { useToast } from "@/hooks/useToast";
import { useLazyListShiftsInWindowQuery } from "@/store/oeeApi";
import { formatDatedTimeRange } from "@/utils/oee/formatOee";
import {
  createShiftSchema,
  type ShiftFields,
  toShiftValues,
} from "@/utils/oee/shiftSchemas";

interface ShiftFormOptions {
  machineId: string;
  /** The shift that is edited; omitted for a new one. */
  shiftId?: string;
  initialFields: ShiftFields;
  stops: ShiftStop[];
}

/** The form behind starting, logging and editing a shift. */
export function useShiftForm({
  machineId,
  shiftId,
  initialFields,
  stops,
}: ShiftFormOptions) {
  const { timezone } = useSite().site;
  const showToast = useToast();
  const [listShiftsInWindow] = useLazyListShiftsInWindowQuery();
  const form = useForm({
    resolver: yupResolver(createShiftSchema(stops)),
    defaultValues: toShiftValues(initialFields),
  });

  /** Resolves to false, and shows why, when another shift of the machine covers the time. */
  async function validateSchedule(fields: ShiftFields): Promise<boolean> {
    const { start, end } = fields;
    if (shiftId && start === initialFields.start && end === initialFields.end)
      return true;
    const { data: shifts } = await listShiftsInWindow({
      machineId,
      start,
      end,
    });
    if (!shifts) {
      showToast({ message: "Not saved. Try again.", isError: true });
      return false;
    }
    const otherShift = findOverlappingShift(
      fields,
      shifts.filter(({ id }) => id !== shiftId),
    );
    if (otherShift) {
      form.setError("start", {
        message: `This overlaps the shift of ${formatDatedTimeRange(otherShift, timezone)}.`,
      });
    }
    return !otherShift;
  }

  return { form, validateSchedule };
}
