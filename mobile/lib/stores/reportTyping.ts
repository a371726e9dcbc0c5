import type { ReportPayload } from '@companion/core/reports/payloads';
import { z } from 'zod';
import { declareStored } from './storage/declare';

// Not the report's own schema: text that is too long or untidy must be kept just as it was typed.
const fieldValues = z.record(z.string(), z.union([z.string(), z.number(), z.boolean()]).nullish());

/** What is in a form that has not been saved or submitted. */
const typing = z.object({
  reportId: z.string(),
  values: fieldValues as z.ZodType<ReportPayload>,
  /** Of the server's draft that the text began from, if it began from one. */
  draftVersion: z.int().optional(),
  /** The id of the refused report that it began from, which goes once this is filed. */
  replaces: z.string().optional(),
});
export type Typing = z.infer<typeof typing>;

/** Keyed by the type of report. */
export const storedTyping = declareStored({
  name: 'typing',
  owner: 'member',
  schema: typing,
  version: 1,
});
