import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { noteFailure } from '@/lib/device/failures';
import { notices } from '@/lib/device/notices/notices';
import { feedback } from '@/lib/services/feedback';
import { syncPushToken } from '@/lib/services/push/registration';
import { setPreferences, usePreferences } from '@/lib/stores/preferences';

export function NotificationsSetting(): ReactElement {
  const { t } = useTranslation('reports');
  const wanted = usePreferences((preferences) => preferences.notifications);
  // Never fresh, so it is read again on the way back from the system's settings.
  const permission = useQuery({
    queryKey: ['noticePermission'],
    queryFn: notices.permission,
    staleTime: 0,
  });

  async function turn(notifications: boolean): Promise<void> {
    await setPreferences({ notifications }).catch((error: unknown) => {
      noteFailure(error);
      feedback.error(t('push.notSaved'));
    });
    if (notifications) await notices.askPermission();
    await permission.refetch();
    // With no network, the next sync tells the server.
    await syncPushToken().catch(noteFailure);
  }

  return (
    <>
      <SwitchRow
        icon="notifications-none"
        title={t('push.setting')}
        subtitle={t('push.settingHint')}
        value={wanted && permission.data !== 'askable'}
        onChange={(on) => void turn(on)}
      />
      {wanted && permission.data === 'blocked' && (
        <Banner message={t('push.blocked')}>
          <Button
            variant="outline"
            label={t('push.openSettings')}
            onPress={() => void Linking.openSettings()}
          />
        </Banner>
      )}
    </>
  );
}
