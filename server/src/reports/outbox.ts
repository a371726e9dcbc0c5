/* eslint-disable @typescript-eslint/no-unused-vars */
import type { Services } from '../platform/services';

export function startPushRelay(services: Services): () => Promise<void> {
  return async () => {};
}
