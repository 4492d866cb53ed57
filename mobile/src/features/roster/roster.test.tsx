import { randomUUID } from 'node:crypto';

import { screen } from '@testing-library/react-native';

import type { SharedCredential } from '@/api/schema.gen';
import { buildFacility, renderAdminApp, renderMemberDetail } from '@test/organizations';
import { pressControl } from '@test/renderApp';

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

it('offers a facility’s checklist from its gaps', async () => {
  const set = { id: randomUUID(), name: 'Life support', items: [] };
  const facility = buildFacility({ requirementSetId: set.id });
  const facilities = [{ facilityId: facility.id, facilityName: facility.name, isEligible: false, gapTitles: ['PALS'] }];
  await renderMemberDetail({ facilities }, { '/facilities': [facility], '/requirement-sets': [set] });

  await pressControl(/1 gap/);

  expect(await screen.findByLabelText('Checklist: Mercy Regional')).toBeVisible();
});
