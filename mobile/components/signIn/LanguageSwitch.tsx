import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';
import { chooseLanguage } from '@/lib/services/account/choices';
import { useLanguage } from '@/lib/stores/preferences';

export function LanguageSwitch(): ReactElement {
  const { t } = useTranslation('account');
  const other = useLanguage() === 'uk' ? 'en' : 'uk';
  return (
    <IconButton
      icon="translate"
      label={t(`languages.${other}`)}
      onPress={() => chooseLanguage(other)}
    />
  );
}
