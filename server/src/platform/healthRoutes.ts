import { health } from '@companion/core/api/account';
import { sql } from 'drizzle-orm';
import type { Api } from './api';
import { ApiError } from './errors';
import type { Services } from './services';

export function healthRoutes(api: Api, { db }: Services, demo: boolean): void {
  const route = (summary: string) => ({
    config: { access: 'public' } as const,
    schema: { tags: ['Health'], summary, response: { 200: health } },
  });
  const healthy = { status: 'ok', demo } as const;

  api.get('/health', route('Answers once the server is up; does no work'), async () => healthy);

  api.get('/health/ready', route('Answers 200 only while the database does'), async () => {
    await db.execute(sql`select 1`).catch(() => {
      throw new ApiError(503, 'databaseUnavailable', {
        uk: 'База даних недоступна',
        en: 'The database is unavailable',
      });
    });
    return healthy;
  });
}
