import type { ReportType } from '@companion/core/reports/transitions';
import type { IconName } from '@/components/ui/Icon';
import type { PillProps } from '@/components/ui/Pill';
import type { Stage } from '@/lib/services/reports/entries';

export const TYPE_ICONS: Record<ReportType, IconName> = {
  contract: 'history-edu',
  returnAfterLeave: 'keyboard-return',
  corpsTransfer: 'swap-horiz',
};

export const ORDER_ICON: IconName = 'gavel';

export const STAGE_LOOKS: Record<Stage, Required<Omit<PillProps, 'label'>>> = {
  notSent: { icon: 'error-outline', variant: 'danger' },
  pending: { icon: 'schedule', variant: 'outline' },
  kept: { icon: 'smartphone', variant: 'quiet' },
  draft: { icon: 'edit', variant: 'quiet' },
  submitted: { icon: 'send', variant: 'outline' },
  inReview: { icon: 'visibility', variant: 'outline' },
  returned: { icon: 'undo', variant: 'outline' },
  approved: { icon: 'check-circle', variant: 'solid' },
  rejected: { icon: 'cancel', variant: 'danger' },
  withdrawn: { icon: 'block', variant: 'quiet' },
};
