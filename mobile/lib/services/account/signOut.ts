import { signOutTokenOf } from '@companion/core/account/signOutToken';
import { revokeSignIn } from '@/lib/api/account';
import { errorStatus } from '@/lib/api/errors';
import { noteFailure } from '@/lib/device/failures';
import { storedSignOuts } from '@/lib/stores/signOuts';
import { deviceStorage } from '@/lib/stores/storage/deviceStorage';
import { oneAtATime } from '@/lib/utils/oneAtATime';
import { endRefusedSession, eraseSession, requireSession, type Session } from './session';

function keep(token: string): Promise<unknown> {
  return deviceStorage.update(storedSignOuts, (kept) => [...new Set(kept).add(token)]);
}

function drop(token: string): Promise<unknown> {
  return deviceStorage.update(storedSignOuts, (kept) => {
    const rest = kept?.filter((each) => each !== token);
    return rest?.length ? rest : null;
  });
}

/** Tells the server of sign-outs made on this phone, so that it withdraws their passes. */
export const reportSignOuts = oneAtATime(async (): Promise<void> => {
  for (const token of (await deviceStorage.read(storedSignOuts)) ?? []) {
    try {
      await revokeSignIn(token);
    } catch (error) {
      // The server's secret has changed, so it will never know this token.
      if (errorStatus(error) !== 401) throw error;
    }
    await drop(token);
  }
});

async function end(session: Session, erase: (session: Session) => Promise<void>): Promise<void> {
  const token = signOutTokenOf(session.tokens.refreshToken);
  // Before, in case the app is killed. And after, in case storage was full until then.
  await keep(token).catch(noteFailure);
  await erase(session);
  keep(token)
    .then(reportSignOuts, () => revokeSignIn(token))
    .catch(noteFailure);
}

/** Erases the member's data from this device, online or not. */
export async function signOut(): Promise<void> {
  await end(requireSession(), eraseSession);
}

/** Erases the sign-in as a refusal by the server does: what is unsent waits for its member. */
export function forceSignOut(session: Session): Promise<void> {
  return end(session, endRefusedSession);
}
