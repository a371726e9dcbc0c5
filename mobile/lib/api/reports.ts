import type { Page } from '@companion/core/api/common';
import type {
  NewReport,
  OrderRequest,
  QueueCounts,
  QueueFilter,
  QueueItem,
  QueueSearch,
  Report,
  ReportsQuery,
  ReviewerAvailability,
  TransitionRequest,
  Unit,
} from '@companion/core/api/reports';
import type { ContractTerm } from '@companion/core/reports/terms';
import { api } from './client';

/** A large unit's export is megabytes, and an office's line may be slow. */
const EXPORT_TIMEOUT_MS = 300_000;

export const REPORTS_PATH = '/reports';
export const transitionPath = (id: string): string => `/reports/${id}/transition`;

async function fetchEveryPage<Item>(path: string): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const { data } = await api.get<Page<Item>>(path, { params: { cursor } });
    items.push(...data.items);
    cursor = data.nextCursor ?? undefined;
  } while (cursor);
  return items;
}

export const fetchOwnReports = (): Promise<Report[]> => fetchEveryPage(REPORTS_PATH);

export const fetchTerms = (): Promise<ContractTerm[]> => fetchEveryPage('/contract-terms');

export const fetchTransferUnits = (): Promise<Unit[]> => fetchEveryPage('/units');

export async function fetchReviewerAvailability(): Promise<ReviewerAvailability> {
  return (await api.get<ReviewerAvailability>('/reports/reviewers')).data;
}

export async function fetchReport(id: string): Promise<Report> {
  return (await api.get<Report>(`/reports/${encodeURIComponent(id)}`)).data;
}

export async function fetchReportPdf(id: string): Promise<ArrayBuffer> {
  return (await api.get<ArrayBuffer>(`/reports/${id}/pdf`, { responseType: 'arraybuffer' })).data;
}

export async function saveDraft(draft: Omit<NewReport, 'submit'>): Promise<Report> {
  return (await api.post<Report>(REPORTS_PATH, { ...draft, submit: false })).data;
}

export async function deleteDraft(id: string): Promise<void> {
  await api.delete(`/reports/${id}`);
}

export async function moveReport(id: string, request: TransitionRequest): Promise<Report> {
  return (await api.post<Report>(transitionPath(id), request)).data;
}

export async function recordOrder(id: string, request: OrderRequest): Promise<Report> {
  return (await api.post<Report>(`/reports/${id}/order`, request)).data;
}

export async function fetchQueuePage(
  query: Omit<ReportsQuery, 'scope'>,
  signal: AbortSignal,
): Promise<Page<QueueItem>> {
  const params = { ...query, scope: 'unit' };
  return (await api.get<Page<QueueItem>>(REPORTS_PATH, { params, signal })).data;
}

export async function fetchQueueCounts(params: QueueSearch): Promise<QueueCounts> {
  return (await api.get<QueueCounts>('/reports/counts', { params })).data;
}

export async function fetchQueueCsv(params: QueueFilter): Promise<ArrayBuffer> {
  const options = { params, responseType: 'arraybuffer', timeout: EXPORT_TIMEOUT_MS } as const;
  return (await api.get<ArrayBuffer>('/reports/export', options)).data;
}
