import type { NewReport, Report, TransitionRequest } from '@companion/core/api/reports';
import type { ReportPayload } from '@companion/core/reports/payloads';
import { isOpen, type ReportStatus, type ReportType } from '@companion/core/reports/transitions';
import type { OutboxItem } from '@/lib/stores/outbox';

/** What a report says. A `Report` is one, and so is a revision with its type. */
export type ReportContent = Pick<Report, 'type' | 'payload' | 'contract' | 'requestedUnit'>;

export type ReportRequest = NewReport | TransitionRequest;
export type QueuedReport = OutboxItem<ReportRequest, ReportContent>;

/** A status on the server, or where the report is on its way there. */
export type Standing = ReportStatus | 'pending' | 'notSent';

/** One report as the member sees it: on the server, in the offline queue, or both. */
export interface ReportEntry {
  id: string;
  standing: Standing;
  content: ReportContent;
  changedAt: string;
  report: Report | undefined;
  queued: QueuedReport | undefined;
}

/** What is in a form that has not been saved or submitted. */
export interface Typing {
  reportId: string;
  values: ReportPayload;
}

/** What needs the member comes first, and what is over comes last. */
const STANDING_ORDER: readonly Standing[] = [
  'notSent',
  'returned',
  'pending',
  'draft',
  'inReview',
  'submitted',
  'approved',
  'rejected',
  'withdrawn',
];

export const isEditable = (standing: Standing): boolean =>
  standing === 'draft' || standing === 'returned' || standing === 'notSent';

/** Grouped by standing, and newest first within each. */
export function entriesOf(reports: Report[], queue: QueuedReport[]): ReportEntry[] {
  const entries = new Map<string, ReportEntry>();
  for (const report of reports) {
    const { id, status: standing, updatedAt: changedAt } = report;
    entries.set(id, { id, standing, content: report, changedAt, report, queued: undefined });
  }
  for (const queued of queue) {
    const { id, shown: content, queuedAt: changedAt, refusal } = queued;
    const report = entries.get(id)?.report;
    // The server shows it as submitted, so it has arrived and only the reply was lost.
    const arrived = !refusal && report !== undefined && !isEditable(report.status);
    if (!content || arrived) continue;
    const standing = refusal ? 'notSent' : 'pending';
    entries.set(id, { id, standing, content, changedAt, report, queued });
  }
  return [...entries.values()].sort(
    (a, b) =>
      STANDING_ORDER.indexOf(a.standing) - STANDING_ORDER.indexOf(b.standing) ||
      b.changedAt.localeCompare(a.changedAt),
  );
}

/** The report that a new one of this type has to continue, or else wait for. */
export function openEntryOf(
  entries: ReportEntry[],
  type: ReportType,
): { entry: ReportEntry; blocks: boolean } | undefined {
  const ofType = entries.filter(({ content }) => content.type === type);
  const entry =
    ofType.find(({ standing }) => standing === 'pending') ??
    ofType.find(({ report }) => report && isOpen(report.status)) ??
    ofType.find(({ standing }) => standing === 'notSent');
  if (!entry) return undefined;
  const status = entry.report?.status;
  const withReviewer = status !== undefined && isOpen(status) && !isEditable(status);
  return { entry, blocks: entry.standing === 'pending' || withReviewer };
}

/** What a form opens with, and the id that it files under. */
export function formStart(
  entries: ReportEntry[],
  continued: ReportEntry | undefined,
  typing: Typing | null,
  freshId: string,
): Typing {
  const typedFor = entries.find(({ id }) => id === typing?.reportId);
  // Typing that outlived its report's submission is no longer the member's latest word.
  const current = typing && (!typedFor || typedFor === continued) ? typing : null;
  // Unless they withdrew it: a report can arrive although its sending was cancelled for an edit.
  const afterWithdrawal = typing && typedFor?.standing === 'withdrawn' ? typing.values : {};
  if (!continued) return current ?? { reportId: freshId, values: afterWithdrawal };

  const closed = continued.report !== undefined && !isOpen(continued.report.status);
  const reportId = closed ? freshId : continued.id;
  const { payload } = continued.content;
  if (current && (typedFor || continued.standing !== 'returned')) {
    return { reportId, values: current.values };
  }
  // Consent is given to one submission, so a second one asks for it again.
  const consent = continued.standing === 'draft' && payload.consent === true;
  return { reportId, values: 'consent' in payload ? { ...payload, consent } : payload };
}
