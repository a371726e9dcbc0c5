import type { ReportChanged } from '@companion/core/api/reports';
import { changeUser } from '@/lib/api/account';
import type { DeviceToken } from '@/lib/device/notices/types';
import { useLiveStatus } from '@/lib/stores/liveStatus';
import { openEventStream } from './eventStream';

export type PushMessage =
  /** Messages may have been missed before it. */
  | { kind: 'connected' }
  /** The member's record has changed, or another device has signed in. */
  | { kind: 'account' }
  | { kind: 'report'; change: ReportChanged };

export interface PushGateway {
  /** Gives the server this device's push token, or takes it back with null. */
  register(token: DeviceToken | null): Promise<void>;
  /** Returns the way to stop. */
  onMessage(handler: (message: PushMessage) => void): () => void;
}

/** The gateway with no vendor: messages come from our own server's event stream. */
export const pushGateway: PushGateway = {
  register: (token) => changeUser(token ?? { pushToken: null }),
  onMessage: (handler) =>
    openEventStream({
      onEvent({ event, data }) {
        if (event === 'ready') {
          useLiveStatus.setState({ connected: true });
          handler({ kind: 'connected' });
        }
        if (event === 'recordChanged' || event === 'signIn') handler({ kind: 'account' });
        if (event === 'report') {
          handler({ kind: 'report', change: JSON.parse(data) as ReportChanged });
        }
      },
      onDown: () => useLiveStatus.setState({ connected: false }),
    }),
};
