import { z } from 'zod';
import { declareStored } from './storage/declare';

/** By report id, how many of its events this device has seen. */
export const storedSeenEvents = declareStored({
  name: 'seenReportEvents',
  owner: 'signIn',
  schema: z.record(z.string(), z.int()),
  version: 1,
});
