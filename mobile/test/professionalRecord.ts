import { randomUUID } from 'node:crypto';

import type { CaseLog, ExpenseEntry, Milestone, WorkHistory } from '@/api/schema.gen';

import { buildUser, NOW } from './factories';
import { openTab, pressControl, renderApp } from './renderApp';
import { InMemoryServer } from './server/InMemoryServer';

type Records = Record<string, { id: string }[]>;

export const TODAY = '2027-01-09';

export function buildRecord<const Fields>(fields: Fields) {
  return { id: randomUUID(), updatedAt: NOW, ...fields };
}

export function buildCase(overrides: Partial<CaseLog> = {}): CaseLog {
  return buildRecord({
    date: '2027-01-08',
    procedureType: 'Intra-abdominal',
    anesthesiaType: 'general',
    asaClass: 2,
    emergency: false,
    ageBand: 'years_18_to_64',
    role: 'Primary',
    hours: 2,
    techniques: [],
    ...overrides,
  });
}

export function buildExpense(overrides: Partial<ExpenseEntry> = {}): ExpenseEntry {
  return buildRecord({
    date: TODAY,
    kind: 'expense',
    amountCents: 1000,
    taxCategory: 'Meals',
    reimbursable: false,
    reimbursed: false,
    ...overrides,
  });
}

export function buildPosition(overrides: Partial<WorkHistory> = {}): WorkHistory {
  return buildRecord({
    title: 'Staff CRNA',
    employer: 'Lakeside Anesthesia',
    start: '2023-09-01',
    isBreak: false,
    ...overrides,
  });
}

export function buildMilestone(overrides: Partial<Milestone> = {}): Milestone {
  return buildRecord({ title: 'Take the SEE', ...overrides });
}

/** Renders a provider's app and opens one of the tiles under More. */
export async function renderTile(title: string, records: Records = {}) {
  const app = await renderApp({ records });
  await openTab('More');
  await pressControl(title);
  return app;
}

export async function renderTraineeTab(label: string, records: Records = {}) {
  const server = new InMemoryServer();
  server.user = buildUser({ accountType: 'trainee', profession: 'srna' });
  const app = await renderApp({ records, server });
  await openTab(label);
  return app;
}
