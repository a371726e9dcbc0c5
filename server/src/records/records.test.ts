import { DOCUMENT_KINDS } from '@companion/core/pass/types';
import { isServing, stoppedPasses } from '@companion/core/people/status';
import { eq, sql } from 'drizzle-orm';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestServer, type TestServer } from '../testing/testServer';
import { amendRecord, type Amendment } from './amendRecord';
import { serving, stopsPass } from './status';
import { replacedValues, users } from './tables';

let server: TestServer;
let records: (typeof users.$inferSelect)[];
beforeAll(async () => {
  server = await startTestServer();
  records = await server.db.select().from(users).orderBy(users.serviceNumber);
});
afterAll(() => server.close());

const amend = (id: string, amendment: Amendment) =>
  server.db.transaction((tx) => amendRecord(tx, id, amendment));

test('SQL and core agree on every status', async () => {
  const own = eq(users.id, records[7]!.id);
  for (let bits = 0; bits < 32; bits++) {
    const has = (bit: number) => Boolean(bits & (1 << bit));
    const status = {
      suspended: has(0),
      frozen: has(1),
      dischargedAt: has(2) ? server.clock.now() : null,
      documentRevoked: has(3),
      defenderIdRevoked: has(4),
    };
    const [judged] = await server.db
      .update(users)
      .set(status)
      .where(own)
      .returning({
        serving: serving(users),
        document: stopsPass(users, sql`'document'`),
        defenderId: stopsPass(users, sql`'defenderId'`),
      });
    expect(judged!.serving).toBe(isServing(status));
    expect(DOCUMENT_KINDS.filter((kind) => judged![kind])).toEqual(stoppedPasses(status));
  }
});

test('an amendment remembers what it replaced, until that value is restored', async () => {
  const { id, rankId, contractEnd } = records[0]!;
  const remembered = async () =>
    (await server.db.select().from(replacedValues).where(eq(replacedValues.userId, id)))
      .map(({ field, value }) => `${field}=${value}`)
      .filter((entry) => entry !== `contract_end=${contractEnd}`)
      .sort();

  expect(await amend(id, { rankId: 22, contractEnd: 'open' })).toEqual([
    { field: 'rank_id', from: String(rankId), to: '22' },
    { field: 'contract_end', from: contractEnd, to: 'open' },
  ]);
  expect(await amend(id, { rankId: 22 })).toEqual([]);
  expect(await remembered()).toEqual([`rank_id=${rankId}`]);

  await amend(id, { rankId, contractEnd: '2040-01-31' });
  expect(await remembered()).toEqual(['contract_end=open', 'rank_id=22']);
});

test('a member hears of each change to their record, but not of their own language', async () => {
  const { id, email, serviceNumber } = records[1]!;
  const member = await server.signIn(email!);
  const stream = await server.openEvents(member);
  const bytes = Buffer.from('picture');

  await member.patch('/me', { language: 'en' });
  await amend(id, { position: 'водій' });
  await amend(id, { photo: { image: bytes, portrait: bytes, hash: bytes } });
  await server.run('status', serviceNumber, '--document', 'suspended', '--reason', 'test');
  await server.run('sign-out', serviceNumber);

  const heard = [];
  for (let next = await stream.next(); next; next = await stream.next()) heard.push(next.event);
  expect(heard).toEqual(['recordChanged', 'recordChanged', 'recordChanged']);
});
