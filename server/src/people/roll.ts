import { and, eq, isNull, sql, type SQL } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import type { Database } from '../platform/database';
import { searchTextOf } from '../records/search';
import { nameOrderOf, users } from '../records/tables';
import { rollRevisions } from './tables';
import { WordIndex } from './wordIndex';

const PEOPLE_CACHED = 50_000;
/** Few enough that reading them keeps no checkpoint waiting. */
const READ_AT_ONCE = 200;

export const NAME_ORDER = nameOrderOf(users);

const SEARCHED = {
  id: users.id,
  serviceNumber: users.serviceNumber,
  lastName: users.lastName,
  firstName: users.firstName,
  patronymic: users.patronymic,
};

export interface Roll {
  /** The unit as it was read, by name. */
  settled: WordIndex;
  /** The few who have joined it or changed their name since, in no order. */
  changed: WordIndex;
  changedIds: Set<string>;
}

/** A unit's roll is its people but the discharged, by name. */
export function onRoll(unitId: string, after?: [name: string, id: string] | null): SQL | undefined {
  return and(
    eq(users.unitId, unitId),
    isNull(users.dischargedAt),
    after ? sql`(${NAME_ORDER}, ${users.id}) > (${after[0]}, ${after[1]})` : undefined,
  );
}

/**
 * The search words of each roll that has been searched lately, kept until its revision changes.
 * In the database, an index of every member's words would be paid for by each import, and could
 * not give a common name's first page without sorting all of its bearers.
 */
export function cacheRolls(db: Database): (unitId: string) => Promise<Roll> {
  const rolls = new LRUCache<string, WordIndex, string>({
    maxSize: PEOPLE_CACHED,
    sizeCalculation: ({ size }) => Math.min(size + 1, PEOPLE_CACHED),
    fetchMethod: (_key, _stale, { context: unitId }) => readRoll(db, unitId),
    // A roll that is evicted while it is being read is still owed to those who asked.
    ignoreFetchAbort: true,
  });
  const findRevisions = db
    .select({ revision: rollRevisions.revision, person: SEARCHED })
    .from(rollRevisions)
    .leftJoin(users, eq(users.id, rollRevisions.personId))
    .where(eq(rollRevisions.unitId, sql.placeholder('unitId')))
    .orderBy(rollRevisions.revision)
    .prepare('find_roll_revisions');

  return async (unitId) => {
    const key = [unitId];
    const [changed, changedIds] = [new WordIndex(), new Set<string>()];
    for (const { revision, person } of await findRevisions.execute({ unitId })) {
      if (person) {
        changed.add(person.id, searchTextOf(person));
        changedIds.add(person.id);
      } else {
        key.push(revision);
      }
    }
    const settled = await rolls.forceFetch(key.join(), { context: unitId });
    return { settled, changed, changedIds };
  };
}

async function readRoll(db: Database, unitId: string): Promise<WordIndex> {
  const index = new WordIndex();
  let after: [string, string] | null = null;
  for (;;) {
    const people = await db
      .select({ ...SEARCHED, name: NAME_ORDER })
      .from(users)
      .where(onRoll(unitId, after))
      .orderBy(NAME_ORDER, users.id)
      .limit(READ_AT_ONCE);
    for (const person of people) {
      index.add(person.id, searchTextOf(person));
      after = [person.name, person.id] as [string, string];
    }
    if (people.length < READ_AT_ONCE) return index;
  }
}
