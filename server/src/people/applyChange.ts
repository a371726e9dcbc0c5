import { flagsSetBy } from '@companion/core/people/statusChange';
import { eq } from 'drizzle-orm';
import type { Queryable } from '../platform/database';
import type { Amendment } from '../records/amendRecord';
import type { ServiceRecord } from '../records/lockRecord';
import type { Act } from './act';
import { setFields, setStatus, signOutEverywhere } from './stops';
import { uploadedPhotos, type ChangeRow } from './tables';
import { readUpload } from './uploads';

export async function applyChange(
  tx: Queryable,
  person: ServiceRecord,
  row: Pick<ChangeRow, 'change' | 'personId' | 'proposerId'>,
  act: Act,
): Promise<void> {
  const { change } = row;
  const flags = flagsSetBy(change);
  if (Object.keys(flags).length > 0) {
    await setStatus(tx, person, flags, act);
  } else if ('signOut' in change) {
    await signOutEverywhere(tx, person, act);
  } else if ('photo' in change) {
    await setFields(tx, person, { photo: await readUpload(tx, change.photo, row) }, act);
    await tx.delete(uploadedPhotos).where(eq(uploadedPhotos.id, change.photo));
  } else {
    await setFields(tx, person, change as Amendment, act);
  }
}
