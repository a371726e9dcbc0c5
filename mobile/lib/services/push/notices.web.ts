import { feedback } from '@/lib/services/feedback';
import { i18n } from '@/lib/services/i18n';
import type { Notices } from './types';

const tapHandlers = new Set<(reportId: string) => void>();

/** In a browser a notice is a toast, which needs no permission. */
export const notices: Notices = {
  permission: async () => 'granted',
  askPermission: async () => 'granted',
  deviceToken: async () => null,

  async show(reportId) {
    feedback.info(i18n.t('reports:push.statusChanged'), () =>
      tapHandlers.forEach((handler) => handler(reportId)),
    );
  },

  onTap(handler) {
    tapHandlers.add(handler);
    return () => tapHandlers.delete(handler);
  },
};
