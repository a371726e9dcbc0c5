import type { Api } from './api';
import type { Services } from './services';
import { createStreamLimit, STREAMS_PER_SIGN_IN } from './streamLimit';

export function eventRoutes(api: Api, { db, events }: Services, streamLifeSeconds: number): void {
  const countStream = createStreamLimit(db);
  /** What closes each stream. */
  const open = new Set<() => void>();
  api.addHook('preClose', async () => open.forEach((close) => close()));

  api.get(
    '/events',
    {
      sse: 'manual',
      config: { access: 'member' },
      schema: {
        tags: ['Account'],
        summary: 'Server-sent events for the caller: `ready`, then `report` at each change',
        description:
          'The stream ends whenever it may have missed something. Reconnect and refetch. ' +
          `A sign-in keeps only its ${STREAMS_PER_SIGN_IN} newest streams.`,
      },
    },
    async ({ caller, raw }, reply) => {
      // A caller who left while being admitted would never be unsubscribed.
      if (raw.socket.destroyed) return;
      const { sse } = reply;
      const close = (): void => sse.close();
      const send = (event: string, data: object): void =>
        void sse.send({ event, data }).catch(close);

      sse.keepAlive();
      const counted = countStream(caller, close);
      const unsubscribe = events.subscribe(caller.userId, {
        onEvent(event) {
          if (counted.takes(event)) return;
          const { type, ...data } = event;
          // Events come a moment after their commit, so a stream may be open in time for its own.
          if (type === 'signIn' && data.deviceId === caller.sessionId) return;
          if (type !== 'signInEnded') send(type, data);
          else if (data.sessionId === caller.sessionId) close();
        },
        onGap: close,
      });
      const expiry = setTimeout(close, streamLifeSeconds * 1000);
      open.add(close);
      sse.onClose(() => {
        unsubscribe();
        clearTimeout(expiry);
        open.delete(close);
        counted.ended();
      });
      send('ready', {});
    },
  );
}
