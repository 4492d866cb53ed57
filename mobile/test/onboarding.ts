import { randomUUID } from 'node:crypto';

import type { FormTemplate, MemberRequest, Message, Onboarding } from '@/api/schema.gen';

import { NOW } from './factories';
import { ORGANIZATION } from './organizations';

export const ATTESTATION: FormTemplate = {
  id: randomUUID(),
  orgId: ORGANIZATION.id,
  title: 'Health attestation',
  introduction: 'Required before your first shift.',
  fields: [
    { key: 'name', label: 'Full name', type: 'text', required: true, prefill: 'name' },
    { key: 'able', label: 'I am able to work.', type: 'check', required: true },
    { key: 'signature', label: 'Signature', type: 'signature', required: true },
  ],
  updatedAt: NOW,
};

export function buildRequest(overrides: Partial<MemberRequest> = {}): MemberRequest {
  return {
    id: randomUUID(),
    orgId: ORGANIZATION.id,
    organizationName: ORGANIZATION.name,
    memberId: randomUUID(),
    memberName: 'Dana Whitfield',
    kind: 'sign_form',
    title: ATTESTATION.title,
    note: '',
    state: 'open',
    createdAt: NOW,
    ...overrides,
  };
}

export function buildOnboarding(overrides: Partial<Onboarding> = {}): Onboarding {
  return {
    id: randomUUID(),
    organizationName: ORGANIZATION.name,
    memberId: randomUUID(),
    memberName: 'Maya Okafor',
    planName: 'New CRNA',
    stage: 'in_progress',
    stepCount: 5,
    completedStepCount: 2,
    submittedStepCount: 0,
    blockedStepCount: 0,
    startedAt: NOW,
    ...overrides,
  };
}

export function buildMessage(overrides: Partial<Message> = {}): Message {
  return {
    id: randomUUID(),
    orgId: ORGANIZATION.id,
    senderName: 'Alex Rivera',
    body: 'Welcome aboard',
    isOutgoing: false,
    isAnnouncement: false,
    isDocumentDeleted: false,
    sentAt: NOW,
    ...overrides,
  };
}
