import { tokenPair, user } from '@companion/core/api/account';
import { z } from 'zod';
import { declareStored } from './storage/declare';

export const storedUser = declareStored({
  name: 'user',
  owner: 'signIn',
  schema: user,
  version: 2,
  migrations: { 1: (old: object) => ({ contractOpenEnded: false, ...old }) },
});

export const storedTokens = declareStored({
  name: 'tokens',
  owner: 'signIn',
  schema: tokenPair,
  version: 1,
});

/** The private half of this sign-in's device key: 32 bytes, base64url. */
export const storedDeviceSeed = declareStored({
  name: 'deviceSeed',
  owner: 'signIn',
  schema: z.string().length(43),
  version: 1,
});
