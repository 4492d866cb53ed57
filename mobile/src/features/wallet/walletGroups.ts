import type { MissingItem } from '@/features/requirements/requirementRules';
import type { Credential, CredentialStatus } from '@/api/schema.gen';
import type { ListGroup } from '@/components/layout/GroupedList';
import { STATE_NAMES } from '@/config/states';
import { compareText, matchesSearch } from '@/utils/text';

import { CATEGORIES, CATEGORY_OPTIONS, formatCredentialTitle } from './presentation';

/** Archived credentials have no status for counting and filtering. */
export function filterByStatus(credentials: Credential[], status: CredentialStatus | 'missing'): Credential[] {
  return credentials.filter((credential) => !credential.archived && credential.status === status);
}

export function searchCredentials(credentials: Credential[], query: string): Credential[] {
  return credentials.filter(({ title, number, issuer, state, category }) =>
    matchesSearch(query, [title, number, issuer, state, state && STATE_NAMES[state], CATEGORIES[category].label]),
  );
}

/** Returns one group per category, then the archived credentials, each in title order. */
export function groupByCategory(credentials: Credential[]): ListGroup<Credential>[] {
  const sorted = [...credentials].sort((first, second) =>
    compareText(formatCredentialTitle(first), formatCredentialTitle(second)),
  );
  return [
    ...CATEGORY_OPTIONS.map(({ value, groupTitle }) =>
      buildGroup(
        groupTitle,
        sorted.filter(({ category, archived }) => category === value && !archived),
      ),
    ),
    buildGroup(
      'Archived',
      sorted.filter(({ archived }) => archived),
    ),
  ];
}

/** Pins expired and expiring credentials, earliest expiry first, and then missing ones above the categories. */
export function buildWalletGroups(
  credentials: Credential[],
  missingItems: MissingItem[],
): ListGroup<Credential | MissingItem>[] {
  const pinned = credentials
    .filter(needsAttention)
    .sort((first, second) => compareText(first.expiresOn ?? '', second.expiresOn ?? ''));
  return [
    { header: { title: 'Needs attention' }, items: [...pinned, ...missingItems] },
    ...groupByCategory(credentials.filter((credential) => !needsAttention(credential))),
  ];
}

function needsAttention({ archived, status }: Credential): boolean {
  return !archived && status !== 'valid';
}

function buildGroup(title: string, items: Credential[]): ListGroup<Credential> {
  return { header: { title, summary: items.length }, items };
}
