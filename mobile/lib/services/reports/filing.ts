import type { Report } from '@companion/core/api/reports';
import { deleteDraft, REPORTS_PATH, saveDraft, transitionPath } from '@/lib/api/reports';
import { cancelQueued, enqueue } from '@/lib/services/outbox';
import { offerNotifications } from '@/lib/services/push/registration';
import type { OutboxItem } from '@/lib/stores/outbox';
import type { ReportContent, ReportEntry, ReportRequest } from './entries';
import { forgetOwnReport, REPORTS_KEY, storeOwnReport } from './ownReports';
import { typingStore } from './typing';

export interface Filing {
  id: string;
  content: ReportContent;
  /** The draft, returned report or refused one that the form was opened with. */
  continued: ReportEntry | undefined;
}

function requestFor({ id, content, continued }: Filing): { path: string; body: ReportRequest } {
  const { type, payload } = content;
  const report = continued?.report;
  return report?.status === 'returned'
    ? { path: transitionPath(id), body: { to: 'submitted', version: report.version, payload } }
    : { path: REPORTS_PATH, body: { id, type, payload, submit: true } };
}

/** Resolves once the report is safe in the offline queue. False if one is there already. */
export async function submitReport(filing: Filing): Promise<boolean> {
  const { id, content, continued } = filing;
  const typing = typingStore(content.type);
  const write = { id, shown: content, refreshes: REPORTS_KEY, ...requestFor(filing) };
  if (!(await enqueue({ kind: 'report', ...write }))) return false;
  // The report is filed, whatever becomes of the tidying up.
  await Promise.allSettled([
    typing.clear(),
    continued?.queued && continued.id !== id && cancelQueued(continued.id),
  ]);
  void Promise.allSettled([offerNotifications()]);
  return true;
}

/**
 * Needs a network. Without one, the typing stays on the phone as before. With a `version`, the
 * server refuses if the draft has changed since.
 */
export async function keepDraft(
  { id, content, continued }: Filing,
  version?: number,
): Promise<void> {
  const typing = typingStore(content.type);
  storeOwnReport(await saveDraft({ id, type: content.type, payload: content.payload, version }));
  await Promise.allSettled([typing.clear(), continued?.queued && cancelQueued(continued.id)]);
}

export async function discardDraft({ id, type }: Report): Promise<void> {
  const typing = typingStore(type);
  await deleteDraft(id);
  forgetOwnReport(id);
  await Promise.allSettled([typing.clear()]);
}

/**
 * Cancels a pending report and puts its text back in the form. It keeps its id, so that filing it
 * again cannot double one that did arrive.
 */
export async function takeBack({ id, content }: ReportEntry): Promise<OutboxItem | undefined> {
  const typing = typingStore(content.type);
  await typing.write({ reportId: id, values: content.payload });
  const cancelled = await cancelQueued(id);
  if (!cancelled) await typing.clear();
  return cancelled;
}
