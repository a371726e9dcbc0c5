import { judgeCode } from '@companion/core/pass/judge';
import { nobleVerify } from '@companion/core/pass/nobleSignatures';
import { photoHashOf, readPhotoCode } from '@companion/core/pass/photo';
import { typedByScanner } from '@companion/core/pass/testing/handScanner';
import { openTrustList } from '@companion/core/pass/trust';
import { afterEach, beforeEach, describe, expect, test } from 'vitest';
import { passTime } from '../auth/testing/passTime';
import { cleanUp } from '../cleanUp';
import type { Member } from '../testing/client';
import { HOUR, MINUTE } from '../testing/testClock';
import { startTestServer, type TestServer } from '../testing/testServer';

type Pass = Awaited<ReturnType<Member['fetchPass']>>;

let server: TestServer;
beforeEach(async () => {
  server = await startTestServer();
});
afterEach(() => server.close());

/** The server's reply, once a verifier with the latest trust list has agreed with it. */
async function scan(pass: Pass) {
  const now = server.clock.now();
  const code = await pass(now);
  const { body } = await server.guest.post('/qr-verify', { code });
  const trust = openTrustList((await server.guest.get('/trust')).body);
  expect((await judgeCode(code, trust, now, nobleVerify)).reason).toBe(body.reason);
  return body;
}

const reasonsFor = (...passes: Pass[]) =>
  Promise.all(passes.map(async (pass) => (await scan(pass)).reason));

async function setStatus(...options: string[]) {
  const { code, stderr } = await server.run(
    'status',
    '00100001',
    '--reason',
    'Order 1',
    ...options,
  );
  expect([code, stderr]).toEqual([0, '']);
}

async function holderOfBoth() {
  const member = await server.signIn('member@example.org');
  return { member, document: await member.fetchPass(), id: await member.fetchPass('defenderId') };
}

describe('a pass', () => {
  test('shows the verifier a name, a rank and a photo link that soon expires', async () => {
    const { member, document } = await holderOfBoth();
    const { verdict, holder } = await scan(document);
    expect([verdict, holder]).toEqual([
      'valid',
      {
        kind: 'document',
        fullName: 'Коваленко Олександр Миколайович',
        rankId: 3,
        photoUrl: expect.not.stringContaining((await member.get('/me')).body.id),
      },
    ]);
    const photo = () => fetch(server.url + holder.photoUrl);
    expect((await photo()).headers.get('content-type')).toBe('image/webp');
    server.clock.advance(5 * MINUTE);
    expect((await photo()).status).toBe(404);
  });

  test('that is valid shows the present name and rank, and any other those it was signed with', async () => {
    const { document } = await holderOfBoth();
    const screenshot = await document(server.clock.now());
    await server.db.execute(
      "update users set rank_id = 1, last_name = 'Шевчук' where service_number = '00100001'",
    );
    server.clock.advance(5 * MINUTE);
    expect((await scan(document)).holder).toMatchObject({
      fullName: 'Шевчук Олександр Миколайович',
      rankId: 1,
    });
    expect(await scan(async () => screenshot)).toMatchObject({
      reason: 'staleCode',
      holder: { fullName: 'Коваленко Олександр Миколайович', rankId: 3 },
    });
  });

  test('that the database does not know is never confirmed', async () => {
    const code = await (await holderOfBoth()).document(server.clock.now());
    await server.db.execute('delete from passes');
    expect((await server.guest.post('/qr-verify', { code })).body).toMatchObject({
      verdict: 'expired',
      reason: 'passExpired',
      holder: { photoUrl: null },
    });
  });

  test('is read as a hand scanner types it', async () => {
    const { document } = await holderOfBoth();
    const habits = { layout: 'ukrainian', capsLock: true, prefix: ']Q1' } as const;
    const typed: Pass = async (now) => typedByScanner(await document(now), habits);
    expect((await scan(typed)).verdict).toBe('valid');
  });

  test('names the portrait in the photo code, and keeps its id for one device and kind', async () => {
    const [phone, tablet] = [(await holderOfBoth()).member, (await holderOfBoth()).member];
    const portrait = readPhotoCode((await phone.get('/document')).body.photoCode)!;
    expect([...(await phone.fetchClaims()).photoHash!]).toEqual([...photoHashOf(portrait)]);
    const all = [
      phone.fetchClaims(),
      phone.fetchClaims(),
      phone.fetchClaims('defenderId'),
      tablet.fetchClaims(),
    ];
    const ids = (await Promise.all(all)).map(({ passId }) => passId.join());
    expect(ids[0]).toBe(ids[1]);
    expect(new Set(ids).size).toBe(3);
  });

  test('lasts exactly 72 hours, across a change of the clocks', async () => {
    server.clock.set('2027-03-27T10:00:00Z');
    const { document } = await holderOfBoth();
    server.clock.advance(72 * HOUR - 1000);
    expect((await scan(document)).verdict).toBe('valid');
    server.clock.advance(1000);
    expect(await scan(document)).toMatchObject({
      reason: 'passExpired',
      holder: { photoUrl: null },
    });
  });

  test('for a defender’s ID ends at the Kyiv midnight after its last day', async () => {
    server.clock.set('2035-12-31T21:59:59Z');
    const member = await server.signIn('id-only@example.org');
    const token = () => member.get('/qr-token?kind=defenderId');
    expect((await token()).body.expiresAt).toBe('2035-12-31T22:00:00.000Z');
    server.clock.advance(1000);
    expect((await token()).status).toBe(403);
    expect((await member.get('/defender-id')).body.status).toBe('expired');
  });

  test.each([
    ['id-only@example.org', [404, 403, 200, 200]],
    ['reviewer@example.org', [200, 200, 404, 403]],
    ['suspended@example.org', [200, 403, 200, 403]],
  ])('is issued to %s only for what they validly hold', async (email, statuses) => {
    const member = await server.signIn(email);
    const paths = [
      '/document',
      '/qr-token?kind=document',
      '/defender-id',
      '/qr-token?kind=defenderId',
    ];
    const replies = await Promise.all(paths.map((path) => member.get(path)));
    expect(replies.map(({ status }) => status)).toEqual(statuses);
  });
});

describe('a withdrawal', () => {
  test.each([
    [
      ['--document', 'revoked'],
      ['withdrawn', null],
    ],
    [
      ['--defender-id', 'revoked'],
      [null, 'withdrawn'],
    ],
    [
      ['--document', 'suspended'],
      ['withdrawn', 'withdrawn'],
    ],
    [['--discharged'], ['withdrawn', 'withdrawn']],
  ])('by status %j holds at once', async (options, reasons) => {
    const { document, id } = await holderOfBoth();
    expect(await reasonsFor(document, id)).toEqual([null, null]);
    await setStatus(...options);
    expect(await reasonsFor(document, id)).toEqual(reasons);
  });

  test('is never undone: a restored document gets a new pass', async () => {
    const { member, document } = await holderOfBoth();
    await setStatus('--document', 'revoked');
    expect((await member.get('/document')).body.status).toBe('revoked');
    await setStatus('--document', 'valid');
    expect(await reasonsFor(document, await member.fetchPass())).toEqual(['withdrawn', null]);
  });

  test('by suspension outlasts a later revocation of the document', async () => {
    const { member } = await holderOfBoth();
    await setStatus('--document', 'suspended');
    await setStatus('--document', 'revoked');
    expect((await member.get('/qr-token?kind=defenderId')).status).toBe(403);
    await setStatus('--lift-suspension');
    expect((await member.get('/qr-token?kind=defenderId')).status).toBe(200);
    expect((await member.get('/qr-token?kind=document')).status).toBe(403);
  });

  test('by discharge ends every sign-in, and the record counts as not found', async () => {
    const { member } = await holderOfBoth();
    await setStatus('--discharged');
    expect((await member.get('/me')).status).toBe(401);
    await expect(server.signIn('member@example.org')).rejects.toThrow('404');
    await setStatus('--reinstated');
    expect(await reasonsFor((await holderOfBoth()).document)).toEqual([null]);
  });

  test('by sign-out concerns that device; by the operator, all of them', async () => {
    const [phone, tablet] = [await holderOfBoth(), await holderOfBoth()];
    await phone.member.post('/auth/sign-out');
    expect(await reasonsFor(phone.id, tablet.id)).toEqual(['withdrawn', null]);
    await server.run('sign-out', '00100001');
    expect(await reasonsFor(tablet.document, tablet.id)).toEqual(['withdrawn', 'withdrawn']);
  });

  test('catches a first pass that is being issued at that very moment', async () => {
    for (let round = 0; round < 10; round++) {
      const member = await server.signIn('member@example.org');
      const [pass] = await Promise.all([
        member.fetchPass().catch(() => null),
        round % 2 ? setStatus('--document', 'revoked') : member.post('/auth/sign-out'),
      ]);
      expect(pass ? (await scan(pass)).reason : 'withdrawn').toBe('withdrawn');
      await setStatus('--document', 'valid');
    }
  });

  test('changes the trust list’s ETag, and leaves it once the last credential has expired', async () => {
    const { member } = await holderOfBoth();
    const unchanged = { 'if-none-match': (await server.guest.get('/trust')).headers.get('etag')! };
    server.clock.advance(MINUTE);
    const renewed = await server.guest.get('/trust', unchanged);
    expect([renewed.status, renewed.headers.get('date')]).toEqual([
      304,
      server.clock.now().toUTCString(),
    ]);

    await member.post('/auth/sign-out');
    await passTime(server, 72 * HOUR);
    await cleanUp(server.services);
    const { withdrawn } = (await server.guest.get('/trust', unchanged)).body;
    expect(Buffer.from(withdrawn, 'base64url')).toHaveLength(12);
    await passTime(server, 2 * HOUR);
    await cleanUp(server.services);
    expect((await server.guest.get('/trust')).body.withdrawn).toBe('');
  });

  test('is not made by after-restore, but can be made after it', async () => {
    const { member, document, id } = await holderOfBoth();
    await server.run('after-restore');
    await cleanUp(server.services);
    expect((await member.get('/me')).status).toBe(401);
    await setStatus('--defender-id', 'revoked');
    expect(await reasonsFor(document, id)).toEqual([null, 'withdrawn']);
  });
});

describe('the status command', () => {
  test('writes an audit entry that nobody can change', async () => {
    await setStatus('--document', 'suspended');
    const { stdout } = await server.run('audit', '--subject', '0010 0001', '--action', 'status');
    expect(JSON.parse(stdout)).toMatchObject({
      actor: 'operator:test',
      details: { reason: 'Order 1', to: expect.stringContaining('document suspended') },
    });
    for (const change of ['delete from audit_log', 'truncate audit_log']) {
      await expect(server.db.execute(change)).rejects.toMatchObject({
        cause: { message: 'audit_log is append-only' },
      });
    }
  });

  test('names the cause of each refusal', async () => {
    const refusals = {
      'No record has the service number 7': ['7', '--reason', 'x', '--discharged'],
      'has no military document': ['00100002', '--reason', 'x', '--document', 'revoked'],
      'has no defender’s ID': ['00100003', '--reason', 'x', '--defender-id', 'revoked'],
      'Name the change': ['00100001', '--reason', 'x'],
      '--reason': ['00100001', '--reason', ' ', '--discharged'],
    };
    for (const [cause, args] of Object.entries(refusals)) {
      const stderr = expect.stringContaining(cause);
      expect(await server.run('status', ...args)).toMatchObject({ code: 1, stderr });
    }
  });
});
