import type { SignInRequest } from '@companion/core/api/account';
import { isUsablePublicKey } from '@companion/core/pass/publicKey';
import { maySignIn } from '@companion/core/people/status';
import { and, desc, eq, gt, inArray, sql } from 'drizzle-orm';
import { RUNNING_TIME } from '../documents/runningTime';
import { sessions } from '../documents/tables';
import { placeholders, reusable, type Queryable } from '../platform/database';
import { ApiError } from '../platform/errors';
import type { Services } from '../platform/services';
import type { ServiceRecord } from '../records/lockRecord';
import { users } from '../records/tables';
import { isRecordOf, redeemCode } from './codes';
import { recordSignIn } from './history';
import { endSessions } from './sessions';
import type { SessionGeneration } from './tokens';

const DEVICES_PER_MEMBER = 5;

const shareRecord = reusable((db) =>
  db
    .select()
    .from(users)
    .where(isRecordOf(placeholders('serviceNumber', 'email')))
    .for('share')
    .prepare('share_signing_record'),
);

const surplusDevices = reusable((db) =>
  db
    .select({ id: sessions.id })
    .from(sessions)
    .where(eq(sessions.userId, sql.placeholder('userId')))
    .orderBy(desc(sessions.agedFrom), desc(sessions.lastUsedAt), desc(sessions.number))
    .offset(DEVICES_PER_MEMBER - 1)
    .prepare('surplus_devices'),
);

const addSession = reusable((db) =>
  db
    .insert(sessions)
    .values({
      ...placeholders('id', 'number', 'userId', 'deviceName', 'devicePublicKey'),
      ...placeholders('requestDigest', 'repeatableUntil', 'signedInAt', 'lastUsedAt'),
      agedFrom: RUNNING_TIME,
    })
    .prepare('add_session'),
);

/** The very same request gets the same sign-in again, since its reply may have been lost. */
export async function signIn(
  services: Services,
  request: SignInRequest,
): Promise<SessionGeneration> {
  const { serviceNumber, email, code } = request;
  const devicePublicKey = Buffer.from(request.devicePublicKey, 'base64url');
  if (!isUsablePublicKey(devicePublicKey)) {
    throw new ApiError(400, 'badDeviceKey', {
      uk: 'Ключ пристрою непридатний',
      en: 'The device key is not usable',
    });
  }
  const parts = [serviceNumber, email, code, request.devicePublicKey];
  const requestDigest = services.secrets.digest('sign-in request', ...parts);

  // A wrong code is returned, not thrown, so that its try is committed.
  const outcome = await services.db.transaction(async (tx) => {
    const now = services.clock.now();
    const redeemed = await redeemCode(tx, services, { serviceNumber, email }, code);
    if ('refusal' in redeemed) {
      const [repeated] = await tx
        .select({ id: sessions.id })
        .from(sessions)
        .innerJoin(users, and(eq(users.id, sessions.userId), isRecordOf(request)))
        .where(and(eq(sessions.requestDigest, requestDigest), gt(sessions.repeatableUntil, now)));
      return repeated?.id ?? new ApiError(401, 'wrongCode', redeemed.refusal);
    }

    const record = await lockSigningRecord(tx, request);
    const id = crypto.randomUUID();
    const device = { userId: record.id, deviceName: request.deviceName || null, signedInAt: now };
    const number = await recordSignIn(tx, { ...device, sessionId: id });
    await makeRoomForDevice(tx, now, record);
    await addSession(tx).execute({
      ...device,
      id,
      number,
      devicePublicKey,
      requestDigest,
      repeatableUntil: redeemed.expiresAt,
      lastUsedAt: now,
    });
    return id;
  });
  if (outcome instanceof ApiError) throw outcome;
  return { sessionId: outcome, generation: 0 };
}

/** The lock keeps a freeze, a discharge or a change of address from missing this sign-in. */
async function lockSigningRecord(tx: Queryable, request: SignInRequest): Promise<ServiceRecord> {
  const [record] = await shareRecord(tx).execute(request);
  if (record && maySignIn(record)) return record;
  throw new ApiError(404, 'recordNotFound', {
    uk: 'Запис про вашу службу не знайдено; зверніться до своєї частини',
    en: 'Your service record is not found; contact your unit',
  });
}

async function makeRoomForDevice(tx: Queryable, now: Date, record: ServiceRecord): Promise<void> {
  const longestUnused = await surplusDevices(tx).execute({ userId: record.id });
  if (longestUnused.length === 0) return;
  const ids = longestUnused.map(({ id }) => id);
  const by = { actor: record.serviceNumber, cause: 'device-limit' };
  await endSessions(tx, now, inArray(sessions.id, ids), by);
}
