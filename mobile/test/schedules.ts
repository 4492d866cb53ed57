import { randomUUID } from 'node:crypto';

import type { FacilityAssignment, Shift, TimePunch, TimesheetSummary } from '@/api/schema.gen';

import { NOW } from './factories';
import { ORGANIZATION } from './organizations';

/** Returns an instant on the tests' current date, at a facility in Chicago. */
export function buildLocalInstant(time: string) {
  return `2027-01-09T${time}:00-06:00`;
}

export function buildShift(overrides: Partial<Shift> = {}): Shift {
  return {
    id: randomUUID(),
    orgId: ORGANIZATION.id,
    organizationName: ORGANIZATION.name,
    facilityName: 'Mercy Regional',
    memberId: randomUUID(),
    memberName: 'Maya Okafor',
    kind: 'regular',
    label: '',
    date: '2027-01-09',
    startsAt: buildLocalInstant('07:00'),
    endsAt: buildLocalInstant('15:00'),
    clockInOpensAt: buildLocalInstant('06:30'),
    timeZone: 'America/Chicago',
    zoneAbbreviation: 'CST',
    minuteCount: 480,
    state: 'scheduled',
    attendance: 'upcoming',
    lateMinuteCount: 0,
    isInSeries: false,
    riskReasons: [],
    ...overrides,
  };
}

export function buildPunch(overrides: Partial<TimePunch> = {}): TimePunch {
  return {
    id: randomUUID(),
    shiftId: randomUUID(),
    date: '2027-01-09',
    kind: 'regular',
    locationName: 'Mercy Regional',
    inAt: buildLocalInstant('06:52'),
    outAt: buildLocalInstant('15:04'),
    zoneAbbreviation: 'CST',
    minuteCount: 492,
    approved: false,
    isOverlong: false,
    isWithinShift: true,
    hasPendingRequest: false,
    needsReview: false,
    updatedAt: NOW,
    ...overrides,
  };
}

export function buildTimesheet(overrides: Partial<TimesheetSummary> = {}): TimesheetSummary {
  return {
    id: randomUUID(),
    name: 'Maya Okafor',
    regularMinuteCount: 492,
    callMinuteCount: 0,
    approvedCount: 0,
    approvableCount: 1,
    openCount: 0,
    reviewCount: 0,
    canReview: true,
    updatedAt: NOW,
    ...overrides,
  };
}

export function buildAssignment(overrides: Partial<FacilityAssignment> = {}): FacilityAssignment {
  return {
    id: randomUUID(),
    organizationName: ORGANIZATION.name,
    memberId: randomUUID(),
    memberName: 'Maya Okafor',
    facilityId: randomUUID(),
    facilityName: 'Mercy Regional',
    label: '',
    startsOn: '2027-01-04',
    endsOn: '2027-01-29',
    isRotation: false,
    riskReasons: [],
    ...overrides,
  };
}
