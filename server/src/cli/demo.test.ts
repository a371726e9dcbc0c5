import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { Client, signInAt } from '../testing/client';
import { runCli, startServerProcess } from '../testing/processes';

test.each(['audit', 'after-restore', 'import units units.csv'])(
  'with no DATABASE_URL and no demo, %s fails and creates nothing',
  async (command) => {
    const DATA_DIR = await mkdtemp(join(tmpdir(), 'companion-demo-'));
    onTestFinished(() => rm(DATA_DIR, { recursive: true }));
    expect(await runCli(command.split(' '), { DATA_DIR })).toEqual({
      code: 1,
      stdout: '',
      stderr: expect.stringContaining('Set DATABASE_URL'),
    });
    expect(await readdir(DATA_DIR)).toEqual([]);
  },
);

test(
  'the embedded demo takes commands, keeps out a second server, and survives a kill',
  { timeout: 300_000 },
  async () => {
    const settings = { DATA_DIR: await mkdtemp(join(tmpdir(), 'companion-demo-')) };
    let server = await startServerProcess('demo', settings);
    onTestFinished(async () => {
      await server.stop();
      await rm(settings.DATA_DIR, { recursive: true });
    });
    expect(server.output.stdout).toContain('00100001  member@example.org');
    const member = await signInAt(server.url, {
      serviceNumber: '00100001',
      email: 'member@example.org',
    });
    const [document, id] = [await member.fetchPass(), await member.fetchPass('defenderId')];
    const reasonFor = async (pass: typeof id) =>
      (await new Client(server.url).post('/qr-verify', { code: await pass() })).body.reason;
    const status = (...args: string[]) =>
      runCli(['status', ...args, '--reason', 'Order 1'], settings);
    const posts = (await member.get('/posts')).body;

    expect(await runCli(['demo'], { ...settings, PORT: '0' })).toMatchObject({
      code: 1,
      stderr: expect.stringContaining(`Process ${server.pid} already uses`),
    });
    expect(await status('00100001', '--document', 'revoked')).toMatchObject({
      code: 0,
      stdout: expect.stringContaining('Коваленко Олександр Миколайович'),
    });
    expect(await status('7', '--discharged')).toEqual({
      code: 1,
      stdout: '',
      stderr: 'No record has the service number 7.\n',
    });
    expect([await reasonFor(document), await reasonFor(id)]).toEqual(['withdrawn', null]);

    await server.stop('SIGKILL');
    const together = [
      status('00100001', '--defender-id', 'revoked'),
      runCli(['keys', 'add'], settings),
    ];
    expect((await Promise.all(together)).map(({ code }) => code)).toEqual([0, 0]);

    server = await startServerProcess('demo', settings);
    expect([await reasonFor(document), await reasonFor(id)]).toEqual(['withdrawn', 'withdrawn']);
    expect((await member.via(server.url).get('/posts')).body).toEqual(posts);

    const stream = await member.via(server.url).openEvents();
    expect((await server.stop()).code).toBe(0);
    expect(await stream.next()).toBeNull();
  },
);
