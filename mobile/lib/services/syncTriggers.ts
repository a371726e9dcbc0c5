import NetInfo from '@react-native-community/netinfo';
import { focusManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { useConnection } from '@/lib/stores/connection';
import { useRenewal } from '@/lib/stores/renewal';
import { useSession } from '@/lib/stores/session';
import { backoffMs } from '@/lib/utils/backoff';
import { serverUrl } from '@/lib/utils/serverUrl';
import { openStorage } from './openStorage';
import { syncNow } from './sync';

/**
 * Opens storage and syncs: now, and at each sign-in, return to the foreground and reconnect. Call
 * it before any screen is drawn, so that their requests queue behind the sync.
 */
export function startSyncTriggers(): void {
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let failedRounds = 0;
  let syncsUnderWay = 0;

  function retryLater(): void {
    if (retryTimer !== undefined || AppState.currentState === 'background') return;
    retryTimer = setTimeout(sync, backoffMs(failedRounds++));
  }

  function cancelRetry(): void {
    clearTimeout(retryTimer);
    retryTimer = undefined;
  }

  async function sync(): Promise<void> {
    cancelRetry();
    syncsUnderWay++;
    const failures = await syncNow();
    syncsUnderWay--;
    if (failures.length > 0 || !useConnection.getState().online) retryLater();
    else if (retryTimer === undefined) failedRounds = 0;
  }

  function syncUnlessUnderWay(): void {
    if (syncsUnderWay === 0) void sync();
  }

  // NetInfo only hints that the network has changed. Its own probe, which defaults to Google, stays off.
  NetInfo.configure({
    reachabilityUrl: serverUrl('/api/health'),
    reachabilityShouldRun: () => false,
  });
  NetInfo.addEventListener(() => {
    if (!useConnection.getState().online) void sync();
  });

  // The system may start the app in the background, and then reports no change until it is opened.
  focusManager.setFocused(AppState.currentState !== 'background');
  AppState.addEventListener('change', (state) => {
    if (state === 'active') {
      void sync();
      void openStorage();
    }
    focusManager.setFocused(state === 'active');
  });

  useSession.subscribe(({ user }, before) => {
    if (user && user.id !== before.user?.id) void sync();
  });
  // On a line that drops some requests, each sync reconnects; the retry timer then sets the pace.
  useConnection.subscribe(({ online }) => (online ? syncUnlessUnderWay() : retryLater()));
  // Also one that an event asked for: it may have been bringing a revocation.
  useRenewal.subscribe(({ underWay, error }) => {
    if (error && !underWay) retryLater();
  });

  void openStorage().then(syncUnlessUnderWay);
}
