import type { Api } from './api';
import type { Services } from './services';

export function eventRoutes(api: Api, { events }: Services, streamLifeSeconds: number): void {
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
          'The stream ends whenever it may have missed something. Reconnect and refetch.',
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
      });
      send('ready', {});
    },
  );
}
