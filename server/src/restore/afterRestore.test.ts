import { expect, test } from 'vitest';
import { passTime } from '../auth/testing/passTime';
import { newPerson } from '../auth/testing/samples';
import { cleanUp } from '../cleanUp';
import { listKeys } from '../documents/issuerKeys';
import { hasPostgres } from '../testing/postgres';
import { HOUR } from '../testing/testClock';
import {
  backUp,
  folder,
  MEMBER,
  NEWCOMER,
  reasonFor,
  replay,
  restore,
  run,
  server,
  setStatus,
  setUpDrills,
  type Pass,
} from './testing/drill';

setUpDrills();

function logOf(...entries: object[]) {
  const common = { at: '2027-01-05T09:00:00.000Z', actor: 'operator:anna', action: 'status' };
  const lines = entries.map((entry, index) =>
    JSON.stringify({ id: 900 + index, ...common, subject: MEMBER.serviceNumber, ...entry }),
  );
  return `${lines.join('\n')}\n`;
}

const withDump = test.runIf(hasPostgres);

withDump(
  'a pass that the dump lacks is never confirmed, and is withdrawn by the saved log',
  async () => {
    await backUp();
    const pass = await (await server.signIn(MEMBER.email)).fetchPass();
    await setStatus(MEMBER.serviceNumber, '--discharged');
    const log = await restore();

    await run('after-restore');
    expect(await reasonFor(pass)).toBe('passExpired');
    expect(await replay(log)).toContain('Reapplied: 1 withdrawal, 1 status.\nNot reapplied: 0.');
    expect((await server.recordOf(MEMBER.email)).dischargedAt).not.toBeNull();

    // The restored database's own log serves a second restore.
    await replay(await restore());
    await passTime(server, 71 * HOUR);
    await cleanUp(server.services);
    expect(await reasonFor(pass)).toBe('withdrawn');
    await passTime(server, 3 * HOUR);
    await cleanUp(server.services);
    expect((await server.guest.get('/trust')).body.withdrawn).toBe('');
  },
);

withDump('a member’s own sign-out withdraws that device’s pass again, and no other', async () => {
  const [lost, kept] = [await server.signIn(MEMBER.email), await server.signIn(MEMBER.email)];
  const passes = [await lost.fetchPass(), await kept.fetchPass()];
  await backUp();
  await lost.post('/auth/sign-out');
  await replay(await restore());
  expect(await Promise.all(passes.map(reasonFor))).toEqual(['withdrawn', null]);
});

withDump(
  'someone whom the dump lacks loses their pass at once, and is stopped once imported',
  async () => {
    await backUp();
    const roster = folder.write('newcomer.csv', NEWCOMER);
    await run('import', 'records', roster);
    const pass = await (await server.signIn('new@example.org')).fetchPass();
    await setStatus('777', '--frozen');
    const log = await restore();

    const summary = await replay(log);
    expect(summary).toMatch(/import records: import its files again\. .*newcomer\.csv/);
    expect(summary).toContain('status 777: the dump lacks this record');
    expect(await reasonFor(pass)).toBe('withdrawn');
    await run('import', 'records', roster);
    expect(await replay(log)).toContain('Reapplied: 1 status.');
    expect((await server.recordOf('new@example.org')).frozen).toBe(true);
  },
);

withDump(
  'an import’s stop and new address come back, and so does the lifting of a stop',
  async () => {
    await setStatus('00100003', '--document', 'suspended');
    await backUp();
    const change = 'service_number,email,document_status\n00100001,safe@example.org,revoked\n';
    await run('import', 'records', folder.write('change.csv', change));
    await setStatus('00100003', '--lift-suspension');
    await replay(await restore());
    expect((await server.recordOf('safe@example.org')).documentRevoked).toBe(true);
    expect((await server.recordOf('reviewer@example.org')).suspended).toBe(false);
  },
);

withDump(
  'a compromised key is dropped again, and a key that the dump lacks is listed',
  async () => {
    const idOf = async (state: string) =>
      (await listKeys(server.db)).find((key) => key.state === state)!.id;
    const [compromised, spare] = [await idOf('active'), await idOf('spare')];
    const pass = await (await server.signIn(MEMBER.email)).fetchPass();
    await backUp();
    await run('keys', 'activate', '--force');
    await run('keys', 'retire', compromised, '--compromised');
    const lost = await idOf('spare');
    await run('keys', 'activate', '--force');
    await run('keys', 'retire', spare);

    expect(await replay(await restore())).toContain(
      `keys.activate ${lost}: the dump lacks this key`,
    );
    expect([await reasonFor(pass), await idOf('active')]).toEqual(['unknownKey', spare]);
  },
);

withDump('an officer’s freeze, suspension, revocation and sign-out all hold again', async () => {
  const changes = [
    { frozen: true },
    { document: 'suspended' },
    { document: 'revoked' },
    { signOut: true },
  ];
  const people: { email: string; change: object; pass: Pass }[] = [];
  for (const change of changes) {
    const { email } = await newPerson(server);
    people.push({ email, change, pass: await (await server.signIn(email)).fetchPass() });
  }
  const records = () => Promise.all(people.map(({ email }) => server.recordOf(email)));
  await backUp();
  const officer = await server.signIn('reviewer@example.org');
  for (const { email, change } of people) {
    const page = `/people/${(await server.recordOf(email)).id}`;
    await officer.get(page);
    const request = { id: crypto.randomUUID(), reason: 'Captured', change };
    expect((await officer.post(`${page}/changes`, request)).body.state).toBe('applied');
  }
  const stopped = await records();

  expect(await replay(await restore())).toContain('Not reapplied: 0.');
  expect(await records()).toEqual(stopped);
  for (const { pass } of people) expect(await reasonFor(pass)).toBe('withdrawn');
});

test('nothing is applied twice, and a change made since the restore stands', async () => {
  const frozen = { details: { set: { frozen: true } } };
  const restored = { details: { set: { suspended: false, documentRevoked: false } } };
  await replay(folder.write('early.jsonl', logOf(frozen)));
  await setStatus(MEMBER.serviceNumber, '--unfrozen', '--document', 'revoked');

  const summary = await replay(folder.write('late.jsonl', logOf(frozen, restored)));
  expect(summary).toContain('Reapplied: nothing.\nNot reapplied: 1.');
  expect(summary).toContain('a change made since the restore stands');
  expect(await server.recordOf(MEMBER.email)).toMatchObject({
    frozen: false,
    documentRevoked: true,
  });
});

test('a log saved by version 0.1.0 is read, also with a byte-order mark and CRLF', async () => {
  const pass = await (await server.signIn('reviewer@example.org')).fetchPass();
  const log = logOf(
    { details: { reason: 'Order 9', to: 'suspended, document revoked, defender’s ID valid' } },
    { action: 'sign-out', subject: '00100003', details: { ended: 1 } },
  );
  await replay(folder.write('old.jsonl', `\uFEFF${log.replaceAll('\n', '\r\n')}`));
  expect(await server.recordOf(MEMBER.email)).toMatchObject({
    suspended: true,
    documentRevoked: true,
    defenderIdRevoked: false,
  });
  expect(await reasonFor(pass)).toBe('withdrawn');
  const entry = await run('audit', '--subject', MEMBER.serviceNumber, '--action', 'status');
  expect(JSON.parse(entry)).toMatchObject({
    actor: 'operator:anna',
    details: { reason: 'Order 9' },
  });
});

test('a missing, empty or cut-off log is refused, and nothing is changed', async () => {
  const device = await server.signIn(MEMBER.email);
  const cutOff = `${logOf({ details: { set: { frozen: true } } })}{"id":901,"at":"2027`;
  for (const [path, cause] of [
    [`${folder.path}/absent.jsonl`, 'Cannot read'],
    [folder.path, 'Cannot read'],
    [folder.write('empty.jsonl', '\n'), 'is empty'],
    [folder.write('cut.jsonl', cutOff), 'Line 2 of'],
  ]) {
    const refusal = await server.run('after-restore', '--audit', path);
    expect(refusal).toMatchObject({ code: 1, stderr: expect.stringContaining(cause) });
  }
  expect((await device.get('/me')).status).toBe(200);
});
