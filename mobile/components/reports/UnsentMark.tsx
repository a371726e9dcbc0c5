import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { answersName } from '@/components/surveys/answersName';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { useUnsentAnswers } from '@/lib/hooks/content/useSurveys';
import { useOutbox } from '@/lib/hooks/useOutbox';
import type { ReportContent } from '@/lib/services/reports/entries';
import { showOwnReport } from './navigation';

/** For Home: whatever the member may believe is sent, but has not reached the server. */
export function UnsentMark(): ReactElement | null {
  const { t } = useTranslation(['reports', 'common']);
  const unsent = [
    ...useOutbox<unknown, ReportContent>('report').items.map((item) => ({
      ...item,
      name: item.shown ? t(`type.${item.shown.type}`) : t('one'),
      open: () => showOwnReport(item.id),
    })),
    ...useUnsentAnswers().items.map((item) => ({
      ...item,
      name: answersName(item),
      open: () => router.push('/surveys'),
    })),
  ];
  if (unsent.length === 0) return null;
  return (
    <Card stripe={unsent.some(({ refusal }) => refusal) ? 'danger' : 'primary'}>
      {unsent.map(({ id, name, refusal, open }) => (
        <ListRow
          key={id}
          icon={refusal ? 'error-outline' : 'schedule'}
          tone={refusal ? 'danger' : 'text'}
          title={t(refusal ? 'outbox.markRefused' : 'outbox.markPending', { name })}
          onPress={open}
        />
      ))}
    </Card>
  );
}
