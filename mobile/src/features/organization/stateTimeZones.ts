const STATES_BY_TIME_ZONE = {
  'America/New_York': 'CT DC DE FL GA IN KY MA MD ME MI NC NH NJ NY OH PA RI SC VA VT WV',
  'America/Chicago': 'AL AR IA IL KS LA MN MO MS ND NE OK SD TN TX WI',
  'America/Denver': 'CO ID MT NM UT WY',
  'America/Phoenix': 'AZ',
  'America/Los_Angeles': 'CA NV OR WA',
  'America/Anchorage': 'AK',
  'America/Puerto_Rico': 'PR VI',
  'Pacific/Honolulu': 'HI',
  'Pacific/Guam': 'GU MP',
  'Pacific/Pago_Pago': 'AS',
};

/** Returns the zone in which most of a state's people live. */
export function findMainTimeZone(stateCode: string): string | undefined {
  return Object.entries(STATES_BY_TIME_ZONE).find(([, stateCodes]) => stateCodes.split(' ').includes(stateCode))?.[0];
}
