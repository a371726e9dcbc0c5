import type { Report } from '@companion/core/api/reports';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { useDiscardDraft, useWithdraw } from '@/lib/hooks/reports/useOwnReports';
import { askToConfirm } from '@/lib/services/confirm';
import { feedback } from '@/lib/services/feedback';

export function WithdrawButton({ report }: { report: Report }): ReactElement {
  const { t } = useTranslation('reports');
  const withdraw = useWithdraw(() => feedback.success(t('withdraw.done')));

  async function onPress(): Promise<void> {
    const confirmed = await askToConfirm({
      title: t('withdraw.title'),
      message: t('withdraw.message'),
      confirmLabel: t('withdraw.action'),
      destructive: true,
    });
    if (confirmed) withdraw.mutate(report);
  }

  return (
    <Button
      variant="dangerOutline"
      label={t('withdraw.action')}
      busy={withdraw.isPending}
      onPress={onPress}
    />
  );
}

export function DeleteDraftButton({ report }: { report: Report }): ReactElement {
  const { t } = useTranslation('reports');
  const discard = useDiscardDraft(() => {
    feedback.success(t('draft.deleted'));
    router.dismissTo('/reports');
  });

  async function onPress(): Promise<void> {
    const confirmed = await askToConfirm({
      title: t('draft.deleteTitle'),
      message: t('outbox.textLost'),
      confirmLabel: t('draft.delete'),
      destructive: true,
    });
    if (confirmed) discard.mutate(report);
  }

  return (
    <Button
      variant="dangerOutline"
      label={t('draft.delete')}
      busy={discard.isPending}
      onPress={onPress}
    />
  );
}
