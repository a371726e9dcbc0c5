import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { eq } from 'drizzle-orm';
import { serverPath } from '../../paths';
import { units, users } from '../../records/tables';
import { startTestServer, type TestServerOptions } from '../../testing/testServer';
import { pushOutbox, reportEvents, reportRegisters, reports } from '../tables';

export type Office = Awaited<ReturnType<typeof openOffice>>;

export async function sampleTerms(): Promise<Record<string, unknown>[]> {
  return JSON.parse(await readFile(serverPath('assets/demo/contract-terms.json'), 'utf8'));
}

/** A test server with the sample people signed in, and an operator's shortcuts. */
export async function openOffice(options?: TestServerOptions) {
  const server = await startTestServer(options);
  const { db } = server;
  const folder = await mkdtemp(join(tmpdir(), 'reports-'));

  async function importFile(what: string, name: string, content: Buffer | string, flags: string[]) {
    await writeFile(join(folder, name), content);
    return server.run('import', what, join(folder, name), ...flags);
  }

  function importTerms(terms: unknown, ...flags: string[]) {
    const content = Buffer.isBuffer(terms) ? terms : JSON.stringify(terms);
    return importFile('terms', 'terms.json', content, flags);
  }

  let enlisted = 0;

  return {
    ...server,
    member: await server.signIn('member@example.org'),
    reviewer: await server.signIn('reviewer@example.org'),
    secondReviewer: await server.signIn('reviewer2@example.org'),
    /** Reviews for А0003; the three above serve in А0001. */
    outsideReviewer: await server.signIn('reviewer3@example.org'),
    importTerms,
    async changeTerm(id: string, change: object) {
      const term = (await sampleTerms()).find((sample) => sample.id === id);
      const { code, stderr } = await importTerms([{ ...term, ...change }]);
      if (code !== 0) throw new Error(stderr);
    },
    async moveMember(serviceNumber: string, unitCode: string) {
      const csv = `service_number,unit_code\n${serviceNumber},${unitCode}\n`;
      const { code, stderr } = await importFile('records', 'moves.csv', csv, []);
      if (code !== 0) throw new Error(stderr);
    },
    /** Signs in a further private, of А0001 unless told otherwise. */
    async enlist(record: Partial<typeof users.$inferInsert> = {}, unitCode = 'А0001') {
      const [unit] = await db.select().from(units).where(eq(units.code, unitCode));
      const email = `recruit${++enlisted}@example.org`;
      await db.insert(users).values({
        serviceNumber: `9${enlisted}`,
        email,
        lastName: 'Новак',
        firstName: 'Іван',
        birthDate: '2000-01-01',
        rankId: 2,
        unitId: unit!.id,
        ...record,
      });
      return server.signIn(email);
    },
    async clearReports() {
      for (const table of [pushOutbox, reportEvents, reports, reportRegisters])
        await db.delete(table);
    },
    async close() {
      await server.close();
      await rm(folder, { recursive: true });
    },
  };
}
