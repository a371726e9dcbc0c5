import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';

interface TypingNoticeProps {
  isKept: boolean;
  /** The form opened on work that was typed before. */
  isEarlier?: boolean;
}

export function TypingNotice({ isKept, isEarlier }: TypingNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  if (!isKept) return <Banner variant="danger" message={t('form.typingNotKept')} />;
  return isEarlier ? <Banner icon="history" message={t('form.earlierTyping')} /> : null;
}
