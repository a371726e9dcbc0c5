import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

/** A browser needs no gesture or keyboard provider, but its page must name its language. */
export function PlatformRoot({ children }: PropsWithChildren): ReactNode {
  const { t, i18n } = useTranslation();
  useEffect(() => {
    document.documentElement.lang = i18n.language;
    document.title = t('appName');
  }, [t, i18n.language]);
  return children;
}
