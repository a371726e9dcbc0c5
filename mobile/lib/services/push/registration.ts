import { notices } from '@/lib/device/notices/notices';
import { currentSession, updateUser } from '@/lib/services/account/session';
import { usePreferences } from '@/lib/stores/preferences';
import { useSession } from '@/lib/stores/session';
import { oneAtATime } from '@/lib/utils/oneAtATime';
import { pushGateway } from './gateway';

/** Makes the server's push token for this sign-in agree with the setting and the permission. */
export const syncPushToken = oneAtATime(async (): Promise<void> => {
  const session = currentSession();
  const wanted =
    usePreferences.getState().notifications && (await notices.permission()) === 'granted';
  const token = wanted ? await notices.deviceToken() : null;
  // A push service that is out of reach for now is no reason to take the last token back.
  if (wanted && !token) return;

  const { user } = useSession.getState();
  if (!session || session.signal.aborted || !user) return;
  const { pushToken = null, pushService } = token ?? {};
  if (user.pushToken === pushToken && user.pushService === pushService) return;
  await pushGateway.register(token);
  await updateUser(session, { ...user, pushToken, pushService });
});

/** Asks at the moment when the reason is plain: the member has just filed a report. */
export async function offerNotifications(): Promise<void> {
  if (!usePreferences.getState().notifications) return;
  if ((await notices.permission()) !== 'askable') return;
  await notices.askPermission();
  await syncPushToken();
}
