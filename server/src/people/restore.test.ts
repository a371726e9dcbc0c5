import { expect, onTestFinished, test } from 'vitest';
import { outcome } from '../reports/testing/requests';
import { NEW_RECORD_HEADER, newRecord } from '../roster/testing/registry';
import { hasPostgres, saveDump } from '../testing/postgres';
import { startTestServer } from '../testing/testServer';
import { openDesk } from './testing/desk';

const { registry, reviewers, ...desk } = openDesk();

const withDump = test.runIf(hasPostgres);

/** Dumps the database. Gives a function that restores the dump beside it, and saves its log. */
async function backUp() {
  const { server, folder } = registry;
  const dump = folder.write('companion.dump', '');
  await saveDump(dump, server.databaseUrl!);
  return async () => {
    const log = folder.write('audit.jsonl', (await server.run('audit')).stdout);
    const restored = await startTestServer({ seed: 'none', dump });
    onTestFinished(() => restored.close());
    restored.clock.set(server.clock.now());
    return {
      restored,
      replay: async () => (await restored.run('after-restore', '--audit', log)).stdout,
      importLines: (...lines: string[]) =>
        restored.run('import', 'records', folder.write('old.csv', lines.join('\n'))),
    };
  };
}

withDump('a restore loses no officer’s stop or change to a record', async () => {
  const { clock, recordOf } = registry.server;
  const [captured, careless] = [await desk.enlist(), await desk.enlist()];
  const codes = await Promise.all(
    [captured, careless].map(async ({ member }) => (await member.fetchPass())(clock.now())),
  );
  const restore = await backUp();

  await desk.send(captured.id, { frozen: true });
  await desk.grant(captured.id, { email: 'safe@example.org' });
  await desk.grant(captured.id, { rankId: 1 });
  await desk.grant(captured.id, { lastName: 'Сова', firstName: 'Лев', patronymic: 'Якович' });
  await desk.grant(captured.id, { contractEnd: 'open' });
  await desk.send(careless.id, { signOut: true });
  const { restored, replay, importLines } = await restore();
  expect(await replay()).toContain('Not reapplied: 0.');
  expect(await replay()).toContain('Reapplied: nothing.\nNot reapplied: 0.');

  await importLines(NEW_RECORD_HEADER, newRecord(captured.number));
  expect(await restored.recordOf('safe@example.org')).toEqual(await recordOf('safe@example.org'));
  for (const code of codes) {
    expect((await restored.guest.post('/qr-verify', { code })).body.reason).toBe('withdrawn');
  }
});

withDump('a declined proposal stays declined, and only an undecided one is listed', async () => {
  const { id } = await desk.addPerson();
  const inDump = await desk.propose(id, { email: 'captor@example.org' });
  const restore = await backUp();
  for (const proposal of [inDump, await desk.propose(id, { rankId: 22 })]) {
    await reviewers.second.post(`/people/changes/${proposal}/decline`, { reason: 'Наказу немає' });
  }
  await desk.propose(id, { position: 'Водій' });

  const { restored, replay } = await restore();
  expect(await replay()).toMatch(/Not reapplied: 1\.\n.*change-proposed.*Водій/);
  const second = await restored.signIn('reviewer2@example.org');
  expect(await outcome(desk.confirm(inDump, second))).toBe('409 declined');
});

withDump('no former address comes back to someone whom the dump lacks', async () => {
  const restore = await backUp();
  const { id, number, email } = await desk.enlist();
  await desk.grant(id, { email: 'latest@example.org' });

  const { restored, replay, importLines } = await restore();
  await importLines(NEW_RECORD_HEADER, newRecord(number).replace(email, 'latest@example.org'));
  await replay();
  await importLines(NEW_RECORD_HEADER, newRecord(number));
  expect((await restored.recordOf('latest@example.org')).serviceNumber).toBe(number);
});
