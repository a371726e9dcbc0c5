import type { Role } from '@companion/core/api/account';
import type { Language } from '@companion/core/people/language';
import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { Rank } from './turns';

/** Where a feature adds its routes. Paths are relative to `/api`. */
export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

/** Who may call a route. Reviewers and editors are members too. */
export type Access = 'public' | Role;

export interface Caller {
  userId: string;
  sessionId: string;
  role: Role;
  unitId: string;
}

/** The `response` of a route that answers with no body. */
export const noContent = { 204: z.undefined().describe('Done') };

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Access;
    /** Where its requests wait for their turn. With none, they start at once. */
    rank?: Rank;
  }
  interface FastifyRequest {
    /** Absent on public routes. */
    caller: Caller;
    readonly language: Language;
  }
}
