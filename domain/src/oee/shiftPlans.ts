import {
  addMinutesToInstant,
  countMinutesBetween,
  getElapsedInterval,
  type OeeShift,
  type ShiftSchedule,
} from "./shifts";
import { sumIntervalMinutes } from "./timeIntervals";

const DEFAULT_SHIFT_MIN = 480;
const SCHEDULE_STEP_MIN = 30;

/** A shift that was ended by hand has an odd length, which is no pattern to repeat. */
function getShiftPattern(lastShift: ShiftSchedule | undefined) {
  const lengthMin = lastShift
    ? countMinutesBetween(lastShift.start, lastShift.end)
    : 0;
  return lastShift && lengthMin > 0 && lengthMin % SCHEDULE_STEP_MIN === 0
    ? { lengthMin, plannedMin: lastShift.plannedMin }
    : { lengthMin: DEFAULT_SHIFT_MIN, plannedMin: DEFAULT_SHIFT_MIN };
}

/** Proposes a shift that starts at `start` and repeats the length of `lastShift`. */
export function planShiftFrom(
  start: string,
  lastShift: ShiftSchedule | undefined,
): ShiftSchedule {
  const { lengthMin, plannedMin } = getShiftPattern(lastShift);
  return { start, end: addMinutesToInstant(start, lengthMin), plannedMin };
}

/** Proposes the shift that follows `lastShift`; without one, a shift that ends at `now`. */
export function planLoggedShift(
  now: string,
  lastShift: ShiftSchedule | undefined,
): ShiftSchedule {
  const start = lastShift?.end ?? addMinutesToInstant(now, -DEFAULT_SHIFT_MIN);
  return planShiftFrom(start, lastShift);
}

/** Returns the schedule of a live shift that is closed at `nowMs`, or at its end if that is earlier. */
export function planShiftClosure(
  shift: Pick<OeeShift, "start" | "end" | "plannedMin" | "isClosed">,
  nowMs: number,
): ShiftSchedule {
  const elapsedInterval = getElapsedInterval(shift, nowMs);
  // Rounded up to 0.1, so that downtime cannot exceed it.
  const elapsedMin = Math.ceil(sumIntervalMinutes([elapsedInterval]) * 10) / 10;
  return {
    start: shift.start,
    end: new Date(elapsedInterval.endMs).toISOString(),
    plannedMin: Math.min(shift.plannedMin, elapsedMin),
  };
}

/** Returns the rest of `shift` after `closedPart`, for the next product. */
export function planShiftRemainder(
  shift: ShiftSchedule,
  closedPart: ShiftSchedule,
): ShiftSchedule {
  const unusedMin = shift.plannedMin - closedPart.plannedMin;
  // With no planned time left, the breaks have passed and the rest is all planned.
  const plannedMin =
    unusedMin > 0 ? unusedMin : countMinutesBetween(closedPart.end, shift.end);
  return {
    start: closedPart.end,
    end: shift.end,
    plannedMin: Math.round(plannedMin * 10) / 10,
  };
}

/** A named product keeps its cycle; otherwise the machine's current cycle applies. */
export function planProduct(
  machine: { idealCycleSec: number },
  lastShift: Pick<OeeShift, "product" | "idealCycleSec"> | undefined,
): Pick<OeeShift, "product" | "idealCycleSec"> {
  return lastShift?.product
    ? { product: lastShift.product, idealCycleSec: lastShift.idealCycleSec }
    : { product: "", idealCycleSec: machine.idealCycleSec };
}
