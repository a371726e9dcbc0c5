import { router } from 'expo-router';
import { useEffect } from 'react';
import { feedback } from '@/lib/services/feedback';
import { i18n } from '@/lib/utils/i18n';
import { onDelivered, onRefused } from '@/lib/services/outbox';
import { followServer } from '@/lib/services/push/liveUpdates';
import { notices } from '@/lib/device/notices/notices';
import { refreshOwnReports } from '@/lib/services/reports/ownReports';
import type { OutboxItem } from '@/lib/stores/outbox';
import { useUser } from '@/lib/stores/session';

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

/** Keeps the app live for as long as someone is signed in, and opens the report whose notice is tapped. */
export function LiveReports(): null {
  const userId = useUser().id;
  useEffect(() => followServer(userId), [userId]);
  useEffect(() => notices.onTap(openReport), []);

  // A queued report may go hours later, whichever screen is open then.
  useEffect(() => onDelivered(tellOfDelivery), []);
  useEffect(() => onRefused(tellOfRefusal), []);

  return null;
}
