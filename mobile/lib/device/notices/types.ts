import type { PushService } from '@companion/core/api/account';

/** `blocked` can be changed only in the system's settings. */
export type NoticePermission = 'granted' | 'askable' | 'blocked';

export interface DeviceToken {
  pushToken: string;
  pushService: PushService;
}

/** How a platform tells the member of news. */
export interface Notices {
  permission(): Promise<NoticePermission>;
  askPermission(): Promise<NoticePermission>;
  /** Null where the platform has no push service, or this build is not set up for one. */
  deviceToken(): Promise<DeviceToken | null>;
  /** Shows nothing if the relay's push has already told of the change made at that time. */
  show(reportId: string, changedAt: string): Promise<void>;
  /** Points to news that waits on Home. Its title may show on a locked screen. */
  tell(title: string): Promise<void>;
  /** Also hears the tap that started the app. Returns the way to stop. */
  onTap(handler: (reportId: string) => void): () => void;
}
