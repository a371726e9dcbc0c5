import { z } from 'zod';
import { declareStored } from './storage/declare';

/** The sign-out tokens of erased sign-ins, until the server has them. They name no person. */
export const storedSignOuts = declareStored({
  name: 'signOuts',
  owner: 'device',
  schema: z.array(z.string()),
  version: 1,
});
