import type { CredentialSuggestion } from '@/api/schema.gen';
import { STATE_NAMES } from '@/config/states';
import { formatDate } from '@/utils/dates';

import type { CredentialFormValues } from './credentialForm';

const FIELD_LABELS = {
  title: 'Title',
  number: 'Number',
  state: 'State',
  issuer: 'Issuer',
  issuedOn: 'Issued',
  expiresOn: 'Expires',
  ceuHours: 'Hours',
} as const;

type SuggestedField = keyof typeof FIELD_LABELS;

export interface SuggestedValue {
  name: SuggestedField;
  label: string;
  value: string;
  displayValue: string;
  /** The form holds another value, which only an explicit choice replaces. */
  isConflicting: boolean;
}

/** Returns the suggested values that the form does not hold yet. */
export function listSuggestedValues(
  suggestion: CredentialSuggestion,
  values: Partial<CredentialFormValues>,
): SuggestedValue[] {
  return (Object.keys(FIELD_LABELS) as SuggestedField[]).flatMap((name) => {
    const value = suggestion[name]?.toString();
    if (value === undefined || value === values[name]) return [];
    return {
      name,
      label: FIELD_LABELS[name],
      value,
      displayValue: formatValue(name, value),
      isConflicting: values[name] !== '',
    };
  });
}

function formatValue(name: SuggestedField, value: string): string {
  if (name === 'issuedOn' || name === 'expiresOn') return formatDate(value);
  return name === 'state' ? (STATE_NAMES[value] ?? value) : value;
}
