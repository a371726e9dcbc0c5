import { STATUS_CHANGED } from '@companion/core/reports/notices';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { currentLanguage, i18n } from '@/lib/utils/i18n';
import type { DeviceToken, NoticePermission, Notices } from './types';

// The app's config names it too, as the channel of the relay's pushes.
const CHANNEL = 'reports';
// With its push service out of reach, a phone may never answer, and a sync waits for this.
const TOKEN_WAIT_MS = 10_000;

Notifications.setNotificationHandler({
  async handleNotification({ request: { trigger } }) {
    // An open app announces each change itself, so the relay's copy would be a second one.
    const shown = !(trigger && 'type' in trigger && trigger.type === 'push');
    return {
      shouldShowBanner: shown,
      shouldShowList: shown,
      // Android shows no banner without this. The channel and the notice still have no sound.
      shouldPlaySound: shown && Platform.OS === 'android',
      shouldSetBadge: false,
    };
  },
});

/** Android needs it before it will ask for permission. Silent, since noise can be a danger. */
function createChannel(): Promise<unknown> {
  return Notifications.setNotificationChannelAsync(CHANNEL, {
    name: i18n.t('reports:push.channel'),
    importance: Notifications.AndroidImportance.HIGH,
    sound: null,
  });
}

function permissionOf(answer: Notifications.NotificationPermissionsStatus): NoticePermission {
  if (answer.granted) return 'granted';
  return answer.canAskAgain ? 'askable' : 'blocked';
}

let latestToken: DeviceToken | null = null;

function keepToken({ type, data }: Notifications.DevicePushToken): void {
  latestToken = { pushToken: String(data), pushService: type === 'ios' ? 'apns' : 'fcm' };
}

// After one failure, `getDevicePushTokenAsync` repeats it until the app restarts. The token that
// the system gets by itself, once it has a signal, arrives only here.
Notifications.addPushTokenListener(keepToken);

let lastOpened: Notifications.Notification | undefined;

/** A push that was swiped away leaves no trace, like one that never came. */
async function wasPushed(reportId: string, changedAt: string): Promise<boolean> {
  const received = [
    ...(await Notifications.getPresentedNotificationsAsync()),
    Notifications.getLastNotificationResponse()?.notification,
    lastOpened,
  ];
  return received.some((notification) => {
    const data = notification?.request.content.data;
    return data?.reportId === reportId && data.at === changedAt;
  });
}

export const notices: Notices = {
  permission: async () => permissionOf(await Notifications.getPermissionsAsync()),

  async askPermission() {
    await createChannel();
    return permissionOf(await Notifications.requestPermissionsAsync());
  },

  async deviceToken() {
    // A push that arrives before its channel exists gets Android's default one, with sound.
    await createChannel();
    await new Promise((goOn) => {
      setTimeout(goOn, TOKEN_WAIT_MS);
      Notifications.getDevicePushTokenAsync().then(keepToken).then(goOn, goOn);
    });
    return latestToken;
  },

  async show(reportId, changedAt) {
    if (await wasPushed(reportId, changedAt)) return;
    await createChannel();
    await Notifications.scheduleNotificationAsync({
      // A later change of the same report replaces the earlier notice.
      identifier: `report-${reportId}`,
      content: {
        title: STATUS_CHANGED[currentLanguage()],
        data: { reportId },
        sound: false,
      },
      trigger: { channelId: CHANNEL },
    });
  },

  async tell(title) {
    await createChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: title,
      content: { title, sound: false },
      trigger: { channelId: CHANNEL },
    });
  },

  onTap(handler) {
    const open = (tap: Notifications.NotificationResponse | null) => {
      const reportId = tap?.notification.request.content.data?.reportId;
      if (typeof reportId !== 'string') return;
      lastOpened = tap?.notification;
      Notifications.clearLastNotificationResponse();
      handler(reportId);
    };
    open(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(open);
    return () => subscription.remove();
  },
};
