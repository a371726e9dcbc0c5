import type { ReportPayload } from '@companion/core/reports/payloads';
import { z } from 'zod';
import { declareStored } from './storage/declare';

// Not the report's own schema: text that is too long or untidy must be kept just as it was typed.
const fieldValues = z.record(z.string(), z.union([z.string(), z.number(), z.boolean()]).nullish());

/** What is in a report's form, keyed by the type of report. */
export const storedTyping = declareStored({
  name: 'typing',
  owner: 'member',
  schema: z.object({ reportId: z.string(), values: fieldValues as z.ZodType<ReportPayload> }),
  version: 1,
});
