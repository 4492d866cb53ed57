import { act, screen, waitFor } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { getUserPath } from '@/sync/storage/UserStorage';
import { buildCredential, buildDocument } from '@test/factories';
import { ATTESTATION, buildRequest } from '@test/onboarding';
import { buildMember, buildMembership, renderAdminApp } from '@test/organizations';
import { fillField, openTab, pickDate, pressControl, renderApp, restartApp } from '@test/renderApp';
import { buildProblem } from '@test/server/InMemoryServer';

const SUBMIT_ROUTE = 'POST /requests/{id}/submission';
const ANSWER_ROUTE = 'POST /requests/{id}/answer';

async function openForm() {
  const request = buildRequest();
  const submission = { id: request.id, memberId: request.memberId, state: 'assigned', form: ATTESTATION };
  const app = await renderApp({ records: { '/requests': [request], '/submissions': [submission] } });
  await openTab('Inbox');
  await pressControl(/Health attestation/);
  await pressControl('I am able to work.', 'checkbox');
  return app;
}

async function drawSignature() {
  await act(async () =>
    fireGestureHandler(getByGestureTestId('signature-pad'), [
      { x: 20, y: 80 },
      { x: 90, y: 30 },
      { x: 200, y: 90 },
    ]),
  );
  await screen.findByLabelText('Signature pad, signed');
}

async function chooseCredentialForUpload(shareConsent: boolean) {
  const membership = buildMembership({ shareConsent });
  const credential = buildCredential({ fileIds: [buildDocument().id] });
  const request = buildRequest({ kind: 'upload', title: 'Life support card', memberId: membership.id });
  const app = await renderApp({
    records: { '/memberships': [membership], '/credentials': [credential], '/requests': [request] },
  });
  await openTab('Inbox');
  await pressControl(/Life support card/);
  await pressControl(/ACLS/, 'radio');
  await pressControl('Share and send');
  return { ...app, credential };
}

it('leads the Inbox with the most urgent request', async () => {
  const requests = [
    buildRequest({ title: 'Form C' }),
    buildRequest({ title: 'Form B', dueOn: '2027-02-01' }),
    buildRequest({ title: 'Form A', dueOn: '2027-01-02' }),
  ];
  await renderApp({ records: { '/requests': requests } });

  await openTab('Inbox');

  expect((await screen.findAllByText(/^Form [ABC]$/)).map(({ props }) => props.children)).toEqual([
    'Form A',
    'Form B',
    'Form C',
  ]);
});

describe('form fill', () => {
  it('blocks a submission without the required signature', async () => {
    const { server } = await openForm();

    await pressControl('Sign and submit');

    expect(await screen.findByText('Sign the form to submit it.')).toBeOnTheScreen();
    expect(server.listRequestBodies(SUBMIT_ROUTE)).toEqual([]);
  });

  it('submits the prefilled answers with a drawn signature', async () => {
    const { server, services } = await openForm();
    services.viewCapture.capturePng.mockResolvedValue('cG5n');
    await drawSignature();

    await pressControl('Sign and submit');

    await screen.findByText('Form signed');
    expect(server.listRequestBodies(SUBMIT_ROUTE)).toEqual([
      { values: { name: 'Dana Whitfield', able: true }, signaturePng: 'cG5n' },
    ]);
  });

  it('submits a typed signature in place of a drawing', async () => {
    const { server } = await openForm();
    await pressControl('Type instead');
    await fillField('Typed signature', 'Dana Whitfield');

    await pressControl('Sign and submit');

    await screen.findByText('Form signed');
    expect(server.listRequestBodies(SUBMIT_ROUTE)).toEqual([
      { values: expect.anything(), typedSignature: 'Dana Whitfield' },
    ]);
  });

  it('keeps the answers and the signature after leaving the screen', async () => {
    await openForm();
    await fillField('Full name', 'Dana M. Whitfield');
    await drawSignature();

    await pressControl('Close');
    await pressControl(/Health attestation/);

    expect(await screen.findByLabelText('Full name')).toHaveDisplayValue('Dana M. Whitfield');
    expect(screen.getByLabelText('Signature pad, signed')).toBeOnTheScreen();
  });

  it('keeps the answers after a restart', async () => {
    const { services } = await openForm();
    await fillField('Full name', 'Dana M. Whitfield');

    await restartApp(services);
    await openTab('Inbox');
    await pressControl(/Health attestation/);

    expect(await screen.findByDisplayValue('Dana M. Whitfield')).toBeOnTheScreen();
  });

  it('deletes the draft of a submitted form from the device', async () => {
    const { server, services } = await openForm();
    const listDrafts = () => services.blobStore.listBlobs(getUserPath(server.user.id, 'drafts'));
    await drawSignature();
    await waitFor(async () => expect(await listDrafts()).toHaveLength(1));

    await pressControl('Sign and submit');

    await waitFor(async () => expect(await listDrafts()).toEqual([]));
  });

  it('clears the signature', async () => {
    await openForm();
    await drawSignature();

    await pressControl('Clear signature');

    expect(screen.getByLabelText('Signature pad, empty')).toBeOnTheScreen();
  });

  it('shows the server’s refusal of a blank signature', async () => {
    const { server } = await openForm();
    server.failOnce(
      SUBMIT_ROUTE,
      buildProblem(422, 'validation_failed', 'Refused.', { signature: 'The signature is blank.' }),
    );
    await drawSignature();

    await pressControl('Sign and submit');

    expect(await screen.findByText('The signature is blank.')).toBeOnTheScreen();
  });
});

describe('upload request', () => {
  it('shares the chosen credential once the member confirms', async () => {
    const { server, credential } = await chooseCredentialForUpload(true);

    await pressControl('Share');

    await screen.findByText('Document sent');
    expect(server.listRequestBodies(ANSWER_ROUTE)).toEqual([{ credentialId: credential.id, turnsOnConsent: false }]);
  });

  it('shares nothing when the member declines', async () => {
    const { server } = await chooseCredentialForUpload(true);

    await pressControl('Cancel');

    expect(server.listRequestBodies(ANSWER_ROUTE)).toEqual([]);
  });

  it('says that answering turns sharing on', async () => {
    await chooseCredentialForUpload(false);

    expect(await screen.findByText(/Sharing is off\. This turns it on/)).toBeOnTheScreen();
  });
});

describe('an admin', () => {
  it('sends a form to every member with a due date', async () => {
    const members = [buildMember(), buildMember({ name: 'Sam Becker' })];
    const { server, services } = await renderAdminApp({ '/members': members, '/form-templates': [ATTESTATION] });
    await openTab('More');
    await pressControl(/^Forms/);
    await pressControl(/Health attestation/);
    await pressControl('Assign');

    await pickDate(services, 'Due date (optional)', '2027-01-15');
    await pressControl('Select all');
    await pressControl('Send request');

    await screen.findByText('Sent to 2 people');
    expect(server.listRequestBodies('POST /organizations/{id}/requests')).toEqual([
      { templateId: ATTESTATION.id, memberIds: members.map(({ id }) => id), dueOn: '2027-01-15', note: '' },
    ]);
  });

  it('sees the credential that answered an upload request', async () => {
    const credential = { ...buildCredential(), reviewState: 'submitted', reviewerNote: '' };
    const request = buildRequest({ kind: 'upload', title: 'Life support card', state: 'completed' });
    await renderAdminApp({ '/requests': [request], '/sent-credentials': [credential] });
    await openTab('More');
    await pressControl(/^Requests/);
    await pressControl('1 Completed', 'checkbox');

    await pressControl(/Life support card/);

    expect(await screen.findByRole('button', { name: /ACLS/ })).toHaveTextContent(/Open to review/);
  });

  it('cancels an open request', async () => {
    const { server } = await renderAdminApp({ '/requests': [buildRequest()] });
    await openTab('More');
    await pressControl(/^Requests/);
    await pressControl(/Health attestation/);

    await pressControl('Cancel request');
    await pressControl('Cancel request');

    await screen.findByText('Request canceled');
    expect(server.listRecords('/requests')).toMatchObject([{ state: 'cancelled' }]);
  });
});
