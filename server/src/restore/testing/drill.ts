import { afterAll, afterEach, beforeEach, expect } from 'vitest';
import { scratchFolder } from '../../imports/testing/files';
import { saveDump } from '../../testing/postgres';
import { MINUTE } from '../../testing/testClock';
import { startTestServer, type TestServer } from '../../testing/testServer';

export type Pass = (now: Date) => Promise<string>;

export const MEMBER = { serviceNumber: '00100001', email: 'member@example.org' };
export const NEWCOMER = `service_number,email,last_name,first_name,birth_date,rank,unit_code,issuer,document_status
777,new@example.org,Бондар,Іван,2000-01-01,солдат,А0001,Міністерство оборони України,valid
`;

export let folder: ReturnType<typeof scratchFolder>;
export let server: TestServer;
let dump: string;

/** Gives each test of the file its own `server`, which a restore replaces. */
export function setUpDrills() {
  folder = scratchFolder();
  beforeEach(async () => {
    server = await startTestServer();
  });
  afterEach(() => server.close());
  afterAll(() => folder.remove());
}

export async function backUp() {
  dump = folder.write('companion.dump', '');
  await saveDump(dump, server.databaseUrl!);
  server.clock.advance(MINUTE);
}

/** Puts the dump in the place of the database, and gives the log that was saved from that. */
export async function restore(
  from: { dump: string; settings?: Record<string, string> } = { dump },
) {
  const log = folder.write('audit.jsonl', (await server.run('audit')).stdout);
  const now = server.clock.now().getTime();
  await server.close();
  server = await startTestServer({ seed: 'none', ...from });
  server.clock.set(new Date(now + MINUTE));
  return log;
}

export async function run(...args: string[]) {
  const { code, stdout, stderr } = await server.run(...args);
  expect(code, stderr).toBe(0);
  return stdout;
}

export const replay = (log: string) => run('after-restore', '--audit', log);
export const setStatus = (number: string, ...change: string[]) =>
  run('status', number, ...change, '--reason', 'Order 7');
export const reasonFor = async (pass: Pass) =>
  (await server.guest.post('/qr-verify', { code: await pass(server.clock.now()) })).body.reason;
