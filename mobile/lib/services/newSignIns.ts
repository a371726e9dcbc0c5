import type { SignInNotice } from '@companion/core/api/account';
import { notices } from '@/lib/device/notices/notices';
import { storedNewSignIns, useNewSignIns } from '@/lib/stores/newSignIns';
import { usePreferences } from '@/lib/stores/preferences';
import { i18n } from '@/lib/utils/i18n';
import { requireSession, type Session } from './account/session';

const MOST_KEPT = 5;

const forget = (): void => useNewSignIns.setState({ unread: [] });

function show({ signal }: Session, unread: SignInNotice[]): void {
  if (signal.aborted) return;
  useNewSignIns.setState({ unread });
  signal.addEventListener('abort', forget);
}

/** Shows those that are still unread, and gives the number of the last that this phone was told of. */
export async function recallSignIns(session: Session): Promise<number | undefined> {
  const stored = await session.vault.read(storedNewSignIns);
  if (stored) show(session, stored.unread);
  return stored?.lastNumber;
}

export async function takeSignIns(session: Session, signIns: SignInNotice[]): Promise<void> {
  const lastNumber = signIns.at(-1)?.number;
  if (lastNumber === undefined) return;
  const { unread } = await session.vault.update(storedNewSignIns, (stored) => ({
    lastNumber,
    unread: [...(stored?.unread ?? []), ...signIns].slice(-MOST_KEPT),
  }));
  show(session, unread);
  if (usePreferences.getState().notifications) await notices.tell(i18n.t('home:newSignIn.notice'));
}

export async function acknowledgeSignIns(upToNumber: number): Promise<void> {
  const session = requireSession();
  const { unread } = await session.vault.update(storedNewSignIns, (stored) => ({
    lastNumber: stored?.lastNumber ?? upToNumber,
    unread: stored?.unread.filter(({ number }) => number > upToNumber) ?? [],
  }));
  show(session, unread);
}
