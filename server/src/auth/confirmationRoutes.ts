import { confirmationRequest } from '@companion/core/api/account';
import { noContent, type Api, type Caller } from '../platform/api';
import { ApiError } from '../platform/errors';
import type { Services } from '../platform/services';
import { redeemCode, sendCode, type Asker } from './codes';
import { readProfile } from './profile';

const tags = ['Signing in'];
const config = { access: 'member' } as const;

/** Lets a signed-in member show that they still read the record's mailbox. */
export function confirmationRoutes(api: Api, services: Services): void {
  const { db } = services;

  async function askerOf(caller: Caller): Promise<Asker> {
    const { serviceNumber, email } = await readProfile(db, caller);
    return { serviceNumber, email, sessionId: caller.sessionId };
  }

  api.post(
    '/me/code',
    {
      config,
      schema: {
        tags,
        summary: 'Mail the caller a code that confirms who holds this device',
        response: noContent,
      },
    },
    async (request, reply) => {
      await sendCode(services, await askerOf(request.caller), request);
      return reply.status(204).send();
    },
  );

  api.post(
    '/me/code/confirm',
    {
      config,
      schema: {
        tags,
        summary: 'Check that code. It opens no new sign-in',
        body: confirmationRequest,
        response: noContent,
      },
    },
    async ({ caller, body }, reply) => {
      const asker = await askerOf(caller);
      const redeemed = await db.transaction((tx) => redeemCode(tx, services, asker, body.code));
      // Not 401, which a client would answer by renewing its token and spending a second try.
      if ('refusal' in redeemed) throw new ApiError(409, 'wrongCode', redeemed.refusal);
      return reply.status(204).send();
    },
  );
}
