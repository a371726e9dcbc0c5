import { eq, sql } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import { sessions } from '../documents/tables';
import type { Api, Caller } from '../platform/api';
import { batchLookups } from '../platform/batching';
import { ApiError } from '../platform/errors';
import type { Services } from '../platform/services';
import { signInRequired } from '../platform/signInRequired';
import type { Rank } from '../platform/turns';
import { users } from '../records/tables';
import { callerColumns } from './caller';
import { markFirstUse } from './sessions';
import type { Tokens } from './tokens';

/**
 * Enforces each route's `config.access`, and refuses to start with a route that declares none.
 * The sign-in and the role are read at every request, so a change holds at once.
 */
export function enforceAccess(api: Api, { db, lanes, clock }: Services, tokens: Tokens): void {
  // A read by key. Behind a crowd signing in it would hold up every pass and section.
  const findCallers = lanes.checkpoint
    .select({ ...callerColumns, repeatableUntil: sessions.repeatableUntil })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(sql`${sessions.id} = any(${sql.placeholder('sessionIds')})`)
    .prepare('find_callers');
  const callerLookup = (rank?: Rank) =>
    batchLookups(
      (sessionIds) => findCallers.execute({ sessionIds }),
      (caller) => caller.sessionId,
      rank,
    );
  const lookups = {
    atOnce: callerLookup(),
    main: callerLookup('main'),
    content: callerLookup('content'),
  };

  async function admit(request: FastifyRequest): Promise<void> {
    const { access, rank = 'atOnce' } = request.routeOptions.config;
    const sessionId = tokens.readBearer(request.headers);
    const found = sessionId && (await lookups[rank](sessionId));
    if (!found) throw signInRequired();
    const { repeatableUntil, ...caller } = found;
    if (repeatableUntil) await markFirstUse(db, clock.now(), sessionId);
    if (access !== 'member' && access !== caller.role) {
      throw new ApiError(403, 'forbidden', {
        uk: 'Ваша роль не дає доступу до цієї дії',
        en: 'Your role does not allow this',
      });
    }
    request.caller = caller;
  }

  api.decorateRequest('caller', null as unknown as Caller);
  api.addHook('onRoute', (route) => {
    const access = route.config?.access;
    if (!access) throw new Error(`${route.url} declares no access`);
    const security = access === 'public' ? [] : [{ bearer: [] }];
    route.schema = Object.assign({ security, 'x-access': access }, route.schema);
    if (access !== 'public') route.onRequest = [route.onRequest ?? [], admit].flat();
  });
}
