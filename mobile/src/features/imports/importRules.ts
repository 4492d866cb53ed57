import type { ImportKind, SpreadsheetImport } from '@/api/schema.gen';
import { formatCount } from '@/utils/text';

export interface ImportTarget {
  kind: ImportKind;
  organizationId?: string;
}

interface ImportWording {
  title: string;
  noun: string;
  introduction: string;
  note: string;
  exampleRows: string[][];
}

/** Android gives a CSV file one of the first four types. */
export const SPREADSHEET_MIME_TYPES = [
  'text/csv',
  'text/comma-separated-values',
  'text/plain',
  'application/vnd.ms-excel',
  'text/tab-separated-values',
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
];

export const IMPORT_WORDING: Record<ImportKind, ImportWording> = {
  credentials: {
    title: 'Import credentials',
    noun: 'credential',
    introduction: 'Bring the list you already keep, with one credential in each row.',
    note: 'Number, issuer, issue date, category and CE hours are read too.',
    exampleRows: [
      ['Credential', 'State', 'Expires'],
      ['RN license', 'Texas', '3/31/2028'],
      ['ACLS', '', '02/2029'],
    ],
  },
  case_log: {
    title: 'Import cases',
    noun: 'case',
    introduction: 'Each case needs a date, procedure, anesthesia type, ASA class and age.',
    note: 'Remove patient names and record numbers first. An age is saved only as an age band.',
    exampleRows: [
      ['Date', 'Case', 'Type', 'ASA', 'Age'],
      ['1/4/27', 'CABG', 'GA', 'IV E', '71'],
      ['1/5/27', 'EGD', 'MAC', '2', '54'],
    ],
  },
  roster: {
    title: 'Import a roster',
    noun: 'credential',
    introduction: 'Use one row for each person, or one for each credential. Everyone gets an invitation by email.',
    note: 'Dates show under Expirations at once, marked as imported. They never count as compliant.',
    exampleRows: [
      ['Name', 'Email', 'ACLS exp'],
      ['Ana Ruiz', 'ana@…', '2/28/2029'],
      ['Lee Park', 'lee@…', '6/30/2028'],
    ],
  },
};

/** Returns text such as "3 invitations and 12 credentials". */
export function describeAdditions({ kind, preview: { newCount, invitationCount } }: SpreadsheetImport): string {
  const records = formatCount(newCount - invitationCount, IMPORT_WORDING[kind].noun);
  if (invitationCount === 0) return records;
  const invitations = formatCount(invitationCount, 'invitation');
  return newCount === invitationCount ? invitations : `${invitations} and ${records}`;
}
