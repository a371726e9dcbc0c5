import { router } from 'expo-router';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState, Platform } from 'react-native';
import { feedback } from '@/lib/services/feedback';
import { i18n } from '@/lib/utils/i18n';
import { onDelivered, onRefused } from '@/lib/services/outbox';
import { pushGateway } from '@/lib/services/push/gateway';
import { notices } from '@/lib/device/notices/notices';
import { refreshOwnReports } from '@/lib/services/reports/ownReports';
import { applyToQueue, refreshQueue } from '@/lib/services/reports/queueCache';
import type { OutboxItem } from '@/lib/stores/outbox';
import { useUser } from '@/lib/stores/session';

function watchAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

// A browser allows six connections to a server across all tabs, so hidden ones give theirs up.
const shouldListen = () => Platform.OS !== 'web' || AppState.currentState === 'active';

function openReport(id: string): void {
  void refreshOwnReports();
  router.navigate({ pathname: '/reports/[id]', params: { id } }, { withAnchor: true });
}

function tellOfDelivery({ kind }: OutboxItem): void {
  if (kind === 'report') feedback.success(i18n.t('reports:outbox.sent'));
}

function tellOfRefusal({ kind, id }: OutboxItem): void {
  if (kind !== 'report') return;
  feedback.vibrate('error');
  feedback.info(i18n.t('reports:outbox.refused'), () => openReport(id));
}

/** Keeps reports live for as long as someone is signed in, and opens the one whose notice is tapped. */
export function LiveReports(): null {
  const userId = useUser().id;
  const listening = useSyncExternalStore(watchAppState, shouldListen);

  useEffect(() => {
    if (!listening) return;
    return pushGateway.onMessage((message) => {
      if (message.kind === 'connected') {
        void refreshOwnReports();
        refreshQueue();
      } else if (message.change.authorId === userId) {
        void refreshOwnReports();
      } else {
        applyToQueue(message.change);
      }
    });
  }, [listening, userId]);

  useEffect(() => notices.onTap(openReport), []);

  // A queued report may go hours later, whichever screen is open then.
  useEffect(() => onDelivered(tellOfDelivery), []);
  useEffect(() => onRefused(tellOfRefusal), []);

  return null;
}
