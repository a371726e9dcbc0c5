import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { enableScreens } from 'react-native-screens';
import { reportError } from '@/lib/device/crashReports';

// Hides the tabs that are not in front. They would otherwise only be covered, and still take focus.
enableScreens();

/** A browser needs no gesture or keyboard provider, but its page must name its language. */
export function PlatformRoot({ children }: PropsWithChildren): ReactNode {
  const { t, i18n } = useTranslation();
  useEffect(() => {
    document.documentElement.lang = i18n.language;
    document.title = t('appName');
  }, [t, i18n.language]);

  useEffect(() => {
    // It keeps the app for offline use. Browsers offer workers on HTTPS and localhost only.
    if (!__DEV__ && 'serviceWorker' in navigator)
      navigator.serviceWorker.register('/sw.js').catch(reportError);
  }, []);

  return children;
}
