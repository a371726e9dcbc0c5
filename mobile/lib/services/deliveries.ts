import type { Report } from '@companion/core/api/reports';
import type { Enrollment } from '@companion/core/api/training';
import type { OutboxItem, OutboxKind } from '@/lib/stores/outbox';
import { noteChange } from './content/copies';
import { noteProgress } from './content/courses';
import { noteRefusedAnswers, SURVEYS } from './content/surveys';
import { storeOwnReport } from './reports/ownReports';

/** What each kind of write leaves in the query cache, just before it leaves the outbox. */
export const ON_DELIVERY: Record<OutboxKind, (item: OutboxItem, reply: unknown) => void> = {
  report: (_, reply) => storeOwnReport(reply as Report),
  survey: ({ id }) => noteChange(SURVEYS, { id, answered: true }),
  lesson: (_, reply) => noteProgress(reply as Enrollment),
};

/** What the code of a refusal leaves there. */
export const ON_REFUSAL: Partial<Record<OutboxKind, (item: OutboxItem, code: string) => void>> = {
  survey: ({ id }, code) => noteRefusedAnswers(id, code),
};
