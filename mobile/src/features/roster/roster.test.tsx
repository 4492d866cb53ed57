import { randomUUID } from 'node:crypto';

import { screen } from '@testing-library/react-native';

import type { RosterEntry, SharedCredential } from '@/api/schema.gen';
import { buildMember, renderAdminApp } from '@test/organizations';
import { pressControl } from '@test/renderApp';

import { parseEmailList } from './rosterRules';

function buildSubmission(title: string): SharedCredential {
  return {
    id: randomUUID(),
    memberId: randomUUID(),
    memberName: 'Maya Okafor',
    versionNumber: 1,
    category: 'certification',
    title,
    status: 'valid',
    documents: [],
    reviewState: 'submitted',
    reviewToken: title,
    selectedForTitles: [],
  };
}

function buildRosterEntry(): RosterEntry {
  const member = buildMember();
  return { id: member.id, member, summary: { state: 'compliant', metCount: 1, requiredCount: 1 } };
}

it('shows setup steps in place of charts for a new organization', async () => {
  await renderAdminApp();

  expect(await screen.findByText('Invite your people')).toBeVisible();
  expect(screen.queryByText('compliant')).toBeNull();
});

it('switches from the organization to the wallet', async () => {
  await renderAdminApp();
  await pressControl(/^Switch workspace/);

  await pressControl(/My wallet/, 'radio');

  expect(await screen.findByText('Your wallet is empty')).toBeVisible();
});

it('opens the roster filtered by the count that was pressed', async () => {
  const { services } = await renderAdminApp({ '/roster': [buildRosterEntry()] });

  await pressControl('1 Compliant');

  await screen.findByText('Maya Okafor');
  expect(services.fetch).toHaveBeenCalledWith(expect.stringContaining('complianceState=compliant'), expect.anything());
});

it('shows the next credential after an approval', async () => {
  const { server } = await renderAdminApp({ '/reviews': [buildSubmission('ACLS'), buildSubmission('PALS')] });
  await pressControl('2 To review');

  await pressControl('Approve and next');

  expect(await screen.findByRole('heading', { name: 'PALS' })).toBeVisible();
  expect(server.listRecords('/reviews')).toMatchObject([{ title: 'PALS' }]);
});

it('refuses a rejection without a reason', async () => {
  await renderAdminApp({ '/reviews': [buildSubmission('ACLS')] });
  await pressControl('1 To review');
  await pressControl('Reject');

  await pressControl('Reject');

  expect(await screen.findByText('Give a reason.')).toBeVisible();
});

it('keeps item ids when a requirement set is reordered', async () => {
  const items = ['ACLS', 'PALS'].map((titleMatch) => ({
    id: randomUUID(),
    category: 'certification',
    titleMatch,
    mustBeUnexpiredOnDays: 0,
  }));
  const set = { id: randomUUID(), name: 'Life support', items };
  const { server } = await renderAdminApp({ '/requirement-sets': [set] });
  await pressControl(/Say what you require/);
  await pressControl(/2 items/);

  await pressControl('Move PALS up');
  await pressControl('Save set');

  await screen.findByText('Requirement set saved');
  expect(server.listRecords('/requirement-sets')).toMatchObject([{ items: [items[1], items[0]] }]);
});

it('finds each address once in pasted text', () => {
  expect(parseEmailList('"Doe, Jo" <Jo@example.com>; kim@example.com\r\nKim Tran\tkim@example.com\n\n')).toEqual({
    emails: ['jo@example.com', 'kim@example.com'],
    invalidEntries: [],
  });
});

it('reports pasted entries that are not addresses', () => {
  expect(parseEmailList('jo@example, kim.example.com\nLee Park').invalidEntries).toEqual([
    'jo@example',
    'kim.example.com',
    'Lee Park',
  ]);
});
