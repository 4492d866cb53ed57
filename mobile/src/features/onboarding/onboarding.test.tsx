import { randomUUID } from 'node:crypto';

import { screen } from '@testing-library/react-native';

import { NOW } from '@test/factories';
import { ATTESTATION, buildOnboarding, buildRequest } from '@test/onboarding';
import { buildMember, renderAdminApp } from '@test/organizations';
import { fillField, openTab, pressControl, renderApp } from '@test/renderApp';

const PLAN = { id: randomUUID(), name: 'New CRNA', templateIds: [ATTESTATION.id] };
const START_ROUTE = 'POST /organizations/{id}/onboardings';

async function openPipeline(records: Record<string, { id: string }[]>) {
  const app = await renderAdminApp(records);
  await openTab('More');
  await pressControl(/^Onboarding/);
  return app;
}

it('filters the pipeline by stage', async () => {
  await openPipeline({
    '/onboardings': [buildOnboarding(), buildOnboarding({ memberName: 'Sam Becker', stage: 'in_review' })],
  });

  await pressControl('1 In review', 'checkbox');

  expect(screen.getByText('Sam Becker')).toBeOnTheScreen();
  expect(screen.queryByText('Maya Okafor')).not.toBeOnTheScreen();
});

it('marks only those overdue who still have steps of their own', async () => {
  const dueOn = '2027-01-08';

  await openPipeline({
    '/onboardings': [
      buildOnboarding({ dueOn }),
      buildOnboarding({ dueOn, memberName: 'Sam Becker', stage: 'in_review' }),
    ],
  });

  expect(await screen.findByRole('button', { name: /Overdue/ })).toHaveTextContent(/Maya Okafor/);
});

it('creates a plan from a form', async () => {
  const { server } = await openPipeline({ '/form-templates': [ATTESTATION] });
  await pressControl('Create a plan');

  await fillField('Plan name', 'New student');
  await pressControl(/Health attestation/, 'checkbox');
  await pressControl('Save plan');

  await screen.findByText('Plan saved');
  expect(server.listRecords('/onboarding-plans')).toMatchObject([
    { name: 'New student', templateIds: [ATTESTATION.id] },
  ]);
});

it('adds a form that is built from the plan to that plan', async () => {
  await openPipeline({});
  await pressControl('Create a plan');

  await pressControl(/Emergency contact/);
  await pressControl('Save form');

  expect(await screen.findByRole('checkbox', { name: /Emergency contact/, checked: true })).toBeOnTheScreen();
});

it('addresses a reminder to those who are in progress', async () => {
  const member = buildMember();
  const { server } = await openPipeline({
    '/members': [member],
    '/onboardings': [buildOnboarding({ memberId: member.id }), buildOnboarding({ stage: 'in_review' })],
  });

  await pressControl('Send a reminder');
  await screen.findByText('People · 1 selected');
  await pressControl('Send announcement');

  await screen.findByText('Sent to 1 person');
  expect(server.listRequestBodies('POST /organizations/{id}/announcements')).toMatchObject([
    { memberIds: [member.id] },
  ]);
});

it('waives a canceled form once the admin confirms', async () => {
  const step = { id: randomUUID(), title: ATTESTATION.title, reason: 'form_cancelled' };
  const { server } = await openPipeline({
    '/onboardings': [buildOnboarding({ blockedStepCount: 1 })],
    '/blocked-steps': [step],
  });
  await pressControl(/1 on hold/);
  await pressControl(/Health attestation/);

  await pressControl('Waive this step');
  await pressControl('Waive');

  await screen.findByText('Step waived');
  expect(server.listRecords('/blocked-steps')).toEqual([]);
});

it('assigns a plan to a member', async () => {
  const member = buildMember();
  const { server } = await openPipeline({ '/onboarding-plans': [PLAN], '/members': [member] });

  await pressControl('Start onboarding');
  await pressControl(/Maya Okafor/, 'checkbox');
  await pressControl('Send plan');

  await screen.findByText('Sent to 1 person');
  expect(server.listRequestBodies(START_ROUTE)).toEqual([{ planId: PLAN.id, memberIds: [member.id] }]);
});

it('opens the member’s checklist from the Inbox', async () => {
  await renderApp({
    records: {
      '/onboardings': [buildOnboarding()],
      '/requests': [buildRequest({ state: 'completed', closedAt: NOW })],
    },
  });
  await openTab('Inbox');

  await pressControl(/2 of 5 done/);

  expect(await screen.findByRole('button', { name: /Health attestation/ })).toHaveTextContent(/Signed/);
});

it('counts the forms that are out on the dashboard', async () => {
  await renderAdminApp({ '/requests': [buildRequest(), buildRequest({ kind: 'upload' })] });

  expect(await screen.findByRole('button', { name: '1 Form out' })).toBeOnTheScreen();
});
