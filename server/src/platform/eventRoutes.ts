import type { Api } from './api';
import type { Services } from './services';

const STREAMS_PER_SIGN_IN = 5;

export function eventRoutes(api: Api, { events }: Services, streamLifeSeconds: number): void {
  /** By sign-in, what closes each of its streams, oldest first. */
  const open = new Map<string, Set<() => void>>();
  api.addHook('preClose', async () => open.forEach((own) => own.forEach((close) => close())));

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
      const unsubscribe = events.subscribe(caller.userId, {
        onEvent({ type, ...data }) {
          // Events come a moment after their commit, so a stream may be open in time for its own.
          if (type === 'signIn' && data.deviceId === caller.sessionId) return;
          if (type !== 'signInEnded') send(type, data);
          else if (data.sessionId === caller.sessionId) close();
        },
        onGap: close,
      });
      const expiry = setTimeout(close, streamLifeSeconds * 1000);
      const own = open.get(caller.sessionId) ?? new Set();
      open.set(caller.sessionId, own.add(close));
      sse.onClose(() => {
        unsubscribe();
        clearTimeout(expiry);
        if (own.delete(close) && own.size === 0) open.delete(caller.sessionId);
      });
      // The oldest gives way: a phone that has lost its signal leaves dead streams behind.
      [...own].slice(0, -STREAMS_PER_SIGN_IN).forEach((closeOlder) => closeOlder());
      send('ready', {});
    },
  );
}
