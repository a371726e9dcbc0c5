import type { Tokens } from '../auth/tokens';
import type { Api } from '../platform/api';
import type { Services } from '../platform/services';

export function syncRoutes(_api: Api, _services: Services, _tokens: Tokens): void {}
