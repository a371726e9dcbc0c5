import { dropOldCodes } from './auth/codes';
import { dropLapsedSessions } from './auth/sessions';
import { dropSpentKeys } from './documents/issuerKeys';
import { dropSpentPasses } from './documents/passes';
import type { Services } from './platform/services';

/** Deletes what has expired. Any number of processes may run it at once. */
export async function cleanUp({ db, clock }: Services): Promise<void> {
  for (const drop of [dropOldCodes, dropLapsedSessions, dropSpentPasses, dropSpentKeys]) {
    await drop(db, clock.now());
  }
}
