import type { Report } from '@companion/core/api/reports';
import type { OutboxItem, OutboxKind } from '@/lib/stores/outbox';
import { storeOwnReport } from './reports/ownReports';
import { markAnswered } from './surveyCache';

/** What each kind of write leaves in the query cache, just before it leaves the outbox. */
export const ON_DELIVERY: Record<OutboxKind, (item: OutboxItem, reply: unknown) => void> = {
  report: (_, reply) => storeOwnReport(reply as Report),
  survey: ({ id }) => markAnswered(id),
};
