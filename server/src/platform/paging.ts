import type { Page } from '@companion/core/api/common';
import type { z } from 'zod';
import { ApiError } from './errors';

/** The sort key of the row after which a page starts; null for the first page. */
export function readCursor<Key>(cursor: string | undefined, shape: z.ZodType<Key>): Key | null {
  if (!cursor) return null;
  try {
    return shape.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new ApiError(400, 'badCursor', {
      uk: 'Не вдалося продовжити список. Оновіть його',
      en: 'The list cannot be continued. Refresh it',
    });
  }
}

/** Query `size + 1` rows: the extra one only tells that another page follows. */
export function toPage<Row>(rows: Row[], size: number, keyOf: (row: Row) => unknown): Page<Row> {
  const items = rows.slice(0, size);
  const last = rows.length > size ? items.at(-1) : undefined;
  const nextCursor =
    last === undefined ? null : Buffer.from(JSON.stringify(keyOf(last))).toString('base64url');
  return { items, nextCursor };
}

/** A list that is always short enough for one page. */
export function wholeList<Item>(items: Item[]): Page<Item> {
  return { items, nextCursor: null };
}
