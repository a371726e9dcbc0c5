import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { errorMessage } from '@/lib/api/errors';
import { askToConfirm } from '@/lib/services/confirm';
import { feedback } from '@/lib/services/feedback';
import { takeFromOutbox, drainOutbox } from '@/lib/services/outbox';
import { useOutboxView, type OutboxItem } from '@/lib/stores/outbox';

interface UnsentNoticeProps {
  item: OutboxItem;
  /** Said in place of the server's own words for a refusal. */
  reason?: string;
  /** Cancels a pending item and keeps its text, in place of discarding it. */
  takeBack?: () => Promise<OutboxItem | undefined>;
  onCancelled?: () => void;
}

/** "Pending sending" or "Not sent" for one unsent write, with what the member can do about it. */
export function UnsentNotice({
  item,
  reason,
  takeBack,
  onCancelled,
}: UnsentNoticeProps): ReactElement {
  const { t } = useTranslation(['reports', 'common']);
  const delay = useOutboxView((view) => view.delay);

  async function cancel(): Promise<void> {
    const keepText = item.refusal ? undefined : takeBack;
    const kept = item.mayHaveArrived ? 'outbox.mayHaveArrived' : 'outbox.textKept';
    const confirmed = await askToConfirm({
      title: t(item.refusal ? 'outbox.discardTitle' : 'outbox.cancelTitle'),
      message: t(keepText ? kept : 'outbox.textLost'),
      confirmLabel: t(item.refusal ? 'outbox.discard' : 'outbox.cancel'),
      cancelLabel: t('outbox.keep'),
      destructive: true,
    });
    if (!confirmed) return;
    try {
      const cancelled = await (keepText?.() ?? takeFromOutbox(item.id));
      if (!cancelled) return feedback.error(t('outbox.tooLate'));
      // It may have left while the question was open.
      if (cancelled.mayHaveArrived) feedback.error(t('outbox.cancelledUnsure'));
      else feedback.success(t(item.refusal ? 'outbox.discarded' : 'outbox.cancelled'));
      onCancelled?.();
    } catch (error) {
      feedback.error(errorMessage(error));
    }
  }

  if (item.refusal) {
    return (
      <Banner variant="danger" title={t('common:notSent')} message={reason ?? item.refusal.message}>
        <Button variant="outlineOnBlack" label={t('outbox.discard')} onPress={cancel} />
      </Banner>
    );
  }
  return (
    <Banner
      variant="warning"
      icon="schedule"
      title={t('common:pendingSending')}
      message={t(item.mayHaveArrived ? 'outbox.awaitingReply' : 'outbox.waiting')}
    >
      {delay ? (
        <Text variant="caption" tone="muted">
          {t('outbox.lastAttempt', { reason: delay })}
        </Text>
      ) : null}
      <Button variant="outline" label={t('outbox.sendNow')} onPress={() => void drainOutbox()} />
      <Button variant="plain" label={t('outbox.cancel')} onPress={cancel} />
    </Banner>
  );
}
