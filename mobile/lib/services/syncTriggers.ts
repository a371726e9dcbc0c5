import NetInfo from '@react-native-community/netinfo';
import { focusManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { fetchHealth } from '@/lib/api/account';
import { serverUrl } from '@/lib/api/client';
import { useConnection } from '@/lib/stores/connection';
import { useSession } from '@/lib/stores/session';
import { restoreSession } from './account/session';
import { openStorage } from './openStorage';
import { queryClient } from './queryClient';
import { watchLease } from './storage/lease';
import { syncNow } from './sync';

const FIRST_RETRY_MS = 2_000;
const LONGEST_RETRY_MS = 60_000;

/** Syncs now, and at each sign-in, return to the foreground and reconnect. Returns the way to stop. */
export function startSyncTriggers(): () => void {
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let retryMs = FIRST_RETRY_MS;
  let stopped = false;
  let syncsUnderWay = 0;
  let wasOffline = false;

  function retryLater(): void {
    if (stopped || retryTimer !== undefined || AppState.currentState === 'background') return;
    // The spread keeps a whole garrison from returning in the same second after an outage.
    retryTimer = setTimeout(retry, retryMs * (0.5 + Math.random() / 2));
    retryMs = Math.min(retryMs * 2, LONGEST_RETRY_MS);
  }

  function cancelRetry(): void {
    clearTimeout(retryTimer);
    retryTimer = undefined;
  }

  function retry(): void {
    cancelRetry();
    if (useConnection.getState().online) void sync();
    // One small request finds out whether the server is back; the reconnect then starts the sync.
    else fetchHealth().catch(retryLater);
  }

  async function sync(): Promise<void> {
    syncsUnderWay++;
    const complete = await syncNow();
    syncsUnderWay--;
    const { online } = useConnection.getState();
    if (online && wasOffline) {
      wasOffline = false;
      void queryClient.invalidateQueries(undefined, { cancelRefetch: false });
    }
    if (!complete || !online) return retryLater();
    cancelRetry();
    retryMs = FIRST_RETRY_MS;
  }

  // NetInfo only hints that the network has changed. Its own probe, which defaults to Google, stays off.
  NetInfo.configure({
    reachabilityUrl: serverUrl('/api/health'),
    reachabilityShouldRun: () => false,
  });

  const appState = AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    if (state === 'active') void openStorage().then(sync);
  });
  const stops = [
    () => appState.remove(),
    watchLease(() => void restoreSession()),
    NetInfo.addEventListener(() => {
      if (!useConnection.getState().online) retry();
    }),
    useSession.subscribe(({ user }, before) => {
      if (user && user.id !== before.user?.id) void sync();
    }),
    useConnection.subscribe(({ online }) => {
      if (!online) {
        wasOffline = true;
        return retryLater();
      }
      // On a line that drops some requests, each sync reconnects; the retry timer then sets the pace.
      if (syncsUnderWay > 0) return;
      void sync();
    }),
  ];
  void openStorage().then(sync);

  return () => {
    stopped = true;
    cancelRetry();
    stops.forEach((stop) => stop());
  };
}
