import { router } from 'expo-router';
import { useEffect } from 'react';
import { refusalTitle } from '@/components/surveys/answersName';
import type { UnsentAnswers } from '@/lib/services/content/surveys';
import { feedback } from '@/lib/services/feedback';
import { i18n } from '@/lib/utils/i18n';
import { onDelivered, onRefused } from '@/lib/services/outbox';
import { notices } from '@/lib/device/notices/notices';
import type { ReportContent } from '@/lib/services/reports/entries';
import { refreshOwnReports } from '@/lib/services/reports/ownReports';
import { useLock } from '@/lib/stores/lock';
import type { OutboxItem } from '@/lib/stores/outbox';
import { showOwnReport } from './navigation';

function openReport(id: string): void {
  void refreshOwnReports();
  showOwnReport(id);
}

function named({ shown }: OutboxItem): { report: string } {
  return { report: i18n.t(`reports:type.${(shown as ReportContent).type}`) };
}

function tellOfDelivery(item: OutboxItem): void {
  if (item.kind === 'report') feedback.success(i18n.t('reports:outbox.sent', named(item)));
}

function tellOfRefusal(item: OutboxItem): void {
  feedback.vibrate('error');
  if (item.kind === 'survey') {
    return feedback.info(refusalTitle(item as UnsentAnswers), () => router.navigate('/surveys'));
  }
  feedback.info(i18n.t('reports:outbox.refused', named(item)), () => openReport(item.id));
}

/** Tells what became of a pending report, and opens the report whose notice is tapped. */
export function LiveReports(): null {
  // The system keeps the last tap, so its report opens after the PIN.
  const locked = useLock((lock) => lock.locked);
  useEffect(() => (locked ? undefined : notices.onTap(openReport)), [locked]);

  // A pending report or survey may go hours later, whichever screen is open then.
  useEffect(() => onDelivered(tellOfDelivery), []);
  useEffect(() => onRefused(tellOfRefusal), []);

  return null;
}
