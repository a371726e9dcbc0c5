import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { errorMessage } from '@/lib/api/errors';
import { askToConfirm } from '@/lib/services/confirm';
import type { UnsentAnswers } from '@/lib/services/content/surveys';
import { feedback } from '@/lib/services/feedback';
import { takeFromOutbox } from '@/lib/services/outbox';
import { refusalTitle } from './answersName';

/** Answers that the server would not take: why, and whatever was typed, until they are discarded. */
export function RefusedAnswers({ item }: { item: UnsentAnswers }): ReactElement {
  const { t } = useTranslation(['surveys', 'common']);
  const typed = Object.values(item.body.answers)
    .filter((answer) => typeof answer === 'string')
    .join('\n\n');

  const discard = async () => {
    const sure = await askToConfirm({
      title: t('discardQuestion'),
      confirmLabel: t('common:delete'),
      destructive: true,
    });
    if (sure) await takeFromOutbox(item.id).catch((error) => feedback.error(errorMessage(error)));
  };

  return (
    <Banner variant="warning" title={refusalTitle(item)} message={item.refusal?.message}>
      {typed ? <Text selectable>{typed}</Text> : null}
      <Button variant="outline" label={t('discard')} onPress={discard} />
    </Banner>
  );
}
