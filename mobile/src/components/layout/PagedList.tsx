import type { ReactNode } from 'react';

import { LoadedContent } from '@/components/feedback/LoadedContent';
import type { PagedQuery } from '@/hooks/usePagedQuery';

import { GroupedList, type ListGroup } from './GroupedList';

interface PagedListProps<Item> {
  query: PagedQuery<Item>;
  /** Puts items under headings. Items with one title must be adjacent in the server's order. */
  getGroupTitle?: (item: Item) => string;
  renderRow: (item: Item) => ReactNode;
  header?: ReactNode;
  hasFloatingButton?: boolean;
  emptyState: ReactNode;
}

/** A GroupedList of a paged query, with its loading and error states. */
export function PagedList<Item extends { id: string | number }>({
  query,
  getGroupTitle,
  ...listProps
}: PagedListProps<Item>): ReactNode {
  return (
    <LoadedContent query={query}>
      {(items) => (
        <GroupedList
          {...listProps}
          groups={getGroupTitle ? groupAdjacentItems(items, getGroupTitle) : [{ items }]}
          onRefresh={query.refetch}
          onEndReached={query.loadNextPage}
        />
      )}
    </LoadedContent>
  );
}

function groupAdjacentItems<Item>(items: Item[], getTitle: (item: Item) => string): ListGroup<Item>[] {
  const groups: { header: { title: string }; items: Item[] }[] = [];
  for (const item of items) {
    const title = getTitle(item);
    const lastGroup = groups.at(-1);
    if (lastGroup?.header.title === title) lastGroup.items.push(item);
    else groups.push({ header: { title }, items: [item] });
  }
  return groups;
}
