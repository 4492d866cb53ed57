import { z } from 'zod';

import type { CorrectionInput, Shift, Timecard, TimePunch } from '@/api/schema.gen';
import type { CalendarDate } from '@/utils/dates';
import { getLocalDate, getLocalTime, type TimeOfDay } from '@/utils/localTime';

/** The route parameters of a correction form. */
export interface CorrectionDraft extends Pick<Timecard, 'repeatedHourStartsAt'> {
  shiftId: string;
  timeZone: string;
  isPunchOpen: boolean;
  initialValues: CorrectionInput;
}

export const correctionSchema = z.object({
  punchId: z.string().optional(),
  inDate: z.string(),
  inTime: z.string(),
  outDate: z.string(),
  outTime: z.string(),
  isInAfterClockChange: z.boolean().optional(),
  isOutAfterClockChange: z.boolean().optional(),
  reason: z.string().trim().min(1, 'Say why the times need to change.'),
});

/** Starts from the punch's times, and from the shift's where it has none. */
export function buildCorrectionDraft(
  shift: Shift,
  { repeatedHourStartsAt }: Timecard,
  punch?: TimePunch,
): CorrectionDraft {
  const inAt = punch?.inAt ?? shift.startsAt;
  const outAt = punch?.outAt ?? shift.endsAt;
  const isAfterClockChange = (instant: string): boolean | undefined =>
    repeatedHourStartsAt === undefined ? undefined : Date.parse(instant) >= Date.parse(repeatedHourStartsAt);
  return {
    shiftId: shift.id,
    timeZone: shift.timeZone,
    isPunchOpen: punch !== undefined && punch.outAt === undefined,
    repeatedHourStartsAt,
    initialValues: {
      punchId: punch?.id,
      inDate: getLocalDate(inAt),
      inTime: getLocalTime(inAt),
      outDate: getLocalDate(outAt),
      outTime: getLocalTime(outAt),
      isInAfterClockChange: isAfterClockChange(inAt),
      isOutAfterClockChange: isAfterClockChange(outAt),
      reason: '',
    },
  };
}

/** Reports whether the local time occurs twice because the clocks go back. */
export function isRepeatedTime(date: CalendarDate, time: TimeOfDay, repeatedHourStartsAt: string | undefined): boolean {
  return repeatedHourStartsAt?.startsWith(`${date}T${time.slice(0, 2)}`) ?? false;
}
