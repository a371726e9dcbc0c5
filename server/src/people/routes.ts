import type { Api } from '../platform/api';
import type { Services } from '../platform/services';

export function peopleRoutes(_api: Api, _services: Services): void {}
