import type { Href } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { IconName } from '@/components/ui/Icon';
import { useHasDefenderId } from '@/lib/hooks/documents/useDocuments';
import { useUser } from '@/lib/stores/session';

interface MenuSection {
  title: string;
  links: { label: string; icon: IconName; href: Href; hidden?: boolean }[];
}

/** The side menu's links, less those that lead nowhere for this member. */
export function useMenuSections(): MenuSection[] {
  const { t } = useTranslation('shell', { keyPrefix: 'menu' });
  const { t: people } = useTranslation('people');
  const { role } = useUser();
  const hasDefenderId = useHasDefenderId();

  const sections: MenuSection[] = [
    {
      title: t('documents'),
      links: [
        { label: t('defenderId'), icon: 'badge', href: '/defender-id', hidden: !hasDefenderId },
        { label: t('verify'), icon: 'qr-code-scanner', href: '/verify' },
      ],
    },
    {
      title: t('services'),
      links: [
        { label: t('surveys'), icon: 'poll', href: '/surveys' },
        { label: t('benefits'), icon: 'local-offer', href: '/benefits' },
      ],
    },
    {
      title: t('duties'),
      links: [
        { label: t('queue'), icon: 'fact-check', href: '/queue', hidden: role !== 'reviewer' },
        { label: people('title'), icon: 'groups', href: '/people', hidden: role !== 'reviewer' },
        { label: t('console'), icon: 'edit-note', href: '/console', hidden: role !== 'editor' },
      ],
    },
    { title: t('app'), links: [{ label: t('settings'), icon: 'settings', href: '/settings' }] },
  ];

  return sections
    .map(({ title, links }) => ({ title, links: links.filter((link) => !link.hidden) }))
    .filter(({ links }) => links.length > 0);
}
