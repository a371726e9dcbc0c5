import { minuteOf } from '@companion/core/pass/code';
import { useLayoutEffect, useState } from 'react';
import { currentSession } from '@/lib/services/account/session';
import { signPassCode } from '@/lib/services/documents/passCode';

/** The text of this minute's QR, signed on the phone. Null for the instant before the first one. */
export function usePassCode(credential: string, time: Date): string | null {
  const minute = minuteOf(time);
  const [signed, setSigned] = useState<{ minute: number; code: string } | null>(null);

  useLayoutEffect(() => {
    const session = currentSession();
    if (!session) return;
    let wanted = true;
    void signPassCode(session, credential, new Date(minute * 60_000)).then(
      (code) => wanted && setSigned({ minute, code }),
    );
    return () => {
      wanted = false;
    };
  }, [credential, minute]);

  // The last minute's code is still valid, and keeping it until the next is ready avoids a blink.
  return signed && Math.abs(minute - signed.minute) <= 1 ? signed.code : null;
}
