import { randomUUID } from 'node:crypto';

import { screen } from '@testing-library/react-native';

import type { RequirementStatus } from '@/api/schema.gen';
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

function renderMemberApp(item: RequirementStatus, shareConsent = true) {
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
    rejections: [],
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

it('opens Add credential prefilled from a missing item in the wallet', async () => {
  await renderMemberApp(ITEM);

  await pressControl(/Asked for by Lakeside/);

  expect(await screen.findByLabelText('Title: PALS')).toBeVisible();
});

it('shows the reviewer’s note with the action that fixes the item', async () => {
  await renderMemberApp({
    ...ITEM,
    state: 'rejected',
    gap: undefined,
    credentialId: required.id,
    reviewerNote: 'Hard to read',
  });
  await openTab('More');

  await pressControl(/Requirements/);

  expect(await screen.findByText('Rejected: Hard to read')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Fix' })).toBeVisible();
});

it('preselects only the required credentials when consent is turned on', async () => {
  const { server } = await renderMemberApp(ITEM, false);
  await openTab('More');
  await pressControl(/Requirements/);
  await pressControl('Turn on');

  await pressControl('Share 1 credential');

  await screen.findByText('Sharing updated');
  expect(server.listRequestBodies('PATCH /memberships/{id}')).toEqual([
    { shareConsent: true, grantCredentialIds: [required.id], withdrawCredentialIds: [] },
  ]);
});
