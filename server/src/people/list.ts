import type { Page } from '@companion/core/api/common';
import type { PeopleFilter, PeopleQuery, PersonItem } from '@companion/core/api/people';
import { fullNameOf } from '@companion/core/people/names';
import { documentStatusOf } from '@companion/core/people/status';
import { plusDays } from '@companion/core/reports/calendar';
import { CONTRACT_REMINDER_DAYS } from '@companion/core/reports/myContract';
import { kyivDate, type IsoDate } from '@companion/core/time/kyiv';
import { and, between, eq, isNull, not, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { signInHistory } from '../auth/tables';
import { readCursor, toPage } from '../platform/paging';
import type { Services } from '../platform/services';
import type { ServiceRecord } from '../records/lockRecord';
import { searchWordsOf } from '../records/search';
import { photos, users } from '../records/tables';
import { renewalFiled } from '../reports/contracts';
import { cacheRolls, NAME_ORDER, onRoll } from './roll';

const PAGE_SIZE = 30;
/** How many of a search's matches the database filters at a time. */
const FILTERED_AT_ONCE = 500;

export const EVER_SIGNED_IN = sql<boolean>`exists (
  select from ${signInHistory} where ${eq(signInHistory.userId, users.id)})`;

const FILTERS: Record<PeopleFilter, (today: IsoDate) => SQL> = {
  noPhoto: () => sql`not exists (select from ${photos} where ${eq(photos.userId, users.id)})`,
  noAddress: () => isNull(users.email),
  neverSignedIn: () => not(EVER_SIGNED_IN),
  stopped: () => sql`(${users.suspended} or ${users.frozen})`,
  contractEnding: (today) =>
    between(users.contractEnd, today, plusDays(today, CONTRACT_REMINDER_DAYS)),
};

export const itemColumns = {
  record: users,
  renewalFiled: sql<boolean>`${renewalFiled(users.id)}`,
};

export function itemOf(row: { record: ServiceRecord; renewalFiled: boolean }): PersonItem {
  const { record, renewalFiled } = row;
  const document = documentStatusOf(record);
  return { ...record, fullName: fullNameOf(record), document, renewalFiled };
}

export function createPeopleList({
  db,
  clock,
}: Services): (unitId: string, query: PeopleQuery) => Promise<Page<PersonItem>> {
  const rollOf = cacheRolls(db);

  /** A cursor holds only an id: a long name would not fit, and proxies log addresses. */
  async function placeOf(id: string): Promise<[string, string] | null> {
    const [found] = await db.select({ name: NAME_ORDER }).from(users).where(eq(users.id, id));
    return found ? [found.name, id] : null;
  }

  return async (unitId, { q, filter, cursor }) => {
    const afterId = readCursor(cursor, z.uuid()) ?? undefined;
    const listed = and(
      onRoll(unitId, afterId ? await placeOf(afterId) : null),
      filter && FILTERS[filter](kyivDate(clock.now())),
    );
    const select = async (among?: string[]): Promise<PersonItem[]> => {
      // `is true` hides the roll's index from the planner, which might read it to the end.
      const where = among
        ? sql`${users.id} = any(${sql.param(among)}) and (${listed}) is true`
        : listed;
      const query = db.select(itemColumns).from(users).where(where);
      return (await query.orderBy(NAME_ORDER, users.id).limit(PAGE_SIZE + 1)).map(itemOf);
    };
    const pageOf = (found: PersonItem[]) => toPage(found, PAGE_SIZE, ({ id }) => id);

    const words = searchWordsOf(q);
    if (words.length === 0) return pageOf(await select());
    const { settled, changed, changedIds } = await rollOf(unitId);
    // Someone who was renamed marks no place in the roll, so the database must skip to the page.
    const resumeAt = afterId && changedIds.has(afterId) ? undefined : afterId;
    const batchSize = filter || resumeAt !== afterId ? FILTERED_AT_ONCE : PAGE_SIZE + 1;
    const found: PersonItem[] = [];
    for (const matches of settled.find(words, batchSize, resumeAt)) {
      const inPlace = matches.filter((id) => !changedIds.has(id));
      if (found.push(...(await select(inPlace))) > PAGE_SIZE) break;
    }
    const [unplaced] = changed.find(words, Infinity);
    return pageOf(unplaced ? await select([...unplaced, ...found.map(({ id }) => id)]) : found);
  };
}
