import { STATUS_CHANGED } from '@companion/core/reports/notices';
import { feedback } from '@/lib/services/feedback';
import { usePreferences } from '@/lib/stores/preferences';
import type { Notices } from './types';

const tapHandlers = new Set<(reportId: string) => void>();

/** In a browser a notice is a toast, which needs no permission. */
export const notices: Notices = {
  permission: async () => 'granted',
  askPermission: async () => 'granted',
  deviceToken: async () => null,

  async show(reportId) {
    feedback.info(STATUS_CHANGED[usePreferences.getState().language], () =>
      tapHandlers.forEach((handler) => handler(reportId)),
    );
  },

  onTap(handler) {
    tapHandlers.add(handler);
    return () => tapHandlers.delete(handler);
  },
};
