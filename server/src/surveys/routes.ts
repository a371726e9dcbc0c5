/* eslint-disable @typescript-eslint/no-unused-vars */
import type { Api } from '../platform/api';
import type { Services } from '../platform/services';

export function surveysRoutes(api: Api, services: Services): void {}
