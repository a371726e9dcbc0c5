import { presentCode } from '@companion/core/pass/present';
import { readCredential } from '@companion/core/pass/credential';
import { digestOf } from '@companion/core/sync/digest';
import { eq } from 'drizzle-orm';
import pg from 'pg';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { nodeSigner } from '../documents/nodeSignatures';
import { users } from '../records/tables';
import { decide, submit } from '../reports/testing/requests';
import type { Member } from '../testing/client';
import { hasPostgres } from '../testing/postgres';
import { DAY } from '../testing/testClock';
import { startTestServer, type TestServer } from '../testing/testServer';

let server: TestServer;
let member: Member;

beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  member = await server.signIn('member@example.org');
});
afterAll(() => server.close());

async function sync(more: object = {}) {
  const { refreshToken } = member.tokens;
  const { status, body } = await server.guest.post('/sync', { refreshToken, ...more });
  expect(status).toBe(200);
  member.tokens = body.tokens;
  return body;
}

const partsOf = ({ profile, document, defenderId, face, reports, terms }: any) => [
  profile,
  document,
  defenderId,
  face,
  ...reports,
  ...terms,
];

async function verdictOf({ credential }: { credential: string }) {
  const bytes = Buffer.from(credential, 'base64url');
  const code = await presentCode(bytes, server.clock.now(), nodeSigner(member.deviceSeed));
  return (await server.guest.post('/qr-verify', { code })).body.verdict;
}

const setStatus = (status: string) =>
  server.run('status', '00100001', '--document', status, '--reason', 'Inquiry');

test('after days away, one request renews both passes and the tokens', async () => {
  const expired = { authorization: member.authorization };
  server.clock.advance(5 * DAY);
  const { refreshToken } = member.tokens;
  const { body } = await server.guest.post('/sync', { refreshToken }, expired);

  expect(await verdictOf(body.passes.document)).toBe('valid');
  expect(await verdictOf(body.passes.defenderId)).toBe('valid');
  expect((await server.guest.get('/me', expired)).status).toBe(401);
  const fresh = { authorization: `Bearer ${body.tokens.accessToken}` };
  expect((await server.guest.get('/me', fresh)).body).toEqual(body.profile);
});

test('a good access token does not stand in for the refresh token', async () => {
  const { status, body } = await member.post('/sync', { refreshToken: 'forged' });
  expect([status, body.code]).toEqual([401, 'signInEnded']);
});

test('a lost reply can be asked for again, until its tokens are used', async () => {
  const { refreshToken } = member.tokens;
  const lost = await sync();
  expect((await sync({ refreshToken })).tokens).toEqual(lost.tokens);
  await sync();
  expect((await server.guest.post('/sync', { refreshToken })).status).toBe(401);
});

test('the cards say what their own routes say', async () => {
  const { document, defenderId, face, syncedAt } = await sync();
  const sentApart = { ...face, syncedAt, photoUrl: expect.any(String) };
  expect((await member.get('/document')).body).toEqual({ ...document, ...sentApart });
  expect((await member.get('/defender-id')).body).toEqual({ ...defenderId, ...sentApart });
});

test('only what has changed is sent', async () => {
  const contract = await submit(member);
  await submit(member, 'corpsTransfer');
  const known = partsOf(await sync()).map(digestOf);
  const unchanged = await sync({ known });
  expect([partsOf(unchanged), unchanged.photoUrl]).toEqual([known, null]);

  await decide(await server.signIn('reviewer@example.org'), contract, 'rejected');
  const changed = partsOf(await sync({ known })).filter((part) => typeof part !== 'string');
  expect(changed).toMatchObject([{ id: contract.id, status: 'rejected' }]);
});

test('a phone that has the photo code but not the photo gets a link to it', async () => {
  const known = [digestOf((await sync()).face)];
  const { face, photoUrl } = await sync({ known, lacksPhoto: true });
  expect(face).toBe(known[0]);
  expect((await fetch(server.url + photoUrl)).headers.get('content-type')).toBe('image/webp');
});

test('a suspension stops both passes, and a restoration brings both back', async () => {
  await setStatus('suspended');
  expect(await sync()).toMatchObject({
    passes: { document: null, defenderId: null },
    document: { status: 'suspended' },
    defenderId: { holderSuspended: true },
  });
  await setStatus('valid');
  const { passes } = await sync();
  expect(await Promise.all(Object.values<any>(passes).map(verdictOf))).toEqual(['valid', 'valid']);
});

test('a card and its pass agree while the record keeps changing', async () => {
  const own = eq(users.email, 'member@example.org');
  for (let round = 0; round < 10; round++) {
    const syncing = sync();
    for (const rankId of [2, 4, 6, 8, 10]) await server.db.update(users).set({ rankId }).where(own);
    const { passes, document } = await syncing;
    const { claims } = readCredential(Buffer.from(passes.document.credential, 'base64url'));
    expect(claims.rankId).toBe(document.rankId);
  }
});

test.runIf(hasPostgres)('they agree also when a change is made and undone meanwhile', async () => {
  const { id, rankId } = await server.recordOf('member@example.org');
  const setRank = (rankId: number) =>
    server.db.update(users).set({ rankId }).where(eq(users.id, id));
  /** Gives the way to wait until a query stops at that table, and to let it go on. */
  async function barrierAt(table: string) {
    const client = new pg.Client(server.databaseUrl);
    await client.connect();
    await client.query(`begin; lock table ${table}`);
    const waiting = `select from pg_locks where relation = '${table}'::regclass and not granted
      and database = (select oid from pg_database where datname = current_database())`;
    async function reached() {
      while ((await client.query(waiting)).rowCount === 0);
    }
    return { reached, lift: () => client.end() };
  }

  await sync();
  const signing = await barrierAt('issuer_keys');
  const syncing = sync();
  await signing.reached();
  await setRank(rankId + 1);
  const rereading = await barrierAt('units');
  await signing.lift();
  await rereading.reached();
  await setRank(rankId);
  await rereading.lift();

  const { passes, document } = await syncing;
  const { claims } = readCredential(Buffer.from(passes.document.credential, 'base64url'));
  expect([claims.rankId, document.rankId]).toEqual([rankId, rankId]);
});

test('it tells of a later sign-in until the phone has seen it', async () => {
  expect((await sync()).signIns).toEqual([]);
  await server.signIn('member@example.org');
  const { signIns } = await sync();
  expect(signIns).toHaveLength(1);
  expect((await sync({ seenSignIn: signIns[0].number })).signIns).toEqual([]);
});
