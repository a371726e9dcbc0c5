import type { ReactElement } from 'react';
import { needsMailedCode } from '@/lib/services/lock/pin';
import { useLock } from '@/lib/stores/lock';
import { useUser } from '@/lib/stores/session';
import { ChoosePin } from './ChoosePin';
import { MailedCode } from './MailedCode';

/** The way to a first PIN. */
export function PinSetup({ autoFocus }: { autoFocus?: boolean }): ReactElement {
  const user = useUser();
  const codeFirst = useLock((lock) => needsMailedCode(user, lock));
  return codeFirst ? <MailedCode /> : <ChoosePin autoFocus={autoFocus} />;
}
