import { randomUUID } from 'node:crypto';

import type { Facility, Member, MemberCompliance, Membership, Organization, RosterEntry } from '@/api/schema.gen';

import { buildUser, NOW } from './factories';
import { openTab, pressControl, renderApp } from './renderApp';
import { InMemoryServer } from './server/InMemoryServer';

export const ORGANIZATION: Organization = {
  id: randomUUID(),
  name: 'Lakeside Anesthesia',
  type: 'group',
  timeZone: 'America/Chicago',
  leadTimeDays: 60,
};

const MEMBERSHIP_DEFAULTS = {
  orgId: ORGANIZATION.id,
  role: 'member',
  status: 'active',
  isOwner: false,
  shareConsent: true,
  sharesResume: false,
  sharesCaseTotals: false,
  sharesMilestones: false,
  allowsPackets: false,
} as const;

export function buildMembership(overrides: Partial<Membership> = {}): Membership {
  return {
    ...MEMBERSHIP_DEFAULTS,
    id: randomUUID(),
    organization: ORGANIZATION,
    inviteEmail: 'dana@example.com',
    credentialIds: [],
    ...overrides,
  };
}

export function buildMember(overrides: Partial<Member> = {}): Member {
  return {
    ...MEMBERSHIP_DEFAULTS,
    id: randomUUID(),
    name: 'Maya Okafor',
    email: 'maya@example.com',
    profession: 'crna',
    isClinical: true,
    invitedAt: NOW,
    joinedAt: NOW,
    ...overrides,
  };
}

export function buildRosterEntry(): RosterEntry {
  const member = buildMember();
  return { id: member.id, member, summary: { state: 'compliant', metCount: 1, requiredCount: 1 } };
}

export function buildFacility(overrides: Partial<Facility> = {}): Facility {
  return {
    id: randomUUID(),
    orgId: ORGANIZATION.id,
    name: 'Mercy Regional',
    state: 'TX',
    timeZone: 'America/Chicago',
    ...overrides,
  };
}

/** Renders the app for the owner of ORGANIZATION, in its workspace. */
export function renderAdminApp(records: Record<string, { id: string }[]> = {}, server = new InMemoryServer()) {
  server.user = buildUser({ name: 'Alex Rivera', accountType: 'admin' });
  return renderApp({
    server,
    records: { '/memberships': [buildMembership({ role: 'admin', isOwner: true })], ...records },
  });
}

/** Renders the app as renderAdminApp does, and opens the detail of its one member. */
export async function renderMemberDetail(compliance: Partial<MemberCompliance> = {}, records = {}) {
  const entry = { ...buildRosterEntry(), ...compliance };
  const app = await renderAdminApp({ '/roster': [entry], ...records });
  await openTab('Roster');
  await pressControl(new RegExp(entry.member.name));
  return app;
}
