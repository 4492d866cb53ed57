import type { IconName } from '@/components/ui/Icon';
import type { QueuedWrite } from '@/sync/queue/queuedWrite';
import { formatDate } from '@/utils/dates';
import { formatIdentifier } from '@/utils/identifiers';
import { formatCount } from '@/utils/text';

/** Fields that the user does not enter. */
const HIDDEN_FIELDS = [
  ...['id', 'ownerId', 'versionId', 'versionNumber', 'status', 'createdAt', 'updatedAt'],
  ...['mimeType', 'sizeBytes', 'pageCount', 'processingState', 'processingMessage', 'uploadedAt'],
];
const FIELD_LABELS: Record<string, string> = {
  amountCents: 'Amount',
  asaClass: 'ASA class',
  ceuHours: 'Hours',
  fileIds: 'Attachments',
  ratePerMileCents: 'Cents per mile',
  receiptFileId: 'Receipt',
};
const ENUM_FIELD_PATTERN = /^(category|kind|ageBand|creditType|anesthesiaType)$/;

export interface FieldDifference {
  label: string;
  queuedText: string;
  currentText: string;
}

export function describeOperation(write: QueuedWrite): { label: string; icon: IconName } {
  if (write.kind === 'upload') return { label: 'File added', icon: 'document-attach' };
  if (write.kind === 'delete') return { label: 'Deleted', icon: 'trash' };
  const isNew = write.baseUpdatedAt === undefined && write.state !== 'overwritten';
  return isNew ? { label: 'Added', icon: 'add-circle' } : { label: 'Edited', icon: 'create' };
}

/** Lists the fields in which reapplying `queuedValues` would change `currentRecord`. */
export function listDifferences(queuedValues: object, currentRecord: object): FieldDifference[] {
  const queued: Record<string, unknown> = { ...queuedValues };
  const current: Record<string, unknown> = { ...currentRecord };
  return Object.keys({ ...queued, ...current })
    .filter(
      (field) => !HIDDEN_FIELDS.includes(field) && serializeValue(queued[field]) !== serializeValue(current[field]),
    )
    .map((field) => ({
      label: FIELD_LABELS[field] ?? formatIdentifier(field),
      queuedText: formatValue(field, queued[field]),
      currentText: formatValue(field, current[field]),
    }));
}

/** An omitted field equals the empty value that the server stores for it. */
function serializeValue(value: unknown): string {
  const json = JSON.stringify(value ?? '');
  return json === 'false' || json === '[]' ? '""' : json;
}

function formatValue(field: string, value: unknown): string {
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  if (serializeValue(value) === '""') return 'None';
  if (/fileIds?$/i.test(field)) return formatCount([value].flat().length, 'file');
  if (Array.isArray(value)) return field === 'tags' ? value.join(', ') : formatCount(value.length, 'item');
  if (field === 'amountCents')
    return (Number(value) / 100).toLocaleString('en-US', { style: 'currency', currency: 'USD' });
  const text = String(value);
  if (/^\d{4}-(0[1-9]|1[0-2])-[0-3]\d$/.test(text) && /(On|^date|^start|^end)$/.test(field)) return formatDate(text);
  return ENUM_FIELD_PATTERN.test(field) ? formatIdentifier(text) : text;
}
