import { router, useFocusEffect, useNavigation } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';
import { LanguageSwitch } from '@/components/signIn/LanguageSwitch';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Page } from '@/components/ui/Page';
import { space } from '@/constants/theme';
import { noteFailure } from '@/lib/device/failures';
import { askToConfirm } from '@/lib/services/confirm';
import { forgetPin, tryBiometrics } from '@/lib/services/lock/pin';
import { useConnection } from '@/lib/stores/connection';
import { useLock } from '@/lib/stores/lock';
import { AskPin } from './AskPin';

const offerBiometrics = () => void tryBiometrics().catch(noteFailure);

/** Android's Back would otherwise close the screens that the lock hides. */
function leaveAppOnBack(): (() => void) | undefined {
  if (Platform.OS !== 'android') return;
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    BackHandler.exitApp();
    return true;
  });
  return () => subscription.remove();
}

export function LockScreen(): ReactElement {
  const { t } = useTranslation(['lock', 'common', 'account', 'shell']);
  const navigation = useNavigation();
  const biometrics = useLock(({ pin }) => pin?.biometrics);
  useFocusEffect(leaveAppOnBack);
  useEffect(() => {
    // The app may have locked under the verifier.
    if (navigation.isFocused()) offerBiometrics();
  }, [navigation]);

  const forget = async () => {
    const offline = !useConnection.getState().online && t('account:signOut.offline');
    const agreed = await askToConfirm({
      title: t('forgot.title'),
      message: [t('forgot.message'), offline].filter(Boolean).join('\n\n'),
      confirmLabel: t('forgot.confirm'),
      destructive: true,
    });
    if (agreed) await forgetPin().catch(noteFailure);
  };

  return (
    <View testID="lock" style={styles.screen}>
      <Page title={t('common:appName')} leading="none" actions={<LanguageSwitch />}>
        <View style={styles.mark}>
          <Icon name="lock" size={36} />
        </View>
        <AskPin label={t('enter')} />
        {biometrics && (
          <Button icon="fingerprint" label={t('biometrics.title')} onPress={offerBiometrics} />
        )}
        <Button
          variant="outline"
          icon="qr-code-scanner"
          label={t('shell:menu.verify')}
          onPress={() => router.navigate('/verify')}
        />
        <Button variant="plain" label={t('forgot.action')} onPress={() => void forget()} />
      </Page>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  mark: { alignItems: 'center', paddingTop: space.lg },
});
