import { afterAll, beforeAll } from 'vitest';
import { scratchFolder } from '../../imports/testing/files';
import { startTestServer, type TestServer } from '../../testing/testServer';

export const NEW_RECORD_HEADER =
  'service_number,email,last_name,first_name,birth_date,rank,unit_code';

/** A row under NEW_RECORD_HEADER. */
export const newRecord = (number: string) =>
  `${number},n${number}@example.org,Новак,Іван,01.02.2000,солдат,А0001`;

/** One test server for the file, with an operator's shortcuts. */
export function openRegistry() {
  const folder = scratchFolder();
  let server: TestServer;
  beforeAll(async () => {
    server = await startTestServer();
  });
  afterAll(async () => {
    await server.close();
    folder.remove();
  });

  const importLines = (kind: string, lines: string[], ...flags: string[]) =>
    server.run('import', kind, folder.write(`${kind}.csv`, lines.join('\n')), ...flags);
  let enlisted = 0;

  return {
    folder,
    get server() {
      return server;
    },
    importLines,
    /** An import of records that has to succeed; gives its summary. */
    async change(...lines: string[]) {
      const { code, stdout, stderr } = await importLines('records', lines);
      if (code !== 0) throw new Error(stderr);
      return stdout;
    },
    /** Imports and signs in a further member, who holds both documents. */
    async enlist() {
      const number = `0090${++enlisted}`;
      const email = `n${number}@example.org`;
      await this.change(
        `${NEW_RECORD_HEADER},issuer,document_status,defender_id_number,defender_id_valid_until`,
        `${newRecord(number)},МОУ,valid,D-${number},31.12.2035`,
      );
      const member = await server.signIn(email);
      const shown = [await member.fetchPass('document'), await member.fetchPass('defenderId')];
      /** Of the document's code and the defender's ID's, as fetched at first. */
      const verdicts = () =>
        Promise.all(
          shown.map(async (show) => {
            const code = await show(server.clock.now());
            return (await server.guest.post('/qr-verify', { code })).body.verdict;
          }),
        );
      return { number, email, member, verdicts };
    },
    exported: async () => (await server.run('export', 'records')).stdout,
    async audit(...filter: string[]) {
      const { stdout } = await server.run('audit', ...filter);
      return stdout.split('\n').flatMap((line) => (line ? [JSON.parse(line)] : []));
    },
  };
}
