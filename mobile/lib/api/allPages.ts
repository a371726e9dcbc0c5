import type { Page } from '@companion/core/api/common';

/** Follows a list to its end. */
export async function allPages<Item>(
  fetchPage: (cursor?: string) => Promise<Page<Item>>,
  cursor?: string,
): Promise<Item[]> {
  const { items, nextCursor } = await fetchPage(cursor);
  return nextCursor ? [...items, ...(await allPages(fetchPage, nextCursor))] : items;
}
