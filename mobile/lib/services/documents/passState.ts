import { CREDENTIAL_LIFE_SECONDS } from '@companion/core/pass/types';
import { endOfKyivDay } from '@companion/core/time/kyiv';
import type { Held } from '@/lib/stores/documents';

const WARNING_MS = 24 * 3600 * 1000;

/** Why a document shows no code, whatever the network does. */
export type Stop = 'revoked' | 'suspended' | 'expired';

export type PassState =
  | { state: Stop | 'needsSync' }
  | {
      state: 'active';
      credential: string;
      msLeft: number;
      /** `sync`: reconnecting buys 72 more hours. `lastDay`: the ID itself is ending. */
      warning: 'sync' | 'lastDay' | null;
    };

function stopOf(fields: Held['fields']): Stop | null {
  if (fields.status !== 'valid') return fields.status;
  return 'holderSuspended' in fields && fields.holderSuspended ? 'suspended' : null;
}

/** What a document can do at `time`. Pass the latest time seen, so that a clock turned back revives nothing. */
export function passStateOf({ fields, pass }: Held, time: Date): PassState {
  const stop = stopOf(fields);
  if (stop) return { state: stop };
  if (!pass) return { state: 'needsSync' };

  const expiresAt = Date.parse(pass.expiresAt);
  const msLeft = expiresAt - time.getTime();
  if (msLeft <= 0) {
    const ended = 'validUntil' in fields && time >= endOfKyivDay(fields.validUntil);
    return { state: ended ? 'expired' : 'needsSync' };
  }
  const cutShort = expiresAt - Date.parse(pass.issuedAt) < CREDENTIAL_LIFE_SECONDS * 1000;
  const warning = msLeft > WARNING_MS ? null : cutShort ? 'lastDay' : 'sync';
  return { state: 'active', credential: pass.credential, msLeft, warning };
}
