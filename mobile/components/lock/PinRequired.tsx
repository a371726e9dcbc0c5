import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { Page } from '@/components/ui/Page';
import { useLock } from '@/lib/stores/lock';
import { PinSetup } from './PinSetup';

/** For an officer's screens, which do not open on a device with no PIN. */
export function PinRequired({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation('lock');
  if (useLock(({ pin }) => pin !== null)) return children;
  return (
    <Page title={t('invite.title')}>
      <Banner icon="lock-outline" message={t('required')} />
      <PinSetup />
    </Page>
  );
}
