import { health } from '@companion/core/api/account';
import type { Api } from './api';
import { createReadinessCheck } from './readiness';
import type { Services } from './services';

export function healthRoutes(api: Api, services: Services, demo: boolean): void {
  const route = (summary: string) => ({
    config: { access: 'public' } as const,
    schema: { tags: ['Health'], summary, response: { 200: health } },
  });
  const healthy = { status: 'ok', demo } as const;
  const checkReadiness = createReadinessCheck(services);

  api.get('/health', route('Answers once the server is up; does no work'), async () => healthy);

  api.get(
    '/health/ready',
    route('Answers 200 only while the database takes writes, and its clock agrees with ours'),
    async () => {
      await checkReadiness();
      return healthy;
    },
  );
}
