import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import type {
  Facility,
  FacilityAssignment,
  FacilityAssignmentInput,
  Shift,
  ShiftHours,
  ShiftSeriesInput,
} from '@/api/schema.gen';
import { type CalendarDate, countDaysBetween, parseCalendarDate } from '@/utils/dates';
import { getLocalDate, getLocalTime } from '@/utils/localTime';
import { addCalendarDays, DAYS_PER_WEEK, listDates } from '@/utils/periods';

import { toFacilityId, NO_FACILITY_ID } from './weekRows';

const DEFAULT_WEEK_COUNT = 4;
const MONDAY_TO_FRIDAY = [1, 2, 3, 4, 5];

/** The shift form and the assignment form share their fields. In an assignment, `isRepeating` generates shifts. */
const fieldsSchema = z.object({
  facilityId: z.string().min(1, 'Choose a facility.'),
  memberId: z.string().min(1, 'Choose a person.'),
  date: z.string(),
  until: z.string(),
  label: z.string().trim(),
  kind: z.enum(['regular', 'call']),
  startTime: z.string(),
  endTime: z.string(),
  extraDayCount: z.number(),
  isRepeating: z.boolean(),
  weekdays: z.array(z.number()),
  assignsChecklist: z.boolean(),
  overrideReason: z.string().trim(),
});

export type ScheduleFormValues = z.infer<typeof fieldsSchema>;
export type ScheduleForm = UseFormReturn<ScheduleFormValues>;

const UNTIL_ISSUE = { path: ['until'], message: 'This is before the first day.' };
const weekdaysSchema = fieldsSchema.refine(({ isRepeating, weekdays }) => !isRepeating || weekdays.length > 0, {
  path: ['weekdays'],
  message: 'Choose at least one day.',
});

export const shiftSchema = weekdaysSchema.refine(
  ({ isRepeating, date, until }) => !isRepeating || until >= date,
  UNTIL_ISSUE,
);
export const assignmentSchema = weekdaysSchema.refine(({ date, until }) => until >= date, UNTIL_ISSUE);

/** Returns the only possible choice, or an empty field when there are several facilities. */
export function getDefaultFacilityId(facilities: Facility[]): string {
  return facilities.length > 1 ? '' : (facilities[0]?.id ?? NO_FACILITY_ID);
}

export function buildDefaultValues(date: CalendarDate, memberId = '', facilityId = ''): ScheduleFormValues {
  return {
    facilityId,
    memberId,
    date,
    until: addCalendarDays(date, DEFAULT_WEEK_COUNT * DAYS_PER_WEEK - 1),
    label: '',
    kind: 'regular',
    startTime: '07:00',
    endTime: '15:00',
    extraDayCount: 0,
    isRepeating: false,
    weekdays: MONDAY_TO_FRIDAY,
    assignsChecklist: true,
    overrideReason: '',
  };
}

export function convertShiftToValues(shift: Shift): ScheduleFormValues {
  const times = { startTime: getLocalTime(shift.startsAt), endTime: getLocalTime(shift.endsAt) };
  return {
    ...buildDefaultValues(shift.date, shift.memberId, shift.facilityId ?? NO_FACILITY_ID),
    ...times,
    label: shift.label,
    kind: shift.kind,
    extraDayCount: countDaysBetween(shift.date, getLocalDate(shift.endsAt)) - countMidnights(times),
    overrideReason: shift.overrideReason ?? '',
  };
}

export function convertAssignmentToValues(assignment: FacilityAssignment): ScheduleFormValues {
  const { startsOn, endsOn, memberId, facilityId, label, overrideReason = '' } = assignment;
  return {
    ...buildDefaultValues(startsOn, memberId, facilityId),
    until: endsOn,
    label,
    overrideReason,
    assignsChecklist: false,
  };
}

export function buildShiftSeriesInput(values: ScheduleFormValues): ShiftSeriesInput {
  const { memberId, date, label, overrideReason, weekdays, until } = values;
  return {
    shift: {
      memberId,
      facilityId: toFacilityId(values.facilityId),
      date,
      label,
      overrideReason,
      hours: getHours(values),
    },
    repeat: values.isRepeating ? { weekdays, until } : undefined,
  };
}

export function buildAssignmentInput(values: ScheduleFormValues): FacilityAssignmentInput {
  const { memberId, facilityId, label, overrideReason, assignsChecklist, weekdays } = values;
  const shifts = values.isRepeating ? { weekdays, hours: getHours(values) } : undefined;
  return {
    memberId,
    facilityId,
    label,
    overrideReason,
    assignsChecklist,
    shifts,
    startsOn: values.date,
    endsOn: values.until,
  };
}

/** Returns 1 when the end time falls on the day after the start, and otherwise 0. */
export function countMidnights({ startTime, endTime }: Pick<ShiftHours, 'startTime' | 'endTime'>): number {
  return endTime > startTime ? 0 : 1;
}

/** Returns the last date that the form's shifts touch. One that ends at midnight does not touch the next day. */
export function computeLastShiftDate(values: ScheduleFormValues): CalendarDate {
  const { date, until, weekdays, isRepeating, endTime, extraDayCount } = values;
  const finalWeek = listDates({ from: addCalendarDays(until, 1 - DAYS_PER_WEEK), to: until });
  const repetitions = finalWeek.filter(
    (day) => isRepeating && day >= date && weekdays.includes(parseCalendarDate(day).getDay()),
  );
  return addCalendarDays(
    repetitions.at(-1) ?? date,
    extraDayCount + (endTime === '00:00' ? 0 : countMidnights(values)),
  );
}

export function computeLastAssignmentDate(values: ScheduleFormValues): CalendarDate {
  const lastShiftDate = computeLastShiftDate(values);
  return values.isRepeating && lastShiftDate > values.until ? lastShiftDate : values.until;
}

function getHours({ kind, startTime, endTime, extraDayCount }: ScheduleFormValues): ShiftHours {
  return { kind, startTime, endTime, extraDayCount };
}
