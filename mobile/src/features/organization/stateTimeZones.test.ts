import { STATE_NAMES } from '@/config/states';

import { findMainTimeZone } from './stateTimeZones';

it('has a time zone for every state and territory', () => {
  expect(Object.keys(STATE_NAMES).filter((stateCode) => !findMainTimeZone(stateCode))).toEqual([]);
});
