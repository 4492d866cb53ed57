import { screen } from '@testing-library/react-native';

import type { Career, Credential } from '@/api/schema.gen';
import { buildCredential, buildUser } from '@test/factories';
import { buildPosition, buildRecord, renderTile, TODAY } from '@test/professionalRecord';
import { fillField, pressControl } from '@test/renderApp';

import { buildResumeContent } from './resumeContent';
import { buildResumeHtml } from './resumeHtml';
import { buildTimeline, findGaps, formatPeriod } from './timeline';

function renderResume(career: Partial<Career>, credentials: Credential[] = []) {
  return buildResumeHtml(
    buildResumeContent({
      person: buildUser(),
      career: { workHistory: [], education: [], ...career },
      credentials,
      today: TODAY,
    }),
    TODAY,
  );
}

it('accepts 30 days between positions', () => {
  expect(findGaps([{ start: '2020-01-01', end: '2023-05-31' }, { start: '2023-07-01' }], TODAY)).toEqual([]);
});

it('points out 31 days between positions', () => {
  expect(findGaps([{ start: '2023-07-02' }, { start: '2020-01-01', end: '2023-05-31' }], TODAY)).toEqual([
    { start: '2023-06-01', end: '2023-07-01', dayCount: 31 },
  ]);
});

it('finds no gap between contracts that a longer position overlaps', () => {
  const periods = [
    { start: '2020-01-01' },
    { start: '2021-01-01', end: '2021-02-01' },
    { start: '2022-01-01', end: '2022-02-01' },
  ];

  expect(findGaps(periods, TODAY)).toEqual([]);
});

it('points out the time since the last position ended', () => {
  expect(findGaps([{ start: '2020-01-01', end: '2026-11-30' }], TODAY)).toEqual([
    { start: '2026-12-01', dayCount: 40 },
  ]);
});

it('ends an ongoing break at the next position, so that a later gap shows', () => {
  const workHistory = [
    buildPosition({ start: '2020-01-01', isBreak: true }),
    buildPosition({ start: '2020-06-01', end: '2025-12-31' }),
  ];

  expect(buildTimeline({ workHistory, education: [] }, TODAY)).toMatchObject([
    { kind: 'gap', start: '2026-01-01' },
    { kind: 'position' },
    { kind: 'break', end: '2020-05-31' },
  ]);
});

it.each([
  [{ start: TODAY }, 'Jan 2027 to present'],
  [{ start: '2027-09-01' }, 'Starts Sep 2027'],
  [{ start: '2026-03-02', end: '2026-03-20' }, 'Mar 2026'],
])('writes the period %j as %s', (period, expected) => {
  expect(formatPeriod(period, TODAY)).toBe(expected);
});

it('replaces a gap with its explanation', async () => {
  await renderTile('Career', {
    '/work-history': [buildPosition(), buildPosition({ start: '2020-01-01', end: '2023-05-31' })],
  });
  await pressControl('92-day gap');
  await fillField('Reason', 'Relocation');

  await pressControl('Save');

  expect(await screen.findByText('Relocation')).toBeVisible();
  expect(screen.queryByText('92-day gap')).toBeNull();
});

it('lists only current credentials on the resume', () => {
  const html = renderResume({}, [
    buildCredential(),
    buildCredential({ title: 'PALS', status: 'expired' }),
    buildCredential({ title: 'NRP', archived: true }),
  ]);

  expect(html.match(/ACLS|PALS|NRP/g)).toEqual(['ACLS']);
});

it('keeps a DEA number off the resume', () => {
  expect(renderResume({}, [buildCredential({ category: 'dea', number: 'AB1234563' })])).not.toContain('AB1234563');
});

it('prints typed markup as text', () => {
  const text = '<script>';
  const resume = buildRecord({ headline: text, summary: text, phone: text, location: text, skills: text });

  const html = renderResume({ resume, workHistory: [buildPosition({ title: text, employer: text, notes: text })] }, [
    buildCredential({ title: text }),
  ]);

  expect(html.match(/&lt;script&gt;/g)).toHaveLength(9);
});

it('saves the resume to Documents', async () => {
  const { server } = await renderTile('Career', { '/work-history': [buildPosition()] });
  await pressControl('Your resume');

  await pressControl('Save to Documents');

  await screen.findByText('Saved to Documents');
  expect(server.listRecords('/files')).toMatchObject([{ name: 'Dana Whitfield resume.pdf' }]);
});
