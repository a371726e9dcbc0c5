import { z } from 'zod';

export const sampleRequest = z.object({
  sample: z.enum(['live', 'screenshot', 'withdrawn', 'changed']),
});
export type SampleName = z.infer<typeof sampleRequest>['sample'];

export const sampleCodes = z.object({ code: z.string(), photoCode: z.string().nullable() });
export type SampleCodes = z.infer<typeof sampleCodes>;
