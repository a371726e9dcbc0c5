import { randomBytes } from 'node:crypto';
import type { Role } from '@companion/core/api/account';
import { freePort } from '../../../../scripts/postgres.mjs';
import { createTokens } from '../../auth/tokens';
import { systemClock } from '../../platform/clock';
import { Secrets } from '../../platform/secrets';
import type { Services } from '../../platform/services';
import { Member } from '../../testing/client';
import { queryOnce } from '../../testing/postgres';
import { startServerProcess } from '../../testing/processes';

export type Fleet = Awaited<ReturnType<typeof startFleet>>;

/** Real demo processes that share one PostgreSQL database. */
export async function startFleet(databaseUrl: string, size: number, more = {}) {
  const SECRET_KEY = randomBytes(32).toString('hex');
  const settings = {
    DATABASE_URL: databaseUrl,
    SECRET_KEY,
    REQUESTS_PER_MINUTE: '9999999',
    ...more,
  };
  const start = (port: string) => startServerProcess('demo', { ...settings, PORT: port });
  const processes: Awaited<ReturnType<typeof start>>[] = [];
  while (processes.length < size) processes.push(await start(String(await freePort())));

  const urls = processes.map(({ url }) => url);
  const query = (text: string, values?: unknown[]) => queryOnce(databaseUrl, text, values);
  const tokens = createTokens({ secrets: new Secrets(SECRET_KEY), clock: systemClock } as Services);

  return {
    urls,
    query,
    pids: () => processes.map(({ pid }) => pid),
    kill: (index: number) => processes[index].stop('SIGKILL'),
    revive: async (index: number) =>
      void (processes[index] = await start(new URL(urls[index]).port)),
    stop: () => Promise.all(processes.map((each) => each.stop())),

    /** Adds people to А0001, each signed in at the first process, with a push token. */
    async enlist(count: number, role: Role = 'member') {
      const sessions = await query(
        `with enlisted as (
           insert into users (service_number, email, last_name, first_name, birth_date, rank_id,
             unit_id, role, issuer, document_issued_at, defender_id_number, defender_id_valid_until)
           select floor(random() * 1e15)::bigint, gen_random_uuid() || '@example.org', 'Новак', 'Іван',
             '1995-01-01', 2, units.id, $2, 'Міністерство оборони', now(), 'D-' || n, '2099-01-01'
           from units, generate_series(1, $1) as n where code = 'А0001' returning id)
         insert into sessions (user_id, device_public_key, push_token, signed_in_at, last_used_at)
         select id, sha256(uuid_send(id)), id, now(), now() from enlisted returning id`,
        [count, role],
      );
      return sessions.map(({ id }) => {
        const pair = tokens.issue({ sessionId: id, generation: 0 });
        return new Member(urls[0], pair, Buffer.alloc(0));
      });
    },
  };
}
