import type { Credential, Document, Packet, ShareLink } from '@/api/schema.gen';
import { formatCredentialTitle } from '@/features/wallet/presentation';
import { selectByIds } from '@/utils/collections';
import { type CalendarDate, countDaysBetween, formatDate, toCalendarDate } from '@/utils/dates';
import { formatCount, joinDetails } from '@/utils/text';

/** Without 0, 1, I and O, which are misread. Its length divides 256, so every character is equally likely. */
const PASSCODE_ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';

export function countItems(selection: Pick<Packet, 'credentialIds' | 'documentIds' | 'sections'>): number {
  const { credentialIds, documentIds, sections = [] } = selection;
  return credentialIds.length + documentIds.length + sections.length;
}

/** Returns what the sender should know before sending. None of it blocks sending. */
export function listPacketWarnings(
  credentials: Credential[],
  documentIds: string[],
  allDocuments: Document[],
): string[] {
  const attachmentIds = new Set([...credentials.flatMap(({ fileIds }) => fileIds), ...documentIds]);
  const unusableNames = selectByIds(allDocuments, [...attachmentIds])
    .filter(({ processingState }) => processingState !== 'ready' && processingState !== 'pending')
    .map(({ name }) => name);
  const expiredTitles = credentials.filter(({ status }) => status === 'expired').map(formatCredentialTitle);
  const unattachedTitles = credentials.filter(({ fileIds }) => fileIds.length === 0).map(formatCredentialTitle);
  return [
    { label: 'A notice page replaces files that can’t be opened', names: unusableNames },
    { label: 'Expired', names: expiredTitles },
    { label: 'Listed without a file', names: unattachedTitles },
  ].flatMap(({ label, names }) => (names.length > 0 ? `${label}: ${names.join(', ')}.` : []));
}

export function describeViews(viewCount: number, state: ShareLink['state'] = 'active'): string {
  if (viewCount === 0 && state !== 'active') return 'Never opened';
  return ['Not opened yet', 'Opened once', 'Opened twice'][viewCount] ?? `Opened ${viewCount} times`;
}

export function describeLink({ state, viewCount, expiresAt, revokedAt }: ShareLink, today: CalendarDate): string {
  const views = describeViews(viewCount, state);
  if (revokedAt) return joinDetails(views, `Revoked ${formatDate(revokedAt)}`);
  if (state === 'expired') return joinDetails(views, `Ended ${formatDate(expiresAt)}`);
  const dayCount = countDaysBetween(today, toCalendarDate(new Date(expiresAt)));
  return joinDetails(views, dayCount > 0 ? `${formatCount(dayCount, 'day')} left` : 'Ends today');
}

export function formatLinkTitle({ label, createdAt }: ShareLink): string {
  return label ?? `Link from ${formatDate(createdAt)}`;
}

export function encodePasscode(randomBytes: Uint8Array): string {
  return Array.from(randomBytes, (byte) => PASSCODE_ALPHABET[byte % PASSCODE_ALPHABET.length]).join('');
}
