import type { PersonChange, PersonItem } from '@companion/core/api/people';
import { beforeAll } from 'vitest';
import { users } from '../../records/tables';
import { openRegistry } from '../../roster/testing/registry';
import type { Member } from '../../testing/client';

type NewRecord = Partial<typeof users.$inferInsert>;

/** One test server for the file, with two reviewers of А0001 and one of А0003 signed in. */
export function openDesk() {
  const registry = openRegistry();
  const reviewers = {} as Record<'first' | 'second' | 'outside', Member>;
  beforeAll(async () => {
    reviewers.first = await registry.server.signIn('reviewer@example.org');
    reviewers.second = await registry.server.signIn('reviewer2@example.org');
    reviewers.outside = await registry.server.signIn('reviewer3@example.org');
  });
  let added = 0;

  /** Further privates of А0001. */
  async function addPeople(records: NewRecord[]) {
    const { db, recordOf } = registry.server;
    const { unitId } = await recordOf('reviewer2@example.org');
    const usual = { lastName: 'Новак', firstName: 'Іван', birthDate: '2000-01-01', rankId: 2 };
    const rows = records.map((record) => {
      const serviceNumber = `8${++added}`;
      return { ...usual, unitId, serviceNumber, email: `p${added}@example.org`, ...record };
    });
    return db.insert(users).values(rows).returning();
  }

  const send = (personId: string, change: PersonChange, by = reviewers.first) =>
    by.post(`/people/${personId}/changes`, { id: crypto.randomUUID(), reason: 'Наказ 1', change });
  const confirm = (id: string, by = reviewers.second) =>
    by.post(`/people/changes/${id}/confirm`, {});

  async function propose(personId: string, change: PersonChange, by = reviewers.first) {
    const { body } = await send(personId, change, by);
    if (body.state !== 'awaiting') throw new Error(JSON.stringify(body));
    return body.id as string;
  }

  return {
    registry,
    reviewers,
    addPeople,
    addPerson: async (record: NewRecord = {}) => (await addPeople([record]))[0]!,
    /** Someone signed in, who holds both documents. */
    async enlist() {
      const enlisted = await registry.enlist();
      return { ...enlisted, id: (await registry.server.recordOf(enlisted.email)).id };
    },
    send,
    propose,
    confirm,
    async grant(personId: string, change: PersonChange) {
      const { body } = await confirm(await propose(personId, change));
      if (body.state !== 'applied') throw new Error(JSON.stringify(body));
    },
    page: async (id: string) => (await reviewers.first.get(`/people/${id}`)).body,
    status: (number: string, ...flags: string[]) =>
      registry.server.run('status', number, ...flags, '--reason', 'Order 2'),
    /** Every page of the list. */
    async list(query: Record<string, string> = {}, by = reviewers.first) {
      const items: PersonItem[] = [];
      let cursor = '';
      do {
        const { body } = await by.get(`/people?${new URLSearchParams({ ...query, cursor })}`);
        items.push(...body.items);
        cursor = body.nextCursor;
      } while (cursor);
      return items;
    },
  };
}
