import { createParser, type EventSourceMessage } from 'eventsource-parser';
import { fetch } from 'expo/fetch';
import { accessTokenAfterRenewals } from '@/lib/api/client';
import { noteFailure } from '@/lib/device/failures';
import { renew } from '@/lib/services/renewal';
import { useConnection } from '@/lib/stores/connection';
import { backoffMs } from '@/lib/utils/backoff';
import { serverUrl } from '@/lib/utils/serverUrl';

// The server's heartbeat comes every 20 s. A mobile network drops a line without a word.
const SILENCE_MS = 45_000;
// Each reopening costs two renewals, so a stream that keeps ending early is a failure too.
const STEADY_MS = 10_000;
const ENDED = { done: true } as const;

interface StreamHandlers {
  onEvent: (event: EventSourceMessage) => void;
  onDown: () => void;
}

/** Reads one connection until it ends, fails, falls silent or is aborted. */
async function listen(line: AbortController, onEvent: StreamHandlers['onEvent']): Promise<void> {
  const hangUpLater = () => setTimeout(() => line.abort(), SILENCE_MS);
  let watchdog = hangUpLater();
  // On a phone, a line that fails between its headers and the first read never ends that read.
  const hungUp = new Promise<typeof ENDED>((resolve) =>
    line.signal.addEventListener('abort', () => resolve(ENDED)),
  );
  try {
    const token = await accessTokenAfterRenewals();
    if (line.signal.aborted) return;
    const response = await fetch(serverUrl('/api/events'), {
      headers: { Accept: 'text/event-stream', Authorization: `Bearer ${token}` },
      signal: line.signal,
    }).catch(() => null);
    if (!response?.ok || !response.body) return;

    const reader = response.body.getReader();
    const decoder = new TextDecoder();
    const parser = createParser({ onEvent });
    const read = () => Promise.race([reader.read().catch(() => ENDED), hungUp]);
    for (let chunk = await read(); !chunk.done; chunk = await read()) {
      clearTimeout(watchdog);
      watchdog = hangUpLater();
      parser.feed(decoder.decode(chunk.value, { stream: true }));
    }
  } finally {
    clearTimeout(watchdog);
    line.abort();
  }
}

/** Keeps the signed-in member's event stream open, reconnecting for ever. Returns the way to stop. */
export function openEventStream({ onEvent, onDown }: StreamHandlers): () => void {
  let line: AbortController | null = null;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;
  let stopped = false;

  const isOnline = (): boolean => useConnection.getState().online;

  async function connect(): Promise<void> {
    clearTimeout(retryTimer);
    if (stopped || line || !isOnline()) return;
    line = new AbortController();
    const openedAt = performance.now();
    await listen(line, onEvent).catch(noteFailure);
    line = null;
    if (stopped) return;
    onDown();
    if (performance.now() - openedAt >= STEADY_MS) failures = 0;
    retryTimer = setTimeout(reconnect, backoffMs(failures++));
  }

  // The renewal replaces an expired token, notices a lost signal or an ended sign-in, and brings
  // the news where a stream cannot get through at all.
  async function reconnect(): Promise<void> {
    if (isOnline()) await renew().catch(noteFailure);
    await connect();
  }

  const stopWatching = useConnection.subscribe(({ online }) => {
    if (online) void connect();
    else line?.abort();
  });
  void connect();

  return () => {
    stopped = true;
    stopWatching();
    clearTimeout(retryTimer);
    line?.abort();
    onDown();
  };
}
