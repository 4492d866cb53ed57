import { randomUUID } from 'node:crypto';

import { createAccount, getDateFromToday } from './api';
import { createOrganization, type Member, type Organization } from './organizations';

const MS_PER_MINUTE = 60_000;

/** Returns the date and HH:MM in Chicago, `minuteCount` minutes from now. */
function getLocalTimeFromNow(minuteCount: number) {
  const instant = new Date(Date.now() + minuteCount * MS_PER_MINUTE);
  const [date, time] = instant.toLocaleString('sv-SE', { timeZone: 'America/Chicago' }).split(' ');
  return { date, time: time.slice(0, 5) };
}

/** Creates an eight-hour shift that starts `minuteCount` minutes from now, and resolves to its id. */
export async function createShift(organization: Organization, member: Member, minuteCount: number, fields = {}) {
  const { date, time } = getLocalTimeFromNow(minuteCount);
  const hours = { kind: 'regular', startTime: time, endTime: getLocalTimeFromNow(minuteCount + 480).time };
  const { ids } = await organization.sendRequest('POST', '/shifts', {
    shift: { memberId: member.id, date, hours, ...fields },
  });
  return ids[0];
}

/** Creates a four-week assignment that starts today. `fields` must include `facilityId`. */
export function createAssignment(organization: Organization, member: Member, fields: object) {
  return organization.sendRequest('PUT', `/assignments/${randomUUID()}`, {
    memberId: member.id,
    startsOn: getDateFromToday(0),
    endsOn: getDateFromToday(27),
    ...fields,
  });
}

/** Creates a member and a facility that they are not eligible for, with long names. `fields` schedule them there. */
export async function createIneligiblePlacement() {
  const organization = await createOrganization({ type: 'agency' });
  const member = await organization.addMember(
    await createAccount({ name: 'Maria-Guadalupe Featherstonehaugh-Okonkwo' }),
  );
  const facility = await organization.createFacilityRequiring(['PALS', 'Neonatal resuscitation'], {
    name: 'Saint Catherine of Siena Children’s Medical Center',
  });
  const fields = {
    facilityId: facility.id,
    label: 'Pediatric cardiac catheterization and electrophysiology lab',
    overrideReason: 'Both classes are booked, and the medical staff office granted temporary privileges',
  };
  return { organization, member, fields };
}
