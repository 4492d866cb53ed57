import type { Member, Organization } from './organizations';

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
