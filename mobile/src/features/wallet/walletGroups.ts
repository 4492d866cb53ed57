import type { Credential, CredentialStatus } from '@/api/schema.gen';
import type { ListGroup } from '@/components/layout/GroupedList';
import type { TextButtonProps } from '@/components/ui/TextButton';
import { STATE_NAMES } from '@/config/states';
import type { MissingItem } from '@/features/requirements/requirementRules';
import { compareText, matchesSearch } from '@/utils/text';

import { selectPortfolio } from './portfolio';
import { CATEGORIES, CATEGORY_OPTIONS } from './presentation';

/** Archived credentials have no status for counting and filtering. */
export function filterByStatus(credentials: Credential[], status: CredentialStatus | 'missing'): Credential[] {
  return credentials.filter((credential) => !credential.archived && credential.status === status);
}

export function searchCredentials(credentials: Credential[], query: string): Credential[] {
  return credentials.filter(({ title, number, issuer, state, category }) =>
    matchesSearch(query, [title, number, issuer, state, state && STATE_NAMES[state], CATEGORIES[category].label]),
  );
}

/** Leaves out the items that have been added since the server listed them, as happens offline. */
export function omitAddedItems(missingItems: MissingItem[], credentials: Credential[]): MissingItem[] {
  return missingItems.filter(
    ({ prefill }) =>
      !credentials.some(
        ({ archived, category, title, state }) =>
          !archived &&
          category === prefill.category &&
          title.toLowerCase() === prefill.title.toLowerCase() &&
          state === (prefill.state ?? state),
      ),
  );
}

/** Returns one group per category, then the archived credentials, each in the given order. */
export function groupByCategory(credentials: Credential[]): ListGroup<Credential>[] {
  return [
    ...CATEGORY_OPTIONS.map(({ value, groupTitle }) =>
      buildGroup(
        groupTitle,
        credentials.filter(({ category, archived }) => category === value && !archived),
      ),
    ),
    buildGroup(
      'Archived',
      credentials.filter(({ archived }) => archived),
    ),
  ];
}

/**
 * Pins expired and expiring credentials, earliest expiry first, and then missing ones above the categories.
 * With `portfolioAction`, a trainee's portfolio comes next, as one group with that action.
 */
export function buildWalletGroups(
  credentials: Credential[],
  missingItems: MissingItem[],
  portfolioAction?: TextButtonProps,
): ListGroup<Credential | MissingItem>[] {
  const pinned = credentials
    .filter(needsAttention)
    .sort((first, second) => compareText(first.expiresOn ?? '', second.expiresOn ?? ''));
  const unpinned = credentials.filter((credential) => !needsAttention(credential));
  const portfolio = new Set(portfolioAction ? selectPortfolio(unpinned) : []);
  return [
    { header: { title: 'Needs attention' }, items: [...pinned, ...missingItems] },
    { header: { title: 'Portfolio', action: portfolioAction }, items: [...portfolio] },
    ...groupByCategory(unpinned.filter((credential) => !portfolio.has(credential))),
  ];
}

function needsAttention({ archived, status }: Credential): boolean {
  return !archived && status !== 'valid';
}

function buildGroup(title: string, items: Credential[]): ListGroup<Credential> {
  return { header: { title, summary: items.length }, items };
}
