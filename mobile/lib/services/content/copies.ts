// Whatever a reply tells of an item goes into all its copies at once, since the signal may be gone
// before any other list can be fetched.
import type { Page } from '@companion/core/api/common';
import { replaceEqualDeep, type Query } from '@tanstack/react-query';
import { errorStatus } from '@/lib/api/errors';
import { noteFailure } from '@/lib/device/failures';
import { SignedOutError } from '@/lib/device/storage/types';
import { itemsOf } from '@/lib/utils/paging';
import { requireSession } from '../account/session';
import { queryClient } from '../queryClient';
import { queriesRestored } from '../storedQueries';
import { listsOf, singlesOf, storedItems, type Identified, type Section } from './section';

type News<Item> = Partial<Item> & Identified;

/** By section, how often it has changed in a way that a reply under way may not know of. */
const changeCounts = new Map<string, number>();

function countChange({ name }: { name: string }): void {
  changeCounts.set(name, (changeCounts.get(name) ?? 0) + 1);
}

/** Its stored copy goes too. */
export function dropData<Data>(query: Query<Data>): void {
  query.setState({ data: undefined, dataUpdatedAt: 0 });
}

/** Not `setQueryData`, which would make the rest of the query count as just fetched. */
function amend<Data>(query: Query<Data>, change: (data: Data) => Data | undefined): void {
  const data = replaceEqualDeep(query.state.data, change(query.state.data!));
  if (data === undefined) dropData(query);
  else if (data !== query.state.data) query.setState({ data });
}

/** A copy that is changed to nothing goes. */
function changeCopies<Item extends Identified>(
  section: Section<Item, unknown>,
  change: (copy: Item) => Item | undefined,
): void {
  const changeAll = (copies: Item[]) => copies.flatMap((copy) => change(copy) ?? []);
  for (const single of singlesOf(section)) amend(single, change);
  for (const list of listsOf(section)) {
    amend(list, (data) => ({
      ...data,
      pages: data.pages.map((page) => ({ ...page, items: changeAll(page.items) })),
    }));
  }
  section.held?.change(changeAll).catch(noteFailure);
}

export function spread<Item extends Identified>(
  section: Section<Item, unknown>,
  items: News<Item>[],
): void {
  const byId = new Map(items.map((item) => [item.id, item]));
  changeCopies(section, (copy) => {
    // A card stays a card: it does not gain a post's text or a course's lessons.
    const news = Object.entries(byId.get(copy.id) ?? {}).filter(
      ([field, value]) => field in copy && value !== undefined,
    );
    return news.length > 0 ? { ...copy, ...Object.fromEntries(news) } : copy;
  });
}

/** Shows what a write has changed. */
export function noteChange<Item extends Identified>(
  section: Section<Item, unknown>,
  news: NoInfer<News<Item>>,
): void {
  countChange(section);
  spread(section, [news]);
}

export function noteGone<Item extends Identified>(
  section: Section<Item, unknown>,
  ids: string[],
): void {
  if (ids.length === 0) return;
  countChange(section);
  changeCopies(section, (copy) => (ids.includes(copy.id) ? undefined : copy));
  section.onGone?.(ids).catch(noteFailure);
}

/** For items that have left a list. One that has only moved to another returns with its refetch. */
export function noteUnlisted<Item extends Identified>(
  section: Section<Item, unknown>,
  ids: string[],
): void {
  if (ids.length === 0) return;
  noteGone(section, ids);
  void queryClient.invalidateQueries({ queryKey: [section.name] }, { cancelRefetch: false });
}

/** A reply that is newer than every change, once the stored copies are back in the cache. */
export async function currentReply<Reply>(
  section: { name: string },
  request: () => Promise<Reply>,
): Promise<Reply> {
  const { signal } = requireSession();
  const changes = changeCounts.get(section.name);
  const reply = await request().finally(queriesRestored);
  if (signal.aborted) throw new SignedOutError();
  return changes === changeCounts.get(section.name) ? reply : currentReply(section, request);
}

export async function learnItem<Item extends Identified, Whole extends Item>(
  section: Section<Item, unknown>,
  id: string,
  request: () => Promise<Whole>,
): Promise<Whole> {
  try {
    const item = await currentReply(section, request);
    spread(section, [item]);
    return item;
  } catch (error) {
    if (errorStatus(error) === 404) noteGone(section, [id]);
    throw error;
  }
}

/** The stored items whose place is within the page. All the section's lists have one order. */
function itemsWithin<Item extends Identified>(
  section: Section<Item, unknown>,
  isOnPage: (item: Item) => boolean,
  { isFirst, isLast }: { isFirst: boolean; isLast: boolean },
): Item[] {
  if (isFirst && isLast) return storedItems(section);
  return listsOf(section).flatMap(({ queryKey: [, , filter], state }) => {
    const items = itemsOf(state.data);
    const shared = items.map(isOnPage);
    if (section.isPersonal?.(filter) || !shared.includes(true)) return [];
    return items.slice(
      isFirst ? 0 : shared.indexOf(true),
      isLast ? undefined : shared.lastIndexOf(true),
    );
  });
}

export async function learnPage<Item extends Identified, Filter>(
  section: Section<Item, Filter>,
  { filter, cursor }: { filter: Filter; cursor: string | undefined },
  request: () => Promise<Page<Item>>,
): Promise<Page<Item>> {
  const page = await currentReply(section, request);
  spread(section, page.items);
  if (section.isPersonal?.(filter)) return page;

  const ids = new Set(page.items.map(({ id }) => id));
  const isOnPage = ({ id }: Item) => ids.has(id);
  const missing = itemsWithin(section, isOnPage, { isFirst: !cursor, isLast: !page.nextCursor })
    .filter((item) => !isOnPage(item) && section.belongs(item, filter))
    .map(({ id }) => id);
  noteUnlisted(section, missing);
  return page;
}
