import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { askToConfirm } from '@/lib/services/confirm';

/**
 * Asks before a screen with unsaved input is left. Call the function that it returns just before
 * navigating away after a save.
 */
export function useLeaveGuard(unsaved: boolean, onLeave?: () => void): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const released = useRef(false);

  usePreventRemove(unsaved, async ({ data }) => {
    const leave =
      released.current ||
      (await askToConfirm({
        title: t('leave.title'),
        message: t('leave.message'),
        confirmLabel: t('leave.confirm'),
        cancelLabel: t('leave.cancel'),
        destructive: true,
      }));
    if (!leave) return;
    onLeave?.();
    navigation.dispatch(data.action);
  });

  useEffect(() => {
    if (Platform.OS !== 'web' || !unsaved) return;
    const askBeforeClosing = (event: Event) => {
      if (!released.current) event.preventDefault();
    };
    window.addEventListener('beforeunload', askBeforeClosing);
    return () => window.removeEventListener('beforeunload', askBeforeClosing);
  }, [unsaved]);

  return useCallback(() => {
    released.current = true;
  }, []);
}
