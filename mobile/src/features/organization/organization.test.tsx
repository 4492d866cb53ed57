import { randomUUID } from 'node:crypto';

import { screen, waitFor } from '@testing-library/react-native';

import type { ClosureSummary } from '@/api/schema.gen';
import { buildFileResponse } from '@test/factories';
import { buildMember, buildMembership, ORGANIZATION, renderAdminApp } from '@test/organizations';
import { fillField, openTab, pressControl, renderApp } from '@test/renderApp';

const UNAPPROVED_HOURS = {
  openPunchCount: 1,
  closedPunchCount: 2,
  correctionRequestCount: 0,
  earliestDate: '2027-01-04',
};

async function openOrganizationSettings(records = {}) {
  const app = await renderAdminApp(records);
  await openTab('More');
  await pressControl(/Details and admins/);
  return app;
}

async function openClosure(overrides: Partial<ClosureSummary> = {}) {
  const app = await openOrganizationSettings();
  const summary = {
    memberCount: 0,
    upcomingShiftCount: 0,
    signedFormCount: 0,
    fileCount: 0,
    payrollYears: [],
    ...overrides,
  };
  app.server.setRoute('get', '/organizations/{id}/closure-summary', () => summary);
  await pressControl(/Close organization/);
  return app;
}

async function confirmClosure() {
  await fillField('Type CLOSE to confirm', 'close');
  await pressControl('Close for good');
  await screen.findByText('Organization closed');
}

describe('setup', () => {
  it('opens the dashboard of an organization that a provider creates', async () => {
    const { server } = await renderApp();
    server.setRoute('put', '/organizations/{id}', ({ params: { id } }) => {
      const organization = { ...ORGANIZATION, id };
      return server.putRecord('/memberships', buildMembership({ role: 'admin', organization })).organization;
    });
    await openTab('More');
    await pressControl(/Organizations/);
    await pressControl(/Set up an organization/);
    await fillField('Organization name', ORGANIZATION.name);

    await pressControl('Create organization');

    expect(await screen.findByText('Let’s get you set up')).toBeVisible();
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

  it('gives a facility the time zone of its state', async () => {
    await renderAdminApp();
    await pressControl(/Add your facilities/);
    await pressControl(/^State: /);

    await pressControl(/New York/, 'radio');

    expect(await screen.findByLabelText('Time zone: Eastern Time')).toBeVisible();
  });
});

describe('ownership', () => {
  it('transfers ownership to the chosen member', async () => {
    const member = buildMember();
    const { server } = await openOrganizationSettings({ '/members': [buildMember({ name: 'Caleb Foster' }), member] });
    await pressControl(/Transfer ownership/);
    await pressControl(/Maya Okafor/, 'radio');

    await pressControl('Transfer');

    await screen.findByText('Ownership transferred');
    expect(server.listRequestBodies('PUT /organizations/{id}/owner')).toEqual([{ memberId: member.id }]);
  });

  it('hides the owner’s actions from another admin', async () => {
    await openOrganizationSettings({ '/memberships': [buildMembership({ role: 'admin' })] });

    await screen.findByText('Your membership');
    expect(screen.queryByText('Ownership')).toBeNull();
  });
});

describe('closing', () => {
  it('requires the confirmation word', async () => {
    const { server } = await openClosure();

    await pressControl('Close for good');

    expect(await screen.findByText('Type the word CLOSE.')).toBeVisible();
    expect(server.listRequestBodies('DELETE /organizations/{id}')).toEqual([]);
  });

  it('ends in the owner’s personal workspace', async () => {
    await openClosure();

    await confirmClosure();

    expect(await screen.findByLabelText('Wallet tab')).toBeVisible();
  });

  it('exports the whole of a payroll year', async () => {
    const { server, services } = await openClosure({ payrollYears: [{ year: 2026, punchCount: 12 }] });
    const requestedPeriods: object[] = [];
    server.setRoute('get', '/organizations/{id}/payroll.csv', ({ query }) => {
      requestedPeriods.push(Object.fromEntries(query));
      return buildFileResponse('text/csv');
    });

    await pressControl('Export');

    await waitFor(() => expect(services.sharing.shareFile).toHaveBeenCalled());
    expect(requestedPeriods).toEqual([{ from: '2026-01-01', to: '2026-12-31' }]);
  });

  it('leads from unapproved hours to the timesheets', async () => {
    await openClosure({ unapprovedHours: UNAPPROVED_HOURS });

    await pressControl(/1 person clocked in · 2 punches to approve/);

    expect(await screen.findByRole('heading', { name: 'Timesheets' })).toBeVisible();
  });

  it('asks the server to keep unapproved hours by default', async () => {
    const { services } = await openClosure({ unapprovedHours: UNAPPROVED_HOURS });

    await confirmClosure();

    expect(services.fetch).toHaveBeenCalledWith(
      expect.stringContaining('discardsUnapprovedHours=false'),
      expect.anything(),
    );
  });
});
