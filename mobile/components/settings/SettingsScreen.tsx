import { LANGUAGES } from '@companion/core/people/language';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LockSettings } from '@/components/lock/LockSettings';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { DetailRow } from '@/components/ui/DetailRow';
import { Page } from '@/components/ui/Page';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { useSignOut } from '@/lib/hooks/account/useSignOut';
import { chooseLanguage, choosePreferences } from '@/lib/services/account/choices';
import { canSetBrightness } from '@/lib/device/display';
import { usePreferences } from '@/lib/stores/preferences';
import { useUser } from '@/lib/stores/session';
import { DeviceList } from './DeviceList';
import { NotificationsSetting } from './NotificationsSetting';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation('account');
  const user = useUser();
  const { language, nightBrightness } = usePreferences();
  const signOut = useSignOut();

  return (
    <Page title={t('settings.title')}>
      <Card>
        <Text variant="heading">{user.fullName}</Text>
        <DetailRow label={t('signIn.serviceNumber')} value={user.serviceNumber} />
        <DetailRow label={t('signIn.email')} value={user.email} />
        <Text variant="caption" tone="muted">
          {t('settings.recordHint')}
        </Text>
      </Card>

      <Section title={t('settings.language')}>
        <View role="radiogroup" aria-label={t('settings.language')} style={{ gap: space.sm }}>
          {LANGUAGES.map((option) => (
            <ChoiceRow
              key={option}
              role="radio"
              label={t(`languages.${option}`)}
              checked={option === language}
              onPress={() => chooseLanguage(option)}
            />
          ))}
        </View>
      </Section>

      <Section title={t('settings.thisDevice')}>
        <Card>
          <SwitchRow
            icon="nightlight"
            title={t('settings.night')}
            subtitle={t(canSetBrightness ? 'settings.nightHint' : 'settings.nightInBrowser')}
            value={nightBrightness}
            onChange={(value) => choosePreferences({ nightBrightness: value })}
          />
          <NotificationsSetting />
        </Card>
      </Section>

      <LockSettings />

      <DeviceList />

      <Button
        variant="dangerOutline"
        icon="logout"
        label={t('signOut.action')}
        onPress={() => void signOut()}
      />
    </Page>
  );
}
