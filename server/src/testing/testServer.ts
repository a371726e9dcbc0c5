import { PassThrough } from 'node:stream';
import { text } from 'node:stream/consumers';
import { eq, sql } from 'drizzle-orm';
import { runOperatorCommand } from '../cli/operatorCommands';
import { lastCodeSentTo } from '../demo/mailbox';
import { seedDemo } from '../demo/seed';
import { seedRecords } from '../demo/seedRecords';
import { seedTerms } from '../demo/seedReports';
import { openServices } from '../installation';
import { notification } from '../platform/events';
import type { Letter } from '../platform/mail';
import { readSettings } from '../platform/settings';
import { users } from '../records/tables';
import { startServer } from '../server';
import { Client, signInAt, type Member } from './client';
import { openFilledDatabase, openRestoredDatabase } from './databases';
import { TestClock } from './testClock';

export interface TestServerOptions {
  /** `samples`: the sample units, records and terms. `demo`: all that the demo has. */
  seed?: 'none' | 'samples' | 'demo';
  /** Whether the server says that it is a demo, and has the demo's routes. */
  demo?: boolean;
  ticking?: boolean;
  /** A `pg_dump` file to start from, on PostgreSQL. */
  dump?: string;
  /** Environment settings, such as PUSH_RELAY_URL. */
  settings?: Record<string, string>;
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

const SEEDS = { samples: [seedRecords, seedTerms], demo: [seedDemo] };

function openDatabase({ dump, seed = 'samples', ticking = false }: TestServerOptions) {
  if (dump) return openRestoredDatabase(dump);
  return openFilledDatabase(`${seed}_${ticking ? 'now' : 'fixed'}`, async (connection) => {
    if (seed === 'none') return;
    const clock = new TestClock(ticking);
    const services = await openServices(connection, readSettings({}), 'demo', clock);
    for (const step of SEEDS[seed]) await step(services);
  });
}

/** The real server on a database of its own, with a clock and a mailbox that the test controls. */
export async function startTestServer(options: TestServerOptions = {}) {
  const { demo = false, ticking = false } = options;
  const { connection, url: databaseUrl, drop } = await openDatabase(options);
  const settings = readSettings({
    PORT: '0',
    LOG_LEVEL: 'error',
    DATABASE_URL: databaseUrl,
    ...options.settings,
  });
  const clock = new TestClock(ticking);
  const services = await openServices(connection, settings, 'demo', clock);
  const { db, mailer } = services;

  const mail = { sent: [] as Letter[], down: false, slowUntil: Promise.resolve() };
  services.mailer = {
    async probe() {
      if (mail.down) throw new Error('The mail server is down');
    },
    async send(letter) {
      await this.probe();
      await mail.slowUntil;
      await mailer.send(letter);
      mail.sent.push(letter);
    },
  };

  const server = await startServer(services, demo);

  async function recordOf(email: string) {
    const [record] = await db.select().from(users).where(eq(users.email, email));
    if (!record) throw new Error(`No record has the address ${email}`);
    return record;
  }
  const lastCode = (email: string) => lastCodeSentTo(db, email);

  async function tell(member: Member, event: object) {
    const { id } = (await member.get('/me')).body;
    const json = sql`${JSON.stringify(event)}::text::json`;
    await db.execute(sql`select ${notification(sql`${id}::text`, json)}`);
  }

  return {
    url: server.url,
    databaseUrl,
    services,
    db,
    clock,
    mail,
    lastCode,
    recordOf,
    /** A caller with no sign-in. */
    guest: new Client(server.url),
    async signIn(email: string) {
      const { serviceNumber } = await recordOf(email);
      return signInAt(server.url, { serviceNumber, email }, lastCode);
    },
    tell,
    /** A stream of only what happens from now on. Events may come late, but keep their order. */
    async openEvents(member: Member) {
      const stream = await member.openEvents();
      const marker = crypto.randomUUID();
      await tell(member, { type: marker });
      while ((await stream.next())!.event !== marker);
      return stream;
    },
    /** Runs an operator's command in this process, on this server's clock. */
    async run(...args: string[]) {
      const output = { out: new PassThrough(), err: new PassThrough() };
      const [stdout, stderr] = [text(output.out), text(output.err)];
      const invocation = { args, cwd: process.cwd(), actor: 'operator:test' };
      const code = await runOperatorCommand(services, invocation, output);
      output.out.end();
      output.err.end();
      return { code, stdout: await stdout, stderr: await stderr };
    },
    async close() {
      await server.close();
      await connection.close();
      await drop?.();
    },
  };
}
