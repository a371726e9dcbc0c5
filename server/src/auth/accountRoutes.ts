import { device, user, userChange, type PushService } from '@companion/core/api/account';
import { idParams, pageOf } from '@companion/core/api/common';
import { desc, eq, sql } from 'drizzle-orm';
import { sessions } from '../documents/tables';
import { noContent, type Api } from '../platform/api';
import type { Queryable } from '../platform/database';
import { notFound } from '../platform/errors';
import { wholeList } from '../platform/paging';
import type { Services } from '../platform/services';
import { users } from '../records/tables';
import { readProfile } from './profile';
import { endOwnSession } from './sessions';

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
    async ({ caller, body: { language, pushToken, pushService = null } }) => {
      await db.transaction(async (tx) => {
        if (language) await tx.update(users).set({ language }).where(eq(users.id, caller.userId));
        if (pushToken !== undefined) {
          await claimPushToken(tx, caller.sessionId, pushToken, pushService);
        }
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
      if (!(await endOwnSession(db, clock.now(), own))) throw notFound();
      return reply.status(204).send();
    },
  );
}

/** A token belongs to one sign-in, so a phone's last holder hears nothing of the one before. */
async function claimPushToken(
  tx: Queryable,
  sessionId: string,
  pushToken: string | null,
  pushService: PushService | null,
): Promise<void> {
  if (pushToken) {
    await tx.execute(sql`select pg_advisory_xact_lock(hashtext(${pushToken}))`);
    await tx
      .update(sessions)
      .set({ pushToken: null, pushService: null })
      .where(eq(sessions.pushToken, pushToken));
  }
  await tx.update(sessions).set({ pushToken, pushService }).where(eq(sessions.id, sessionId));
}
