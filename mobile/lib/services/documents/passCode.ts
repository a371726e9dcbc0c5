import { nobleSigner } from '@companion/core/pass/nobleSignatures';
import { presentCode } from '@companion/core/pass/present';
import { base64urlnopad } from '@scure/base';
import type { Session } from '@/lib/services/account/session';

export const PASS_CORRECTION = 'M';
/** The white margin that a scanner needs around a code, in modules. */
export const QUIET_MODULES = 4;

/** The text of the QR for the minute of `time`, signed with this sign-in's device key. */
export function signPassCode(session: Session, credential: string, time: Date): Promise<string> {
  return presentCode(base64urlnopad.decode(credential), time, nobleSigner(session.deviceSeed));
}
