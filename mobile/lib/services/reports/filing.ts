import type { Report } from '@companion/core/api/reports';
import { deleteDraft, REPORTS_PATH, saveDraft, transitionPath } from '@/lib/api/reports';
import { noteFailure } from '@/lib/device/failures';
import { addToOutbox, takeFromOutbox } from '@/lib/services/outbox';
import { offerNotifications } from '@/lib/services/push/registration';
import type { OutboxItem } from '@/lib/stores/outbox';
import type { ReportContent, ReportEntry, ReportRequest } from './entries';
import { forgetOwnReport, REPORTS_KEY, storeOwnReport } from './ownReports';
import { typingStore, type TypingStore } from './typing';

export interface Filing {
  id: string;
  content: ReportContent;
  /** The draft, returned report or refused one that the form was opened with. */
  continued: ReportEntry | undefined;
  /** See `Typing`. */
  replaces?: string;
}

function requestFor({ id, content, continued }: Filing): { path: string; body: ReportRequest } {
  const { type, payload } = content;
  const report = continued?.report;
  return report?.status === 'returned'
    ? { path: transitionPath(id), body: { to: 'submitted', version: report.version, payload } }
    : { path: REPORTS_PATH, body: { id, type, payload, submit: true } };
}

/** The text is safe elsewhere by now, whatever becomes of this. */
async function tidyUp(typing: TypingStore, superseded: (string | undefined)[]): Promise<void> {
  await Promise.all([typing.clear(), ...superseded.map((id) => id && takeFromOutbox(id))]).catch(
    noteFailure,
  );
}

/** Resolves once the report is safe in the outbox. False if one is there already. */
export async function submitReport(filing: Filing): Promise<boolean> {
  const { id, content, continued, replaces } = filing;
  const typing = typingStore(content.type);
  const write = { id, shown: content, refreshes: REPORTS_KEY, ...requestFor(filing) };
  if (!(await addToOutbox({ kind: 'report', ...write }))) return false;
  await tidyUp(typing, [replaces, continued?.id === id ? undefined : continued?.outgoing?.id]);
  offerNotifications().catch(noteFailure);
  return true;
}

/**
 * Needs a network. Without one, the typing stays on the phone as before. With a `version`, the
 * server refuses if the draft has changed since.
 */
export async function keepDraft(
  { id, content, continued, replaces }: Filing,
  version?: number,
): Promise<void> {
  const typing = typingStore(content.type);
  storeOwnReport(await saveDraft({ id, type: content.type, payload: content.payload, version }));
  await tidyUp(typing, [replaces, continued?.outgoing?.id]);
}

export async function discardDraft({ id, type }: Report): Promise<void> {
  const typing = typingStore(type);
  const typedFor = (await typing.read())?.reportId;
  await deleteDraft(id);
  forgetOwnReport(id);
  if (typedFor === id) await tidyUp(typing, []);
}

/**
 * Cancels a pending report and puts its text back in the form. It keeps its id, so that filing it
 * again cannot double one that did arrive.
 */
export async function takeBack({
  id,
  content,
  report,
}: ReportEntry): Promise<OutboxItem | undefined> {
  const typing = typingStore(content.type);
  await typing.write({ reportId: id, values: content.payload, draftVersion: report?.version });
  const cancelled = await takeFromOutbox(id);
  if (!cancelled) await typing.clear();
  return cancelled;
}
