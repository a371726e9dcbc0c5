import { randomInt, timingSafeEqual } from 'node:crypto';
import {
  SIGN_IN_CODE_DIGITS,
  SIGN_IN_CODE_MINUTES,
  type CodeRequest,
} from '@companion/core/api/account';
import type { Bilingual } from '@companion/core/people/language';
import { maySignIn } from '@companion/core/people/status';
import { and, eq, inArray, lte, sql, type Placeholder, type SQL } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import { hasRunFor } from '../documents/runningTime';
import type { Queryable } from '../platform/database';
import { ApiError, loggable, tooManyRequests } from '../platform/errors';
import type { Services } from '../platform/services';
import { users } from '../records/tables';
import { codeLetter } from './codeLetter';
import { addCode, codesOfPair, dropCodesOfPair, lockKey, nthCodeOfAddress } from './codeQueries';
import { signInCodes } from './tables';

const CODE_LIFE_MS = SIGN_IN_CODE_MINUTES * 60_000;
const TRIES_PER_CODE = 5;
const LIMIT_WINDOW_MS = 3600_000;
const CODES_PER_PAIR = 6;
const LETTERS_PER_ADDRESS = 10;

const REFUSALS = {
  wrong: {
    uk: 'Код неправильний або застарів. Перевірте його чи надішліть новий',
    en: 'The code is wrong or has expired. Check it or ask for a new one',
  },
  triesUsedUp: {
    uk: 'Забагато невдалих спроб. Надішліть новий код',
    en: 'Too many wrong tries. Ask for a new code',
  },
  noneInForce: {
    uk: 'Код застарів або вже використаний. Надішліть новий код',
    en: 'The code has expired or was already used. Ask for a new code',
  },
};

/** With a `sessionId`, a code only confirms who holds that sign-in, and opens no other. */
export interface Asker extends CodeRequest {
  sessionId?: string;
}

export type Redemption = { expiresAt: Date } | { refusal: Bilingual };

export function isRecordOf(pair: Record<keyof CodeRequest, string | Placeholder>): SQL | undefined {
  return and(eq(users.serviceNumber, pair.serviceNumber), eq(users.email, pair.email));
}

function partsOf({ serviceNumber, email, sessionId }: Asker): string[] {
  return sessionId ? [serviceNumber, email, sessionId] : [serviceNumber, email];
}

function pairDigestOf({ secrets }: Services, asker: Asker): Buffer {
  return secrets.digest('sign-in pair', ...partsOf(asker));
}

function codeDigestOf({ secrets }: Services, asker: Asker, code: string): Buffer {
  return secrets.digest('sign-in code', ...partsOf(asker), code);
}

/** Bounded ahead too: what a wrong clock dated next month neither works nor counts until then. */
function within(ms: number, now: Date): { from: Date; to: Date } {
  return { from: new Date(now.getTime() - ms), to: new Date(now.getTime() + ms) };
}

/** Until the commit, nothing else is done with this address's codes. Gives the address's digest. */
async function lockAddress(tx: Queryable, { secrets }: Services, email: string): Promise<Buffer> {
  const addressDigest = secrets.digest('sign-in address', email);
  await lockKey(tx).execute({ key: addressDigest.readInt32BE() });
  return addressDigest;
}

/** Mails a code to the address typed. The caller cannot tell whether a record matched. */
export async function sendCode(
  services: Services,
  asker: Asker,
  { language, log }: Pick<FastifyRequest, 'language' | 'log'>,
): Promise<void> {
  const { db, mailer } = services;
  const code = String(randomInt(10 ** SIGN_IN_CODE_DIGITS)).padStart(SIGN_IN_CODE_DIGITS, '0');
  const stored = await db.transaction((tx) => storeCode(tx, services, asker, code));
  const { codeDigest, addressFlooded, ownsFloodedAddress } = stored;
  const purpose = asker.sessionId ? 'confirmation' : 'signIn';
  const letter = codeLetter(purpose, asker.email, code, language);
  // A flooded address gets only its owner's letter, so a stranger locks nobody out. The reply does
  // not wait for that letter, or its delay would tell that the record matched.
  if (ownsFloodedAddress) {
    mailer.send(letter).catch((error) => log.error({ error: loggable(error) }, 'mailUnavailable'));
  }
  try {
    await (addressFlooded ? mailer.probe() : mailer.send(letter));
  } catch (cause) {
    // An unsent code does not count against the limits.
    const ofAsker = eq(signInCodes.pairDigest, pairDigestOf(services, asker));
    await db.delete(signInCodes).where(and(ofAsker, eq(signInCodes.codeDigest, codeDigest)));
    const text = {
      uk: 'Не вдалося надіслати лист. Перевірте адресу та спробуйте за кілька хвилин',
      en: 'The email could not be sent. Check the address and try again in a few minutes',
    };
    const refusal = new ApiError(503, 'mailUnavailable', text, { 'retry-after': '60' });
    throw Object.assign(refusal, { cause });
  }
}

async function storeCode(
  tx: Queryable,
  services: Services,
  asker: Asker,
  code: string,
): Promise<{ codeDigest: Buffer; addressFlooded: boolean; ownsFloodedAddress: boolean }> {
  const now = services.clock.now();
  const pairDigest = pairDigestOf(services, asker);
  const addressDigest = await lockAddress(tx, services, asker.email);
  const recent = within(LIMIT_WINDOW_MS, now);

  const earlier = await codesOfPair(tx).execute({ pairDigest, ...recent });
  if (earlier[0] && earlier.length >= CODES_PER_PAIR) {
    throw tooManyRequests(earlier[0].askedAt.getTime() + LIMIT_WINDOW_MS - now.getTime());
  }

  const skip = LETTERS_PER_ADDRESS - 1;
  const overLimit = await nthCodeOfAddress(tx).execute({ addressDigest, skip, ...recent });
  const addressFlooded = overLimit.length > 0;
  const records = addressFlooded ? await tx.select().from(users).where(isRecordOf(asker)) : [];

  const codeDigest = codeDigestOf(services, asker, code);
  await addCode(tx).execute({ pairDigest, addressDigest, codeDigest, askedAt: now });
  return { codeDigest, addressFlooded, ownsFloodedAddress: records.some(maySignIn) };
}

/**
 * Letters can overtake each other, so each of the asker's codes works for its own ten minutes. A
 * right one ends them all, and a wrong one counts against each: commit a refusal too.
 */
export async function redeemCode(
  tx: Queryable,
  services: Services,
  asker: Asker,
  code: string,
): Promise<Redemption> {
  await lockAddress(tx, services, asker.email);
  const pairDigest = pairDigestOf(services, asker);
  const alive = within(CODE_LIFE_MS, services.clock.now());
  const unexpired = await codesOfPair(tx).execute({ pairDigest, ...alive });
  if (unexpired.length === 0) return { refusal: REFUSALS.noneInForce };

  const inForce = unexpired.filter(({ tries }) => tries < TRIES_PER_CODE);
  const given = codeDigestOf(services, asker, code);
  const match = inForce.find(({ codeDigest }) => timingSafeEqual(codeDigest, given));
  if (match) {
    await dropCodesOfPair(tx).execute({ pairDigest });
    return { expiresAt: new Date(match.askedAt.getTime() + CODE_LIFE_MS) };
  }

  const ids = inForce.map(({ id }) => id);
  await tx
    .update(signInCodes)
    .set({ tries: sql`${signInCodes.tries} + 1` })
    .where(inArray(signInCodes.id, ids));
  const hasTriesLeft = inForce.some(({ tries }) => tries + 1 < TRIES_PER_CODE);
  return { refusal: hasTriesLeft ? REFUSALS.wrong : REFUSALS.triesUsedUp };
}

export async function dropOldCodes(db: Queryable, now: Date): Promise<void> {
  const windowStart = new Date(now.getTime() - LIMIT_WINDOW_MS);
  const { askedAt, agedFrom } = signInCodes;
  await db
    .delete(signInCodes)
    .where(and(lte(askedAt, windowStart), hasRunFor(LIMIT_WINDOW_MS / 1000, agedFrom)));
}
