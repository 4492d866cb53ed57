import { z } from 'zod';

import type {
  CatalogEntry,
  Credential,
  CredentialCategory,
  CredentialInput,
  CredentialSuggestion,
  CreditType,
} from '@/api/schema.gen';
import type { ValuesOf } from '@/sync/resource';
import { parseDecimal } from '@/utils/numbers';

import { findCatalogEntry, suggestIssuer } from './catalogRules';

/** For these, an empty expiry date is more likely an oversight than a fact, so the user must say which. */
const DATED_CATEGORIES: CredentialCategory[] = ['license', 'dea', 'certification'];
const MAX_HOURS = 1000;

export const credentialSchema = z
  .object({
    category: z.custom<CredentialCategory>(),
    title: z.string().trim().min(1, 'Choose or type a title.').max(200, 'Use at most 200 characters.'),
    number: z.string().trim(),
    state: z.string(),
    issuer: z.string().trim(),
    issuedOn: z.string(),
    expiresOn: z.string(),
    doesNotExpire: z.boolean(),
    ceuHours: z.string().trim(),
    creditType: z.custom<CreditType | ''>(),
    fileIds: z.array(z.string()).max(50, 'Attach at most 50 files.'),
  })
  .refine((values) => values.doesNotExpire || values.expiresOn !== '' || !DATED_CATEGORIES.includes(values.category), {
    path: ['expiresOn'],
    message: 'Enter the date, or turn on “Does not expire”.',
  })
  .refine((values) => values.doesNotExpire || values.expiresOn === '' || values.expiresOn >= values.issuedOn, {
    path: ['expiresOn'],
    message: 'The expiry date is before the issue date.',
  })
  .refine((values) => values.category !== 'ceu' || parseDecimal(values.ceuHours, 2) <= MAX_HOURS, {
    path: ['ceuHours'],
    message: 'Enter the hours, like 1.5.',
  });

export type CredentialFormValues = z.infer<typeof credentialSchema>;

export type CredentialPrefill = CredentialSuggestion & { fileIds?: string[] };

export function toFormValues(credential: Partial<Credential>): CredentialFormValues {
  return {
    category: credential.category ?? 'license',
    title: credential.title ?? '',
    number: credential.number ?? '',
    state: credential.state ?? '',
    issuer: credential.issuer ?? '',
    issuedOn: credential.issuedOn ?? '',
    expiresOn: credential.expiresOn ?? '',
    doesNotExpire: credential.id !== undefined && credential.expiresOn === undefined,
    ceuHours: credential.ceuHours?.toString() ?? '',
    creditType: credential.creditType ?? '',
    fileIds: credential.fileIds ?? [],
  };
}

export function toCredentialValues(values: CredentialFormValues): ValuesOf<CredentialInput> {
  const isCredit = values.category === 'ceu';
  return {
    category: values.category,
    title: values.title,
    number: values.number || undefined,
    state: values.state || undefined,
    issuer: values.issuer || undefined,
    issuedOn: values.issuedOn || undefined,
    expiresOn: values.doesNotExpire ? undefined : values.expiresOn || undefined,
    ceuHours: isCredit && values.ceuHours !== '' ? parseDecimal(values.ceuHours, 2) : undefined,
    creditType: isCredit ? values.creditType || undefined : undefined,
    fileIds: values.fileIds,
  };
}

/** Returns what the catalog knows about the current title and state. It keeps an issuer that the user typed. */
export function applyCatalog(
  values: CredentialFormValues,
  catalog: CatalogEntry[],
  homeState = '',
): CredentialFormValues {
  const entry = findCatalogEntry(catalog, values.title);
  if (!entry) return values;
  const state = entry.issuedByState ? values.state || homeState : '';
  return {
    ...values,
    category: entry.category,
    state,
    issuer: values.issuer || suggestIssuer(entry, state),
    doesNotExpire: entry.neverExpires === true && values.expiresOn === '',
  };
}
