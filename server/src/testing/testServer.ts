import { PassThrough } from 'node:stream';
import { text } from 'node:stream/consumers';
import { PGlite } from '@electric-sql/pglite';
import { eq } from 'drizzle-orm';
import { runOperatorCommand } from '../cli/operatorCommands';
import { lastCodeSentTo } from '../demo/mailbox';
import { seedDemo } from '../demo/seed';
import { seedRecords } from '../demo/seedRecords';
import { seedTerms } from '../demo/seedReports';
import { openServices } from '../installation';
import { connectEmbedded } from '../platform/embedded';
import type { Letter } from '../platform/mail';
import { openPostgres } from '../platform/postgres';
import { readSettings } from '../platform/settings';
import { users } from '../records/tables';
import { startServer } from '../server';
import { Client, signInAt } from './client';
import { createScratchDatabase, hasPostgres, restoreDump } from './postgres';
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

let emptyDatabase: Promise<Blob> | undefined;

async function dumpEmptyDatabase() {
  const client = await PGlite.create();
  const connection = await connectEmbedded(client);
  const dump = await client.dumpDataDir('none');
  await connection.close();
  return dump;
}

async function openInMemory() {
  emptyDatabase ??= dumpEmptyDatabase();
  return connectEmbedded(await PGlite.create({ loadDataDir: await emptyDatabase }));
}

/** The real server on a database of its own, with a clock and a mailbox that the test controls. */
export async function startTestServer(options: TestServerOptions = {}) {
  const { seed = 'samples', demo = false, ticking = false } = options;
  const scratch = hasPostgres ? await createScratchDatabase() : undefined;
  if (options.dump) await restoreDump(options.dump, scratch!.url);
  const connection = await (scratch ? openPostgres(scratch.url) : openInMemory());
  const settings = readSettings({
    PORT: '0',
    LOG_LEVEL: 'error',
    DATABASE_URL: scratch?.url,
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

  if (seed === 'demo') await seedDemo(services);
  if (seed === 'samples') for (const step of [seedRecords, seedTerms]) await step(services);
  const server = await startServer(services, demo);

  async function recordOf(email: string) {
    const [record] = await db.select().from(users).where(eq(users.email, email));
    if (!record) throw new Error(`No record has the address ${email}`);
    return record;
  }
  const lastCode = (email: string) => lastCodeSentTo(db, email);

  return {
    url: server.url,
    databaseUrl: scratch?.url,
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
      await scratch?.drop();
    },
  };
}
