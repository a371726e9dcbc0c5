import { REFUSALS, type Refusal } from '@companion/core/reports/refusals';
import { ApiError } from '../platform/errors';

export function refuse(status: 400 | 403 | 404 | 409, code: Refusal): ApiError {
  return new ApiError(status, code, REFUSALS[code]);
}
