import type { Page } from '@playwright/test';

import { API_URL } from './addresses';
import { type Account, getDateFromToday } from './api';
import { buildPdf, type TestFile } from './files';
import { createOrganization } from './organizations';

export async function buildDamagedPdf(page: Page, title: string): Promise<TestFile> {
  const pdf = await buildPdf(page, title);
  return { ...pdf, buffer: pdf.buffer.subarray(0, 400) };
}

/** Has the server encrypt an empty packet, since the browser cannot print a protected PDF. */
export async function buildProtectedPdf(account: Account, name: string, password: string): Promise<TestFile> {
  const packet = await account.putRecord('/packets', { name });
  const response = await fetch(`${API_URL}/packets/${packet.id}/pdf`, {
    headers: { Authorization: `Bearer ${account.session.accessToken}`, 'Capnora-Pdf-Password': password },
  });
  return { name, mimeType: 'application/pdf', buffer: Buffer.from(await response.arrayBuffer()) };
}

/** Fills "Mercy Regional packet" from a set of four items. One has a damaged file, one has none, and PALS is missing. */
export async function createPacketWithGaps(page: Page, account: Account) {
  const organization = await createOrganization();
  const member = await organization.addMember(account);
  const set = await organization.createRequirementSet(['ACLS', 'BLS', 'NRP', 'PALS']);
  const facility = await organization.createFacility({ requirementSetId: set.id });
  const card = await account.uploadDocument(await buildPdf(page, 'ACLS card'));
  const damaged = await account.uploadDocument(await buildDamagedPdf(page, 'BLS card'));
  await account.createCredential({ number: '255418803127', expiresOn: getDateFromToday(45), fileIds: [card.id] });
  await account.createCredential({ title: 'BLS', expiresOn: getDateFromToday(400), fileIds: [damaged.id] });
  await account.createCredential({ title: 'NRP', issuer: 'American Academy of Pediatrics' });
  return account.sendRequest('POST', `/memberships/${member.id}/packets`, { facilityId: facility.id });
}

export async function createLinkUrl(account: Account, packetId: string, fields: object = {}): Promise<string> {
  return (await account.sendRequest('POST', `/packets/${packetId}/share-links`, { expiresInDays: 7, ...fields })).url;
}
