import { ApiError } from './errors';

export function signInRequired(): ApiError {
  return new ApiError(401, 'signInRequired', { uk: 'Увійдіть знову', en: 'Sign in again' });
}
