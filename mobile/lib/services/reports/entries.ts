import type { NewReport, Report, TransitionRequest } from '@companion/core/api/reports';
import { may } from '@companion/core/reports/actions';
import type { ReportPayload } from '@companion/core/reports/payloads';
import {
  isOpen,
  isWaiting,
  REPORT_TYPES,
  type ReportStatus,
  type ReportType,
} from '@companion/core/reports/transitions';
import type { OutboxItem } from '@/lib/stores/outbox';
import type { Typing } from '@/lib/stores/reportTyping';

/** What a report says. A `Report` is one, and so is a revision with its type. */
export type ReportContent = Pick<Report, 'type' | 'payload' | 'contract' | 'requestedUnit'>;

export type ReportRequest = NewReport | TransitionRequest;
export type OutgoingReport = OutboxItem<ReportRequest, ReportContent>;

/** A status on the server, or where the report is on its way there. A `kept` one is only typed. */
export type Stage = ReportStatus | 'kept' | 'pending' | 'notSent';

/** One report as the member sees it: on the server, in the outbox, in a form, or in several. */
export interface ReportEntry {
  id: string;
  stage: Stage;
  content: ReportContent;
  changedAt?: string;
  report?: Report;
  outgoing?: OutgoingReport;
  /** Its form holds text that is not saved anywhere else. */
  typed?: boolean;
}

/** What needs the member comes first, and what is over comes last. */
const STAGE_ORDER: readonly Stage[] = [
  'notSent',
  'returned',
  'pending',
  'kept',
  'draft',
  'inReview',
  'submitted',
  'approved',
  'rejected',
  'withdrawn',
];

export function isEditable({ stage, report }: ReportEntry): boolean {
  if (stage === 'kept' || stage === 'notSent') return true;
  return stage !== 'pending' && report !== undefined && may('author', 'edit', report);
}

const holdsText = (typing: Typing | null | undefined): typing is Typing =>
  Object.values(typing?.values ?? {}).some(Boolean);

/** Grouped by stage, and newest first within each. */
export function entriesOf(
  reports: Report[],
  outbox: OutgoingReport[],
  forms: Partial<Record<ReportType, Typing | null>> = {},
): ReportEntry[] {
  const entries = new Map<string, ReportEntry>();
  for (const report of reports) {
    const { id, status: stage, updatedAt: changedAt } = report;
    entries.set(id, { id, stage, content: report, changedAt, report });
  }
  for (const outgoing of outbox) {
    const { id, shown: content, queuedAt: changedAt, refusal } = outgoing;
    const report = entries.get(id)?.report;
    // The server shows it as submitted, so it has arrived and only the reply was lost.
    const arrived = !refusal && report !== undefined && !may('author', 'edit', report);
    if (!content || arrived) continue;
    const stage = refusal ? 'notSent' : 'pending';
    entries.set(id, { id, stage, content, changedAt, report, outgoing });
  }
  for (const type of REPORT_TYPES) {
    const typing = forms[type];
    const entry = holdsText(typing) && withTyping(entries.get(typing.reportId), type, typing);
    if (entry) entries.set(entry.id, entry);
  }
  return [...entries.values()].sort(
    (a, b) =>
      STAGE_ORDER.indexOf(a.stage) - STAGE_ORDER.indexOf(b.stage) ||
      (b.changedAt ?? '').localeCompare(a.changedAt ?? ''),
  );
}

function withTyping(
  typedFor: ReportEntry | undefined,
  type: ReportType,
  { values: payload }: Typing,
): ReportEntry | undefined {
  const content = { type, payload, contract: null, requestedUnit: null };
  if (!isCurrent(typedFor)) return undefined;
  if (!typedFor || !isEditable(typedFor))
    return { id: `kept-${type}`, stage: 'kept', content, typed: true };
  return { ...typedFor, ...(typedFor.stage === 'draft' && { content }), typed: true };
}

/**
 * Typing that outlived its report's submission is no longer the member's latest word. Unless they
 * withdrew it: a report can arrive although its sending was cancelled for an edit.
 */
function isCurrent(typedFor: ReportEntry | undefined): boolean {
  return !typedFor || isEditable(typedFor) || typedFor.stage === 'withdrawn';
}

/** The report that a new one of this type has to continue, or else wait for. */
export function openEntryOf(
  entries: ReportEntry[],
  type: ReportType,
  editedId?: string,
): { entry: ReportEntry; blocks: boolean } | undefined {
  const ofType = entries.filter(({ content }) => content.type === type);
  const refused = ofType.filter(({ stage }) => stage === 'notSent');
  const entry =
    ofType.find(({ stage }) => stage === 'pending') ??
    ofType.find(({ report }) => report && isOpen(report.status)) ??
    refused.find(({ id }) => id === editedId) ??
    refused[0];
  if (!entry) return undefined;
  const withReviewer = entry.report !== undefined && isWaiting(entry.report.status);
  return { entry, blocks: entry.stage === 'pending' || withReviewer };
}

interface Opening {
  entries: ReportEntry[];
  /** See `openEntryOf`. */
  continued: ReportEntry | undefined;
  /** The report on whose screen the member tapped "Edit". */
  editedId?: string;
  typing: Typing | null;
  freshId: string;
}

/** Consent is given to one submission, so a second one asks for it again. */
function valuesOf({ stage, content: { payload } }: ReportEntry): ReportPayload {
  return stage === 'draft' || !payload.consent ? payload : { ...payload, consent: false };
}

/** What a form opens with, and the id that it files under. */
export function formStart({ entries, continued, editedId, typing, freshId }: Opening): Typing {
  const typedFor = entries.find(({ id }) => id === typing?.reportId);
  const current = typing && isCurrent(typedFor) ? typing : null;
  if (!continued) {
    return current && !typedFor ? current : { reportId: freshId, values: current?.values ?? {} };
  }

  const { report } = continued;
  const reportId = report && !isOpen(report.status) ? freshId : continued.id;
  const edited = entries.find(({ id }) => id === editedId);
  // A refused report takes over the open one that stood in its way, with its own text.
  if (edited?.stage === 'notSent' && edited !== continued && current?.replaces !== edited.id) {
    const values = current && typedFor === edited ? current.values : valuesOf(edited);
    return { reportId, values, replaces: edited.id };
  }
  const wantsKeptText = edited
    ? edited.stage === 'kept' || edited.stage === 'notSent'
    : continued.stage !== 'returned';
  if (current && typedFor === continued) return { ...current, reportId };
  // Its version, if it has one, is another report's.
  if (holdsText(current) && wantsKeptText) return { ...current, reportId, draftVersion: undefined };
  return { reportId, values: valuesOf(continued), draftVersion: report?.version };
}

/** A phone keeps one unsaved text of each type. This is the one that such a form would erase. */
export function displacedBy(
  start: Typing,
  type: ReportType,
  { entries, typing }: Pick<Opening, 'entries' | 'typing'>,
): ReportEntry | undefined {
  if (start.values === typing?.values) return undefined;
  return entries.find(({ typed, content }) => typed && content.type === type);
}

/** Whether the server holds words that a form's text did not begin from, and would replace. */
export function replacesUnseen({ draftVersion }: Typing, report: Report): boolean {
  return may('author', 'edit', report) && report.version !== draftVersion;
}
