import { buildShift } from '@test/schedules';

import { buildCandidateOptions } from './candidateOptions';

const INELIGIBLE = { id: 'jonas', name: 'Jonas Lindqvist', isEligible: false, gapTitles: ['PALS'] };
const ELIGIBLE = { id: 'maya', name: 'Maya Okafor', isEligible: true, gapTitles: [] };

it('lists eligible candidates first', () => {
  const actual = buildCandidateOptions([INELIGIBLE, ELIGIBLE], { hasFacility: true, sameDayShifts: [] });

  expect(actual.map(({ value }) => value)).toEqual(['maya', 'jonas']);
});

it('names only a candidate’s own shifts on that day', () => {
  const sameDayShifts = [buildShift({ memberId: ELIGIBLE.id })];

  const actual = buildCandidateOptions([ELIGIBLE, INELIGIBLE], { hasFacility: true, sameDayShifts });

  expect(actual.map(({ description }) => description)).toEqual([
    expect.stringMatching(/^Ready\nWorks 7:00\sAM to 3:00\sPM/),
    'Not ready: PALS',
  ]);
});
