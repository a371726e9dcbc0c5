import type { StatusFlags } from '@companion/core/api/people';
import { flagsSetBy } from '@companion/core/people/statusChange';
import { z } from 'zod';

const flag = z.boolean().optional();

const statusDetails = z.union([
  z
    .object({
      set: z.object({
        suspended: flag,
        frozen: flag,
        discharged: flag,
        documentRevoked: flag,
        defenderIdRevoked: flag,
      }),
    })
    .transform(({ set }) => set),
  // An import's "valid" only issues a document: it never lifts a stop.
  z
    .object({ to: z.enum(['valid', 'suspended', 'revoked']) })
    .transform(({ to }) => (to === 'valid' ? {} : flagsSetBy({ document: to }))),
  // Version 0.1.0 logged only words, as in "suspended, document revoked, defender’s ID none".
  z
    .object({ to: z.string().regex(/^(serving|suspended|discharged), document /) })
    .transform(({ to }) => ({
      discharged: to.startsWith('discharged'),
      ...(to.startsWith('serving') && { suspended: false }),
      ...(to.includes('suspended') && { suspended: true }),
      documentRevoked: to.includes('document revoked'),
      defenderIdRevoked: to.includes('ID revoked'),
    })),
]);

/** The flags that a `status` entry set; undefined if its details are of no known form. */
export function flagsIn(details: object): Partial<StatusFlags> | undefined {
  return statusDetails.safeParse(details).data;
}
