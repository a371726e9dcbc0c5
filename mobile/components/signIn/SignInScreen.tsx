import type { CodeRequest } from '@companion/core/api/account';
import { router } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Page } from '@/components/ui/Page';
import { space } from '@/constants/theme';
import { useIsDemo } from '@/lib/hooks/account/useDemo';
import { abandonSignIn, resumeSignIn, type SignInAttempt } from '@/lib/services/account/signIn';
import { useSession } from '@/lib/stores/session';
import { CodeStep } from './CodeStep';
import { DemoPeople } from './DemoPeople';
import { IdentityStep } from './IdentityStep';
import { LanguageSwitch } from './LanguageSwitch';
import { StorageTrouble } from './StorageTrouble';

export function SignInScreen(): ReactElement | null {
  const { t } = useTranslation(['account', 'common']);
  const { storage, endedByServer } = useSession();
  const isDemo = useIsDemo();
  const [identity, setIdentity] = useState<CodeRequest>({ serviceNumber: '', email: '' });
  // Undefined until storage has told whether the app was closed at the code step.
  const [attempt, setAttempt] = useState<SignInAttempt | null>();

  useEffect(() => {
    if (storage === 'open') void resumeSignIn().then(setAttempt);
  }, [storage]);

  if (storage === 'open' && attempt === undefined) return null;

  if (storage === 'open' && attempt) {
    const goBack = () => {
      setIdentity({ serviceNumber: attempt.serviceNumber, email: attempt.email });
      setAttempt(null);
      void abandonSignIn();
    };
    return (
      <Page key="code" title={t('signIn.title')} onBack={goBack}>
        <CodeStep attempt={attempt} isDemo={isDemo} onResent={setAttempt} onBack={goBack} />
      </Page>
    );
  }

  return (
    <Page title={t('common:appName')} leading="none" actions={<LanguageSwitch />}>
      {endedByServer && (
        <Banner variant="warning" title={t('signIn.endedTitle')} message={t('signIn.ended')} />
      )}
      {isDemo && <Banner icon="science" title={t('demo.title')} message={t('demo.message')} />}
      {storage === 'open' ? (
        <IdentityStep initial={identity} onSent={setAttempt} />
      ) : (
        <StorageTrouble tooNew={storage === 'tooNew'} />
      )}
      <Button
        variant="outline"
        icon="qr-code-scanner"
        label={t('signIn.verify')}
        onPress={() => router.push('/verify')}
      />
      {isDemo && storage === 'open' && (
        <View style={styles.people}>
          <DemoPeople onSent={setAttempt} />
        </View>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({ people: { marginTop: space.sm } });
