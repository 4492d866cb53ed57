import { randomUUID } from 'node:crypto';

import type { Credential, Document, Packet, Session, User } from '@/api/schema.gen';
import type { LocalFile } from '@/services/files';

/** 09:00 on January 9, 2027 in the time zone of the test run. */
export const NOW = new Date(2027, 0, 9, 9).toISOString();

const USER_ID = randomUUID();

export function buildUser(overrides: Partial<User> = {}): User {
  return {
    id: USER_ID,
    email: 'dana@example.com',
    name: 'Dana Whitfield',
    profession: 'crna',
    homeState: 'TX',
    accountType: 'provider',
    timeZone: 'America/Chicago',
    leadTimeDays: 60,
    hasPassword: true,
    createdAt: NOW,
    ...overrides,
  };
}

export function buildSession(user: User): Session {
  return { accessToken: randomUUID(), refreshToken: randomUUID(), user };
}

export function buildCredential(overrides: Partial<Credential> = {}): Credential {
  return {
    id: randomUUID(),
    ownerId: USER_ID,
    versionId: randomUUID(),
    versionNumber: 1,
    category: 'certification',
    title: 'ACLS',
    fileIds: [],
    archived: false,
    status: 'valid',
    updatedAt: NOW,
    ...overrides,
  };
}

export function buildDocument(overrides: Partial<Document> = {}): Document {
  return {
    id: randomUUID(),
    name: 'ACLS card.pdf',
    mimeType: 'application/pdf',
    sizeBytes: 2048,
    tags: [],
    processingState: 'ready',
    pageCount: 1,
    uploadedAt: NOW,
    updatedAt: NOW,
    ...overrides,
  };
}

export function buildPacket(overrides: Partial<Packet> = {}): Packet {
  return {
    id: randomUUID(),
    ownerId: USER_ID,
    name: 'Mercy Regional packet',
    credentialIds: [],
    documentIds: [],
    activeLinkCount: 0,
    viewCount: 0,
    createdAt: NOW,
    updatedAt: NOW,
    ...overrides,
  };
}

export function buildLocalFile(overrides: Partial<LocalFile> = {}): LocalFile {
  return {
    uri: 'file:///cache/scan.pdf',
    name: 'scan.pdf',
    mimeType: 'application/pdf',
    sizeBytes: 2048,
    ...overrides,
  };
}

export function buildFileResponse(mimeType: string) {
  return new Response('file content', { headers: { 'Content-Type': mimeType } });
}
