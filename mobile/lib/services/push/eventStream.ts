import { createParser, type EventSourceMessage } from 'eventsource-parser';
import { fetch } from 'expo/fetch';
import { freshAccessToken, serverUrl } from '@/lib/api/client';
import { useConnection } from '@/lib/stores/connection';
import { backoffMs } from '@/lib/utils/backoff';

// The server's heartbeat comes every 20 s. A mobile network drops a line without a word.
const SILENCE_MS = 45_000;

interface StreamHandlers {
  onEvent: (event: EventSourceMessage) => void;
  onDown: () => void;
}

/** Reads one connection until it ends, fails, falls silent or is aborted. */
async function listen(line: AbortController, onEvent: StreamHandlers['onEvent']): Promise<void> {
  const hangUpLater = () => setTimeout(() => line.abort(), SILENCE_MS);
  let watchdog = hangUpLater();
  // On a phone, a line that fails between its headers and the first read never ends that read.
  const hungUp = new Promise<{ done: true }>((resolve) =>
    line.signal.addEventListener('abort', () => resolve({ done: true })),
  );
  try {
    const token = await freshAccessToken();
    if (line.signal.aborted) return;
    const response = await fetch(serverUrl('/api/events'), {
      headers: { Accept: 'text/event-stream', Authorization: `Bearer ${token}` },
      signal: line.signal,
    });
    if (!response.ok || !response.body) return;

    const reader = response.body.getReader();
    const decoder = new TextDecoder();
    const parser = createParser({ onEvent });
    const read = () => Promise.race([reader.read(), hungUp]);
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

  async function connect(): Promise<void> {
    clearTimeout(retryTimer);
    line = new AbortController();
    // However the line ends, the remedy is the same.
    await Promise.allSettled([
      listen(line, (event) => {
        failures = 0;
        onEvent(event);
      }),
    ]);
    line = null;
    if (stopped) return;
    onDown();
    retryTimer = setTimeout(connect, backoffMs(failures++));
  }

  const stopWatching = useConnection.subscribe(({ online }) => {
    if (!online) line?.abort();
    else if (!line) void connect();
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
