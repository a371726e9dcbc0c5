import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { errorMessage } from '@/lib/api/errors';
import { feedback } from '@/lib/services/feedback';
import { acknowledgeSignIns } from '@/lib/services/newSignIns';
import { useNewSignIns } from '@/lib/stores/newSignIns';
import { formatDateTime } from '@/lib/utils/dates';

/** Stays until the member has seen it, since a sign-in that is not theirs means a taken mailbox. */
export function NewSignIns(): ReactElement | null {
  const { t } = useTranslation('home');
  const unread = useNewSignIns((signIns) => signIns.unread);
  const last = unread.at(-1);
  if (!last) return null;

  const lines = unread.map(
    ({ deviceName, signedInAt }) =>
      `${deviceName ?? t('newSignIn.unnamed')}, ${formatDateTime(signedInAt)}`,
  );
  const acknowledge = () =>
    acknowledgeSignIns(last.number).catch((error) => feedback.error(errorMessage(error)));
  return (
    <Banner
      variant="warning"
      icon="devices"
      title={t('newSignIn.title')}
      message={[...lines, t('newSignIn.advice')].join('\n')}
    >
      <Button label={t('newSignIn.mine')} onPress={() => void acknowledge()} />
      <Button
        variant="outline"
        label={t('newSignIn.devices')}
        onPress={() => router.push('/settings')}
      />
    </Banner>
  );
}
