import { z } from 'zod';
import { normalizeEmail, normalizeServiceNumber } from '../people/identifiers';
import { LANGUAGES } from '../people/language';
import { textField } from '../text/field';
import { isoDate, isoTime } from './common';

export const ROLES = ['member', 'reviewer', 'editor'] as const;
export type Role = (typeof ROLES)[number];

/** Who issued a push token: Apple or Google. */
export const PUSH_SERVICES = ['apns', 'fcm'] as const;
export type PushService = (typeof PUSH_SERVICES)[number];

export const SIGN_IN_CODE_DIGITS = 8;
export const SIGN_IN_CODE_MINUTES = 10;
export const MAX_TOKEN_LENGTH = 200;

export const serviceNumber = textField(32, { tidy: normalizeServiceNumber }).min(1);
export const email = textField(254, { tidy: normalizeEmail }).check(z.email());
const signInCode = textField(SIGN_IN_CODE_DIGITS, {
  tidy: (code) => code.replace(/[\s-]/g, ''),
}).regex(new RegExp(`^\\d{${SIGN_IN_CODE_DIGITS}}$`));
const token = textField(MAX_TOKEN_LENGTH);

export const codeRequest = z.object({ serviceNumber, email });
export type CodeRequest = z.infer<typeof codeRequest>;

export const signInRequest = codeRequest.extend({
  code: signInCode,
  /** 32 bytes, base64url. */
  devicePublicKey: textField(43).regex(/^[\w-]{43}$/),
  deviceName: textField(80, { tidy: (name) => name.trim() }).optional(),
});
export type SignInRequest = z.infer<typeof signInRequest>;

export const confirmationRequest = z.object({ code: signInCode });

export const refreshRequest = z.object({ refreshToken: token });

export const tokenPair = z.object({ accessToken: z.string(), refreshToken: z.string() });
export type TokenPair = z.infer<typeof tokenPair>;

export const signOutRequest = refreshRequest.extend({ signOutToken: token }).partial();

export const user = z.object({
  id: z.string(),
  serviceNumber: z.string(),
  email: z.string(),
  /** The role in force: `member` for anyone who is suspended or frozen. */
  role: z.enum(ROLES),
  /** The role on record, while it is not in force. */
  withheldRole: z.enum(ROLES).optional(),
  unitId: z.string(),
  /** Of the sign-in that asks. */
  pushToken: z.string().nullable(),
  /** Absent unless the token came with it. */
  pushService: z.enum(PUSH_SERVICES).optional(),
  language: z.enum(LANGUAGES),
  fullName: z.string(),
  rankId: z.int(),
  position: z.string().nullable(),
  birthDate: isoDate,
  unitCode: z.string(),
  unitName: z.string(),
  contractEnd: isoDate.nullable(),
  /** A contract with no end date. `contractEnd` is then null. */
  contractOpenEnded: z.boolean(),
});
export type User = z.infer<typeof user>;

export const userChange = z
  .object({
    language: z.enum(LANGUAGES).optional(),
    pushToken: textField(1000).min(1).nullable().optional(),
    pushService: z.enum(PUSH_SERVICES).optional(),
  })
  .refine(({ pushToken, pushService }) => !pushService || Boolean(pushToken), {
    path: ['pushToken'],
  });
export type UserChange = z.infer<typeof userChange>;

export const device = z.object({
  id: z.string(),
  name: z.string().nullable(),
  signedInAt: isoTime,
  lastUsedAt: isoTime,
  current: z.boolean(),
});
export type Device = z.infer<typeof device>;

/** Tells a device that its member has signed in on another. */
export const signInNotice = z.object({
  /** Counts the member's sign-ins. */
  number: z.int(),
  deviceId: z.string(),
  deviceName: z.string().nullable(),
  signedInAt: isoTime,
});
export type SignInNotice = z.infer<typeof signInNotice>;

export const health = z.object({ status: z.literal('ok'), demo: z.boolean() });
export type Health = z.infer<typeof health>;

export const demoPerson = z.object({
  serviceNumber: z.string(),
  email: z.string(),
  fullName: z.string(),
  rankId: z.int(),
  role: z.enum(ROLES),
  /** What this person is good for trying, in the caller's language. */
  about: z.string(),
});
export type DemoPerson = z.infer<typeof demoPerson>;
