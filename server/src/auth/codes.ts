import { randomInt, timingSafeEqual } from 'node:crypto';
import { SIGN_IN_CODE_DIGITS, type CodeRequest } from '@companion/core/api/account';
import type { Language } from '@companion/core/people/language';
import { and, eq, gt, isNull, lt, lte, max, sql, type SQL } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import type { Queryable } from '../platform/database';
import { ApiError, loggable, tooManyRequests } from '../platform/errors';
import type { Letter } from '../platform/mail';
import type { Services } from '../platform/services';
import { users } from '../records/tables';
import { signInCodes } from './tables';

const CODE_LIFE_MINUTES = 10;
const TRIES_PER_CODE = 5;
const LIMIT_WINDOW_MS = 3600_000;
const CODES_PER_PAIR = 6;
const LETTERS_PER_ADDRESS = 10;

/** The record that this number and address open. */
export function isRecordOf({ serviceNumber, email }: CodeRequest): SQL | undefined {
  return and(
    eq(users.serviceNumber, serviceNumber),
    eq(users.email, email),
    isNull(users.dischargedAt),
  );
}

function pairDigestOf({ secrets }: Services, { serviceNumber, email }: CodeRequest): Buffer {
  return secrets.digest('sign-in pair', serviceNumber, email);
}

function codeDigestOf({ secrets }: Services, pair: CodeRequest, code: string): Buffer {
  return secrets.digest('sign-in code', pair.serviceNumber, pair.email, code);
}

/** Mails a code to the address typed. The caller cannot tell whether a record matched. */
export async function sendCode(
  services: Services,
  pair: CodeRequest,
  { language, log }: Pick<FastifyRequest, 'language' | 'log'>,
): Promise<void> {
  const { db, mailer } = services;
  const code = String(randomInt(10 ** SIGN_IN_CODE_DIGITS)).padStart(SIGN_IN_CODE_DIGITS, '0');
  const stored = await db.transaction((tx) => storeCode(tx, services, pair, code));
  const { codeDigest, addressFlooded, isOwner } = stored;
  const letter = letterOf(pair.email, code, language);
  // A flooded address gets only its owner's letter, so a stranger locks nobody out. The reply does
  // not wait for that letter, or its delay would tell that the record matched.
  if (addressFlooded && isOwner) {
    mailer.send(letter).catch((error) => log.error({ error: loggable(error) }, 'mailUnavailable'));
  }
  try {
    await (addressFlooded ? mailer.probe() : mailer.send(letter));
  } catch (cause) {
    // An unsent code neither counts against the limits nor displaces the one before.
    const ofPair = eq(signInCodes.pairDigest, pairDigestOf(services, pair));
    await db.delete(signInCodes).where(and(ofPair, eq(signInCodes.codeDigest, codeDigest)));
    const refusal = new ApiError(503, 'mailUnavailable', {
      uk: 'Не вдалося надіслати лист. Перевірте адресу та спробуйте за кілька хвилин',
      en: 'The email could not be sent. Check the address and try again in a few minutes',
    });
    throw Object.assign(refusal, { cause });
  }
}

async function storeCode(
  tx: Queryable,
  services: Services,
  pair: CodeRequest,
  code: string,
): Promise<{ codeDigest: Buffer; addressFlooded: boolean; isOwner: boolean }> {
  const now = services.clock.now();
  const pairDigest = pairDigestOf(services, pair);
  const addressDigest = services.secrets.digest('sign-in address', pair.email);
  const recent = gt(signInCodes.askedAt, new Date(now.getTime() - LIMIT_WINDOW_MS));
  await tx.execute(sql`select pg_advisory_xact_lock(${addressDigest.readInt32BE()})`);

  const earlier = await tx
    .select({ askedAt: signInCodes.askedAt })
    .from(signInCodes)
    .where(and(eq(signInCodes.pairDigest, pairDigest), recent))
    .orderBy(signInCodes.id);
  if (earlier[0] && earlier.length >= CODES_PER_PAIR) {
    throw tooManyRequests(earlier[0].askedAt.getTime() + LIMIT_WINDOW_MS - now.getTime());
  }

  const overLimit = await tx
    .select({ id: signInCodes.id })
    .from(signInCodes)
    .where(and(eq(signInCodes.addressDigest, addressDigest), recent))
    .offset(LETTERS_PER_ADDRESS - 1)
    .limit(1);
  const isOwner = (await tx.$count(users, isRecordOf(pair))) > 0;

  const codeDigest = codeDigestOf(services, pair, code);
  await tx.insert(signInCodes).values({ pairDigest, addressDigest, codeDigest, askedAt: now });
  return { codeDigest, addressFlooded: overLimit.length > 0, isOwner };
}

function letterOf(to: string, code: string, language: Language): Letter {
  const { subject, text } = {
    uk: {
      subject: 'Код для входу',
      text: `Ваш код: ${code}\n\nВін діє ${CODE_LIFE_MINUTES} хвилин. Нікому його не повідомляйте.\nЯкщо ви не просили код, нічого не робіть.\n`,
    },
    en: {
      subject: 'Your sign-in code',
      text: `Your code: ${code}\n\nIt lasts ${CODE_LIFE_MINUTES} minutes. Tell it to nobody.\nIf you did not ask for it, do nothing.\n`,
    },
  }[language];
  return { to, subject, text };
}

/** Spends a try on the pair's latest code. A right code works once, and clears the pair's limit. */
export async function redeemCode(
  services: Services,
  pair: CodeRequest,
  code: string,
): Promise<boolean> {
  const { db, clock } = services;
  const ofPair = eq(signInCodes.pairDigest, pairDigestOf(services, pair));
  const latest = db
    .select({ id: max(signInCodes.id) })
    .from(signInCodes)
    .where(ofPair);
  const [stored] = await db
    .update(signInCodes)
    .set({ tries: sql`${signInCodes.tries} + 1` })
    .where(
      and(
        eq(signInCodes.id, latest),
        lt(signInCodes.tries, TRIES_PER_CODE),
        gt(signInCodes.askedAt, new Date(clock.now().getTime() - CODE_LIFE_MINUTES * 60_000)),
      ),
    )
    .returning();
  if (!stored || !timingSafeEqual(stored.codeDigest, codeDigestOf(services, pair, code))) {
    return false;
  }
  const spent = await db.delete(signInCodes).where(ofPair).returning({ id: signInCodes.id });
  return spent.some(({ id }) => id === stored.id);
}

export async function dropOldCodes(db: Queryable, now: Date): Promise<void> {
  const windowStart = new Date(now.getTime() - LIMIT_WINDOW_MS);
  await db.delete(signInCodes).where(lte(signInCodes.askedAt, windowStart));
}
