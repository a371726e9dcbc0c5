import { STATUS_CHANGED } from '@companion/core/reports/notices';
import { showInfoToast } from '@/lib/device/toast';
import { currentLanguage } from '@/lib/utils/i18n';
import type { Notices } from './types';

const tapHandlers = new Set<(reportId: string) => void>();

/** In a browser a notice is a toast, which needs no permission. */
export const notices: Notices = {
  permission: async () => 'granted',
  askPermission: async () => 'granted',
  deviceToken: async () => null,

  async show(reportId) {
    showInfoToast(STATUS_CHANGED[currentLanguage()], () =>
      tapHandlers.forEach((handler) => handler(reportId)),
    );
  },

  // One toast shows at a time, and this would push out another. Home keeps the same news.
  tell: async () => undefined,

  onTap(handler) {
    tapHandlers.add(handler);
    return () => tapHandlers.delete(handler);
  },
};
