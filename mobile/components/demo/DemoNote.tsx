import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { useIsDemo } from '@/lib/hooks/account/useDemo';

/** Marks a demo's data where it could be taken for official. A real server shows nothing. */
export function DemoNote({ about }: { about: 'terms' | 'statistics' }): ReactElement | null {
  const { t } = useTranslation('reports');
  return useIsDemo() ? <Banner icon="science" message={t(`demo.${about}`)} /> : null;
}
