import { pageOf } from '@companion/core/api/common';
import { hitStat, statisticsQuery } from '@companion/core/api/statistics';
import { kyivDate } from '@companion/core/time/kyiv';
import { editorRoutes } from '../editing/editorRoutes';
import type { Api } from '../platform/api';
import type { Services } from '../platform/services';
import { editableStatistics } from './editing';
import { listFigures } from './figures';

export function statisticsRoutes(api: Api, services: Services): void {
  api.get(
    '/statistics',
    {
      config: { access: 'member' },
      schema: {
        summary: 'Daily counts between two dates, both included; by default the latest 30 days',
        tags: ['Statistics'],
        querystring: statisticsQuery,
        response: { 200: pageOf(hitStat) },
      },
    },
    ({ query }) => listFigures(services.db, query, kyivDate(services.clock.now())),
  );

  editorRoutes(api, services, editableStatistics);
}
