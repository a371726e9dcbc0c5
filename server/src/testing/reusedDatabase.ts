// Starting PGlite takes most of a second, and putting its rows back a few milliseconds.
import type { PGlite } from '@electric-sql/pglite';
import type { Connection } from '../platform/database';

interface Embedded {
  client: PGlite;
  connection: Connection;
}

const TABLES = "select tablename as name from pg_tables where schemaname = 'public'";
const SEQUENCE_RESETS = `
  select format('select setval(%L, %s, %L);', sequencename, coalesce(last_value, 1),
    last_value is not null) as reset
  from pg_sequences where schemaname = 'public'`;
const CATALOGS = ['pg_class', 'pg_attribute', 'pg_constraint', 'pg_trigger', 'pg_proc'];
/** Changes with any table, column, constraint, trigger or function. */
const STRUCTURE = CATALOGS.map(
  (catalog) => `select count(*), max(xmin::text::int) from ${catalog}`,
).join(' union all ');

/** Gives a function that puts the database back as it is now, and says whether it could. */
async function remember(client: PGlite): Promise<() => Promise<boolean>> {
  const rowsOf = async (query: string) => (await client.query<Record<string, string>>(query)).rows;
  const tables = (await rowsOf(TABLES)).map(({ name }) => name);
  const forEach = (statement: (table: string) => string) => tables.map(statement).join(';');
  await client.exec(
    `create schema seed; ${forEach((t) => `create table seed.${t} as table ${t}`)}`,
  );
  const restore = `
    set local session_replication_role = replica;
    ${forEach((table) => `delete from ${table}; insert into ${table} table seed.${table}`)};
    ${(await rowsOf(SEQUENCE_RESETS)).map(({ reset }) => reset).join('')}`;
  const readStructure = async () => JSON.stringify(await rowsOf(STRUCTURE));
  const structure = await readStructure();

  return async () => {
    if ((await readStructure()) !== structure) return false;
    await client.exec(restore);
    return true;
  };
}

const spares = new Map<string, Embedded & { reset(): Promise<boolean> }>();

/** Lends the database that the last test of this kind left, or else the one that `open` gives. */
export async function reuseEmbedded(
  kind: string,
  open: () => Promise<Embedded>,
): Promise<Connection> {
  const spare = spares.get(kind);
  spares.delete(kind);
  const { client, connection } = spare ?? (await open());
  const reset = spare?.reset ?? (await remember(client));
  const channels: string[] = [];
  return {
    ...connection,
    listen(channel, listener) {
      channels.push(channel);
      return connection.listen(channel, listener);
    },
    async close() {
      for (const channel of channels) await client.unlisten(channel);
      if ((await reset()) && !spares.has(kind)) spares.set(kind, { client, connection, reset });
      else await connection.close();
    },
  };
}
