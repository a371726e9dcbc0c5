import { codeRequest } from '@companion/core/api/account';
import { z } from 'zod';
import { storedDeviceSeed } from './signIn';
import { declareStored } from './storage/declare';

/** A phone often closes the app while its member reads the mail. */
export const storedSignInAttempt = declareStored({
  name: 'attempt',
  owner: 'visitor',
  schema: codeRequest.extend({ startedAt: z.number(), deviceSeed: storedDeviceSeed.schema }),
  version: 1,
});
