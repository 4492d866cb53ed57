import type { Shift, ShiftKind } from '@/api/schema.gen';
import { groupBy } from '@/utils/aggregates';
import { compareText } from '@/utils/text';

import { isAtRisk } from './shiftRules';

/** Stands for the absence of a facility in rows, filters and forms. */
export const NO_FACILITY_ID = 'none';

export interface ShiftFilter {
  facilityId?: string;
  kind?: ShiftKind;
  isAtRiskOnly?: boolean;
}

/** The shifts of one facility or one member. */
export interface WeekRow {
  id: string;
  name: string;
  shifts: Shift[];
}

/** Returns the id to send to the API, which is none for NO_FACILITY_ID and for an empty field. */
export function toFacilityId(selectedId: string | undefined): string | undefined {
  return selectedId === NO_FACILITY_ID || selectedId === '' ? undefined : selectedId;
}

export function filterShifts(shifts: Shift[], { facilityId, kind, isAtRiskOnly }: ShiftFilter): Shift[] {
  return shifts.filter(
    (shift) =>
      (!facilityId || getFacilityRowId(shift) === facilityId) &&
      (!kind || shift.kind === kind) &&
      (!isAtRiskOnly || isAtRisk(shift)),
  );
}

export function groupByFacility(shifts: Shift[]): WeekRow[] {
  return buildRows(shifts, getFacilityRowId, (shift) => shift.facilityName ?? 'No facility');
}

export function groupByMember(shifts: Shift[]): WeekRow[] {
  return buildRows(
    shifts,
    (shift) => shift.memberId,
    (shift) => shift.memberName,
  );
}

function getFacilityRowId(shift: Shift): string {
  return shift.facilityId ?? NO_FACILITY_ID;
}

function buildRows(shifts: Shift[], getId: (shift: Shift) => string, getName: (shift: Shift) => string): WeekRow[] {
  return groupBy(shifts, getId)
    .map(([id, group]) => ({ id, name: getName(group[0]), shifts: group }))
    .sort((first, second) => compareText(first.name, second.name));
}
