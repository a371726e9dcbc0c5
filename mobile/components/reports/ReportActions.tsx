import type { Report } from '@companion/core/api/reports';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { useDiscardDraft, useDiscardTyping, useWithdraw } from '@/lib/hooks/reports/useOwnReports';
import { useWhenInView } from '@/lib/hooks/useWhenInView';
import { askToConfirm } from '@/lib/services/confirm';
import { feedback } from '@/lib/services/feedback';
import type { ReportEntry } from '@/lib/services/reports/entries';

const showList = () => router.dismissTo('/reports');

interface EndingButtonProps {
  label: string;
  question: { title: string; message: string };
  busy: boolean;
  onConfirm: () => void;
}

/** An action that cannot be undone, so it asks first. */
function EndingButton({ label, question, busy, onConfirm }: EndingButtonProps): ReactElement {
  async function onPress(): Promise<void> {
    if (await askToConfirm({ ...question, confirmLabel: label, destructive: true })) onConfirm();
  }
  return <Button variant="dangerOutline" label={label} busy={busy} onPress={onPress} />;
}

export function WithdrawButton({ report }: { report: Report }): ReactElement {
  const { t } = useTranslation('reports');
  const withdraw = useWithdraw(() =>
    feedback.success(t('withdraw.done', { report: t(`type.${report.type}`) })),
  );
  return (
    <EndingButton
      label={t('withdraw.action')}
      question={{ title: t('withdraw.title'), message: t('withdraw.message') }}
      busy={withdraw.isPending}
      onConfirm={() => withdraw.mutate(report)}
    />
  );
}

export function DeleteDraftButton({ report }: { report: Report }): ReactElement {
  const { t } = useTranslation('reports');
  const whenInView = useWhenInView();
  const discard = useDiscardDraft(() => {
    feedback.success(t('draft.deleted'));
    whenInView(showList);
  });
  return (
    <EndingButton
      label={t('draft.delete')}
      question={{ title: t('draft.deleteTitle'), message: t('outbox.textLost') }}
      busy={discard.isPending}
      onConfirm={() => discard.mutate(report)}
    />
  );
}

interface DiscardTypingButtonProps {
  entry: ReportEntry;
  onDone?: () => void;
}

export function DiscardTypingButton({ entry, onDone }: DiscardTypingButtonProps): ReactElement {
  const { t } = useTranslation('reports');
  const discard = useDiscardTyping(onDone);
  return (
    <EndingButton
      label={t('kept.discard')}
      question={{ title: t('kept.discardTitle'), message: t('kept.discardMessage') }}
      busy={discard.isPending}
      onConfirm={() => discard.mutate(entry.content.type)}
    />
  );
}
