import { expect, onTestFinished, test } from 'vitest';
import { hasPostgres, saveDump } from '../testing/postgres';
import { startTestServer } from '../testing/testServer';
import { openDesk } from './testing/desk';

const { registry, ...desk } = openDesk();

test.runIf(hasPostgres)('a restore loses no officer’s stop or change of address', async () => {
  const { server, folder } = registry;
  const [captured, careless] = [await desk.enlist(), await desk.enlist()];
  const codes = await Promise.all(
    [captured, careless].map(async ({ member }) => (await member.fetchPass())(server.clock.now())),
  );
  const dump = folder.write('companion.dump', '');
  await saveDump(dump, server.databaseUrl!);

  await desk.send(captured.id, { frozen: true });
  await desk.grant(captured.id, { email: 'safe@example.org' });
  await desk.send(careless.id, { signOut: true });
  const log = folder.write('audit.jsonl', (await server.run('audit')).stdout);
  const restored = await startTestServer({ seed: 'none', dump });
  onTestFinished(() => restored.close());
  restored.clock.set(server.clock.now());
  expect((await restored.run('after-restore', '--audit', log)).code).toBe(0);

  const oldRoster = `service_number,email\n${captured.number},${captured.email}\n`;
  await restored.run('import', 'records', folder.write('old.csv', oldRoster));
  expect(await restored.recordOf('safe@example.org')).toMatchObject({ frozen: true });
  for (const code of codes) {
    expect((await restored.guest.post('/qr-verify', { code })).body.reason).toBe('withdrawn');
  }
});
