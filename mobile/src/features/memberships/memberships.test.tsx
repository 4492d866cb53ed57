import { randomUUID } from 'node:crypto';

import { screen } from '@testing-library/react-native';

import type { OwnRequirements, RequirementStatus } from '@/api/schema.gen';
import { buildCredential } from '@test/factories';
import { buildMembership } from '@test/organizations';
import { openTab, pressControl, renderApp } from '@test/renderApp';

const required = buildCredential();
const ITEM: RequirementStatus = {
  itemId: randomUUID(),
  itemIndex: 0,
  category: 'certification',
  title: 'PALS',
  state: 'missing',
  gap: 'absent',
  isMet: false,
  isWaived: false,
  isHandPicked: false,
};

function renderMemberApp(
  item: RequirementStatus,
  { shareConsent = true, rejections = [] }: Partial<OwnRequirements> = {},
) {
  const membership = buildMembership({ shareConsent });
  const { id } = membership;
  const checklist = {
    id,
    memberId: id,
    source: { id, name: 'Mercy Regional', setName: 'CRNA requirements' },
    items: [item],
  };
  const requirements = {
    id,
    memberId: id,
    organizationName: 'Lakeside',
    shareConsent,
    checklists: [checklist],
    rejections,
    sources: [],
    requiredCredentialIds: [required.id],
  };
  return renderApp({
    records: {
      '/memberships': [membership],
      '/requirements': [requirements],
      '/credentials': [required, buildCredential({ title: 'NRP' })],
    },
  });
}

async function openRequirements(item: RequirementStatus, overrides: Partial<OwnRequirements> = {}) {
  const app = await renderMemberApp(item, overrides);
  await openTab('More');
  await pressControl(/Requirements/);
  return app;
}

it('opens Add credential prefilled from a missing item in the wallet', async () => {
  await renderMemberApp(ITEM);

  await pressControl(/Asked for by Lakeside/);

  expect(await screen.findByLabelText('Title: PALS')).toBeVisible();
});

it('shows the reviewer’s note with the action that fixes the item', async () => {
  await openRequirements({
    ...ITEM,
    state: 'rejected',
    gap: undefined,
    credentialId: required.id,
    reviewerNote: 'Hard to read',
  });

  expect(await screen.findByText('Rejected: Hard to read')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Fix' })).toBeVisible();
});

it('preselects only the required credentials when consent is turned on', async () => {
  const { server } = await openRequirements(ITEM, { shareConsent: false });
  await pressControl('Turn on');

  await pressControl('Share 1 credential');

  await screen.findByText('Sharing updated');
  expect(server.listRequestBodies('PATCH /memberships/{id}')).toEqual([
    { shareConsent: true, grantCredentialIds: [required.id], withdrawCredentialIds: [] },
  ]);
});

it('shows the note on a rejected credential whose item is expired', async () => {
  const item = { ...ITEM, credentialId: required.id, expiresOn: '2027-01-01' };
  const rejection = { ...item, state: 'rejected', gap: undefined, reviewerNote: 'Wrong year' } as const;

  await openRequirements({ ...item, state: 'expired', gap: 'expired' }, { rejections: [rejection] });

  expect(await screen.findByText('Rejected: Wrong year')).toBeVisible();
});

describe('picking a credential by hand', () => {
  const SELECTION_ROUTE = 'PUT /memberships/{id}/selections/{itemId}';

  it('sends the chosen credential', async () => {
    const { server } = await openRequirements(ITEM);
    await pressControl(/PALS/);

    await pressControl(/ACLS/, 'radio');

    await screen.findByText('Credential chosen');
    expect(server.listRequestBodies(SELECTION_ROUTE)).toEqual([{ credentialId: required.id }]);
  });

  it('restores automatic matching', async () => {
    const { server } = await openRequirements({
      ...ITEM,
      state: 'submitted',
      gap: undefined,
      isHandPicked: true,
      credentialId: required.id,
      credentialTitle: 'ACLS',
    });
    await pressControl(/Using ACLS/);

    await pressControl(/Match automatically/, 'radio');

    await screen.findByText('Matching automatically');
    expect(server.listRequestBodies(SELECTION_ROUTE)).toEqual([{}]);
  });

  it('omits credentials that lack the item’s state', async () => {
    await openRequirements({ ...ITEM, category: 'license', title: 'APRN license', requiredState: 'OH' });

    await pressControl(/APRN license/);

    await screen.findByRole('radio', { name: /Match automatically/ });
    expect(screen.queryByRole('radio', { name: /ACLS/ })).toBeNull();
  });
});
