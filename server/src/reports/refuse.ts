import { isNamedField, tooLongMessage } from '@companion/core/reports/names';
import { isRefusal, REFUSALS, type Refusal } from '@companion/core/reports/refusals';
import type { FastifySchemaValidationError } from 'fastify';
import { ApiError } from '../platform/errors';

export function refuse(
  status: 400 | 403 | 404 | 409 | 429,
  code: Refusal,
  headers?: Record<string, string>,
): ApiError {
  return new ApiError(status, code, REFUSALS[code], headers);
}

/** A route's `schemaErrorFormatter`: what a person typed wrongly is said in their words. */
export function explainBadBody(faults: FastifySchemaValidationError[]): Error {
  for (const { keyword, instancePath, message } of faults) {
    const field = instancePath.split('/').at(-1);
    if (keyword === 'too_big' && isNamedField(field)) {
      return new ApiError(400, 'textTooLong' satisfies Refusal, tooLongMessage(field));
    }
    if (isRefusal(message)) return refuse(400, message);
  }
  return new Error('The request does not match its schema');
}
