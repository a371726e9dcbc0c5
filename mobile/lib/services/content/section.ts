import type { Page } from '@companion/core/api/common';
import type { InfiniteData, Query, QueryKey } from '@tanstack/react-query';
import { itemsOf } from '@/lib/utils/paging';
import { queryClient } from '../queryClient';
import type { HeldItems } from './heldItems';

export interface Identified {
  id: string;
}

/** One kind of content. An item has a copy in each list that shows it, and one for its own screen. */
export interface Section<Item extends Identified, Filter> {
  name: string;
  belongs(item: Item, filter: Filter): boolean;
  /** A list with an order of its own, from which an item may be missing and still exist. */
  isPersonal?(filter: Filter): boolean;
  /** Copies outside the query cache. Each may have more fields than a list's. */
  held?: HeldItems<Item>;
  /** Removes whatever else was kept for these. */
  onGone?(ids: string[]): Promise<unknown>;
}

type Named = { name: string };
export type ListData<Item> = InfiniteData<Page<Item>>;

export const listKey = ({ name }: Named, filter: unknown): QueryKey => [name, 'list', filter];
export const itemKey = ({ name }: Named, id: string): QueryKey => [name, 'one', id];

function queriesAt<Data>(queryKey: QueryKey): Query<Data>[] {
  const found = queryClient.getQueryCache().findAll({ queryKey });
  return found.filter(({ state }) => state.data !== undefined) as unknown as Query<Data>[];
}

/** The empty filter matches the key of every list. */
export const listsOf = <Item extends Identified>(
  section: Section<Item, unknown>,
): Query<ListData<Item>>[] => queriesAt(listKey(section, {}));

export const singlesOf = <Item extends Identified>(
  section: Section<Item, unknown>,
): Query<Item>[] => queriesAt([section.name, 'one']);

/** Each item once, at the place of its first copy. */
export function distinct<Item extends Identified>(copies: Item[]): Item[] {
  return [...new Map(copies.map((copy) => [copy.id, copy])).values()];
}

/** Every item of which the phone has a copy anywhere. */
export function storedItems<Item extends Identified>(section: Section<Item, unknown>): Item[] {
  const { held } = section;
  return distinct([
    ...listsOf(section).flatMap(({ state }) => itemsOf(state.data)),
    ...singlesOf(section).map(({ state }) => state.data!),
    ...((held && queryClient.getQueryData<Item[]>(held.query.queryKey)) ?? []),
  ]);
}
