import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import { i18n } from '@/lib/utils/i18n';

/** Android's weak kinds do not count: a photograph can pass some of them. */
export async function hasBiometrics(): Promise<boolean> {
  return (await getEnrolledLevelAsync()) === SecurityLevel.BIOMETRIC_STRONG;
}

export async function askBiometrics(): Promise<boolean> {
  const { success } = await authenticateAsync({
    promptMessage: i18n.t('lock:biometrics.prompt'),
    cancelLabel: i18n.t('cancel'),
    biometricsSecurityLevel: 'strong',
    // Whoever got this far has the phone's own passcode.
    disableDeviceFallback: true,
    fallbackLabel: '',
  });
  return success;
}
