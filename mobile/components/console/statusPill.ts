import type { PillProps } from '@/components/ui/Pill';
import { i18n } from '@/lib/utils/i18n';

const LOOKS = {
  published: { icon: 'visibility', variant: 'quiet' },
  draft: { icon: 'edit-note', variant: 'solid' },
  scheduled: { icon: 'schedule', variant: 'quiet' },
  open: { icon: 'how-to-vote', variant: 'quiet' },
  closed: { icon: 'lock-outline', variant: 'outline' },
  expired: { icon: 'event-busy', variant: 'outline' },
} satisfies Record<string, Omit<PillProps, 'label'>>;

export function statusPill(status: keyof typeof LOOKS): PillProps {
  return { ...LOOKS[status], label: i18n.t(`console:status.${status}`) };
}
