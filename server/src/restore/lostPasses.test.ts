import { join } from 'node:path';
import { judgeCode } from '@companion/core/pass/judge';
import { openTrustList } from '@companion/core/pass/trust';
import { TestPhone } from '@companion/core/trust/testing/testPhone';
import { describe, expect, test } from 'vitest';
import { passTime } from '../auth/testing/passTime';
import { newPerson } from '../auth/testing/samples';
import { cleanUp } from '../cleanUp';
import { nodeVerify } from '../documents/nodeSignatures';
import { hasPostgres } from '../testing/postgres';
import release010 from '../testing/releases/0.1.0.json';
import { DAY, HOUR } from '../testing/testClock';
import { PartLine } from '../trust/testing/withdrawals';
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

type Person = typeof MEMBER;

const GOOD = null;
const ENDED = 'withdrawn';

/** What a guard's phone and a gate both say with no signal, just after they fetched the list. */
async function offlineReasons(...passes: Pass[]) {
  const phone = await new TestPhone().sync(new PartLine(server.guest).fetchPart);
  const lists = [(await phone.trust())!, openTrustList((await server.guest.get('/trust')).body)];
  const now = server.clock.now();
  const [onPhone, atGate] = await Promise.all(
    lists.map((list) =>
      Promise.all(
        passes.map(
          async (pass) => (await judgeCode(await pass(now), list, now, nodeVerify)).reason,
        ),
      ),
    ),
  );
  expect(onPhone).toEqual(atGate);
  return onPhone;
}

async function bothPasses({ email } = MEMBER) {
  const device = await server.signIn(email);
  return [await device.fetchPass(), await device.fetchPass('defenderId')];
}

const importRecords = (text: string) => run('import', 'records', folder.write('file.csv', text));
const byCommand =
  (...change: string[]) =>
  ({ serviceNumber }: Person) =>
    setStatus(serviceNumber, ...change);
const byImport =
  (column: string, value: string) =>
  ({ serviceNumber }: Person) =>
    importRecords(`service_number,${column}\n${serviceNumber},${value}\n`);
const byOfficer =
  (change: object) =>
  async ({ email }: Person) => {
    const officer = await server.signIn('reviewer@example.org');
    const request = { id: crypto.randomUUID(), reason: 'Captured', change };
    await officer.post(`/people/${(await server.recordOf(email)).id}/changes`, request);
  };
const signOut = ({ serviceNumber } = MEMBER) => run('sign-out', serviceNumber);

describe.runIf(hasPostgres)('a pass that a restore has lost', () => {
  setUpDrills();

  test.each(['with', 'without'])(
    'ends with each later stop of its holder, %s a saved log',
    async (log) => {
      const acts = {
        'no act': [async () => {}, GOOD, GOOD],
        discharge: [byCommand('--discharged'), ENDED, ENDED],
        suspension: [byCommand('--document', 'suspended'), ENDED, ENDED],
        revocation: [byCommand('--document', 'revoked'), ENDED, GOOD],
        'revoked ID': [byCommand('--defender-id', 'revoked'), GOOD, ENDED],
        'lifted stop': [byCommand('--lift-suspension'), GOOD, GOOD],
        'sign-out': [signOut, ENDED, ENDED],
        'officer’s freeze': [byOfficer({ frozen: true }), ENDED, ENDED],
        'officer’s sign-out': [byOfficer({ signOut: true }), ENDED, ENDED],
        'imported revocation': [byImport('document_status', 'revoked'), ENDED, GOOD],
        'imported address': [byImport('email', 'safe@example.org'), ENDED, ENDED],
        'imported end of ID': [byImport('defender_id_valid_until', '2027-01-06'), GOOD, ENDED],
        'imported post': [byImport('position', 'Водій'), GOOD, GOOD],
      } as const;
      const cases = [];
      for (const [name, [act, ...wanted]] of Object.entries(acts)) {
        cases.push({ name, act, wanted, person: await newPerson(server), passes: [] as Pass[] });
      }
      await backUp();
      for (const each of cases) each.passes = await bothPasses(each.person);
      const saved = await restore();
      await (log === 'with' ? replay(saved) : run('after-restore'));

      for (const { act, person } of cases) await act(person);
      for (const { name, passes, wanted } of cases) {
        expect(await offlineReasons(...passes), name).toEqual(wanted);
        expect(await reasonFor(passes[0]), name).toBe('passExpired');
      }
    },
  );

  test('ends also if it was its device’s second, after a stop that was lifted', async () => {
    const device = await server.signIn(MEMBER.email);
    await device.fetchPass();
    await setStatus(MEMBER.serviceNumber, '--document', 'suspended');
    await setStatus(MEMBER.serviceNumber, '--lift-suspension');
    await backUp();
    const second = await device.fetchPass();
    await replay(await restore());
    expect(await offlineReasons(second)).toEqual([GOOD]);
    await signOut();
    expect(await offlineReasons(second)).toEqual([ENDED]);
  });

  test('ends also if the dump lacks its holder, who comes back in a file as revoked', async () => {
    await backUp();
    await importRecords(NEWCOMER);
    const pass = await (await server.signIn('new@example.org')).fetchPass();
    await replay(await restore());
    await importRecords(NEWCOMER.replace(',valid', ',revoked'));
    expect(await offlineReasons(pass)).toEqual([ENDED]);
  });

  test('ends also if the dump is from before the upgrade', async () => {
    const dump = join(import.meta.dirname, '../testing/releases/0.1.0.dump');
    await restore({ dump, settings: release010.settings });
    const passes = await bothPasses();
    await replay(await restore({ dump, settings: release010.settings }));
    await signOut();
    expect(await offlineReasons(...passes)).toEqual([ENDED, ENDED]);
  });

  test('stays good when the saved log has only a stop from before it', async () => {
    await backUp();
    const [captured] = await bothPasses();
    await signOut();
    const [next] = await bothPasses();
    const log = await restore();
    await run('after-restore');
    await replay(log);
    expect(await offlineReasons(captured, next)).toEqual([ENDED, GOOD]);
  });

  test('stays good when an import repeats a logged change of address, and ends with a new one', async () => {
    async function importBoth() {
      await importRecords(NEWCOMER.replace('new@', 'mistyped@'));
      await importRecords(NEWCOMER);
    }
    await backUp();
    await importBoth();
    const pass = await (await server.signIn('new@example.org')).fetchPass();
    const log = await restore();
    await replay(log);
    await importBoth();
    await replay(log);
    expect(await offlineReasons(pass)).toEqual([GOOD]);
    await importRecords(NEWCOMER.replace('new@', 'safe@'));
    expect(await offlineReasons(pass)).toEqual([ENDED]);
  });

  test('stays good when an import repeats the shortening of an ID, and ends with a further one', async () => {
    const shortenTo = (day: string) => byImport('defender_id_valid_until', day)(MEMBER);
    await backUp();
    await shortenTo('2027-01-07');
    const [, id] = await bothPasses();
    await replay(await restore());
    await shortenTo('2027-01-07');
    expect(await offlineReasons(id)).toEqual([GOOD]);
    await shortenTo('2027-01-06');
    expect(await offlineReasons(id)).toEqual([ENDED]);
  });

  test('ends when a file restates a stop whose lifting was lost, and is listed once', async () => {
    const suspend = () => byImport('document_status', 'suspended')(MEMBER);
    const list = async () => (await server.guest.get('/trust')).body.withdrawn;
    await suspend();
    await backUp();
    await setStatus(MEMBER.serviceNumber, '--lift-suspension');
    const passes = await bothPasses();
    await restore();
    await run('after-restore');
    expect(await suspend()).toContain('0 changed, 1 unchanged');
    expect(await offlineReasons(...passes)).toEqual([ENDED, ENDED]);
    const once = await list();
    await suspend();
    expect(await list()).toBe(once);
  });

  test('ends when a file that was imported before stops its holder again', async () => {
    const suspend = () => byImport('document_status', 'suspended')(MEMBER);
    await backUp();
    await suspend();
    await setStatus(MEMBER.serviceNumber, '--lift-suspension');
    const passes = await bothPasses();
    await replay(await restore());
    await suspend();
    expect(await offlineReasons(...passes)).toEqual([ENDED, ENDED]);
  });

  test('ends after a second restore with no saved log, once the lost stops are repeated', async () => {
    await run('after-restore');
    await backUp();
    await setStatus(MEMBER.serviceNumber, '--document', 'suspended');
    await byImport('position', 'Водій')(MEMBER);
    await setStatus(MEMBER.serviceNumber, '--lift-suspension');
    const [pass] = await bothPasses();
    await restore();
    await run('after-restore');
    await setStatus(MEMBER.serviceNumber, '--document', 'suspended');
    await setStatus(MEMBER.serviceNumber, '--lift-suspension');
    await setStatus(MEMBER.serviceNumber, '--discharged');
    expect(await offlineReasons(pass)).toEqual([ENDED]);
  });

  test('takes no later pass with it, and stays ended through a second restore', async () => {
    await backUp();
    const [lost] = await bothPasses();
    await replay(await restore());
    await signOut();
    const [later] = await bothPasses();
    expect(await offlineReasons(lost, later)).toEqual([ENDED, GOOD]);

    await replay(await restore());
    expect(await offlineReasons(lost, later)).toEqual([ENDED, GOOD]);
    await signOut();
    const [latest] = await bothPasses();
    expect(await offlineReasons(lost, later, latest)).toEqual([ENDED, ENDED, GOOD]);
  });

  test('is replaced if a log that is replayed late withdraws its series', async () => {
    await backUp();
    await replay(await restore());
    await byImport('defender_id_valid_until', '2027-01-06')(MEMBER);
    const log = await restore();
    await run('after-restore');
    const [, early] = await bothPasses();
    await replay(log);
    const [, next] = await bothPasses();
    expect(await offlineReasons(early, next)).toEqual([ENDED, GOOD]);
    expect(await reasonFor(early)).toBe(ENDED);
  });

  test('does not spoil its holder’s next pass for a guard whose list is days old', async () => {
    await run('after-restore');
    await signOut();
    const oldList = openTrustList((await server.guest.get('/trust')).body);
    await passTime(server, 74 * HOUR);
    await cleanUp(server.services);
    const [next] = await bothPasses();
    const now = server.clock.now();
    expect((await judgeCode(await next(now), oldList, now, nodeVerify)).verdict).toBe('valid');
  });

  test.each([92, -92])('ends also if the restore’s clock was off by %i days', async (days) => {
    await backUp();
    const [pass] = await bothPasses();
    await restore();
    server.clock.advance(days * DAY);
    await run('after-restore');
    server.clock.advance(-days * DAY);
    await passTime(server, 71 * HOUR);
    await signOut();
    expect(await offlineReasons(pass)).toEqual([ENDED]);
  });

  test('adds nothing to the list once it must have run out, nor with no restore', async () => {
    await signOut();
    await run('after-restore');
    await passTime(server, 74 * HOUR);
    await signOut();
    expect((await server.guest.get('/trust')).body.withdrawn).toBe('');
  });
});
