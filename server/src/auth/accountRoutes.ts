import { device, user, userChange, type User } from '@companion/core/api/account';
import { idParams, pageOf } from '@companion/core/api/common';
import { fullNameOf } from '@companion/core/people/names';
import { desc, eq, sql } from 'drizzle-orm';
import { noContent, type Api, type Caller } from '../platform/api';
import type { Queryable } from '../platform/database';
import { notFound } from '../platform/errors';
import { wholeList } from '../platform/paging';
import type { Services } from '../platform/services';
import { units, users } from '../records/tables';
import { signInRequired } from './access';
import { endSessions } from './sessions';
import { sessions } from './tables';

const tags = ['Account'];
const config = { access: 'member' } as const;

export function accountRoutes(api: Api, { db, clock }: Services): void {
  api.get(
    '/me',
    { config, schema: { tags, summary: 'The caller’s profile', response: { 200: user } } },
    ({ caller }) => readProfile(db, caller),
  );

  api.patch(
    '/me',
    {
      config,
      schema: {
        tags,
        summary: 'Set the language, or this device’s push token',
        body: userChange,
        response: { 200: user },
      },
    },
    async ({ caller, body: { language, pushToken } }) => {
      await db.transaction(async (tx) => {
        if (language) await tx.update(users).set({ language }).where(eq(users.id, caller.userId));
        if (pushToken !== undefined) await claimPushToken(tx, caller.sessionId, pushToken);
      });
      return readProfile(db, caller);
    },
  );

  api.get(
    '/devices',
    {
      config,
      schema: { tags, summary: 'The caller’s sign-ins', response: { 200: pageOf(device) } },
    },
    async ({ caller }) => {
      const rows = await db
        .select()
        .from(sessions)
        .where(eq(sessions.userId, caller.userId))
        .orderBy(desc(sessions.lastUsedAt));
      return wholeList(
        rows.map((session) => ({
          id: session.id,
          name: session.deviceName,
          signedInAt: session.signedInAt.toISOString(),
          lastUsedAt: session.lastUsedAt.toISOString(),
          current: session.id === caller.sessionId,
        })),
      );
    },
  );

  api.delete(
    '/devices/:id',
    {
      config,
      schema: {
        tags,
        summary: 'End one of the caller’s sign-ins and withdraw its passes',
        params: idParams,
        response: noContent,
      },
    },
    async ({ caller, params }, reply) => {
      const own = sql`${eq(sessions.id, params.id)} and ${eq(sessions.userId, caller.userId)}`;
      const ended = await db.transaction((tx) => endSessions(tx, clock.now(), own));
      if (ended === 0) throw notFound();
      return reply.status(204).send();
    },
  );
}

async function readProfile(db: Queryable, caller: Caller): Promise<User> {
  const [row] = await db
    .select({ record: users, unit: units, pushToken: sessions.pushToken })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .innerJoin(units, eq(units.id, users.unitId))
    .where(eq(sessions.id, caller.sessionId));
  if (!row) throw signInRequired();
  const { record, unit, pushToken } = row;
  // The response schema keeps only its own fields.
  return {
    ...record,
    email: record.email ?? '',
    pushToken,
    fullName: fullNameOf(record),
    unitCode: unit.code,
    unitName: unit.name,
  };
}

/** A token belongs to one sign-in, so a phone's last holder hears nothing of the one before. */
async function claimPushToken(
  tx: Queryable,
  sessionId: string,
  pushToken: string | null,
): Promise<void> {
  if (pushToken) {
    await tx.execute(sql`select pg_advisory_xact_lock(hashtext(${pushToken}))`);
    await tx.update(sessions).set({ pushToken: null }).where(eq(sessions.pushToken, pushToken));
  }
  await tx.update(sessions).set({ pushToken }).where(eq(sessions.id, sessionId));
}
