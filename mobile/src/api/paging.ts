import { readBody } from './client';

const MAX_PAGE_SIZE = 1000;

export interface PageQuery {
  cursor?: string;
  limit: number;
}

export type PageRequest<Item> = Promise<{ data?: { items: Item[]; nextCursor?: string } }>;

export async function fetchAllPages<Item>(requestPage: (query: PageQuery) => PageRequest<Item>): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const page = await readBody(requestPage({ cursor, limit: MAX_PAGE_SIZE }));
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}
