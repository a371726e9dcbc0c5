import type { OfferInput, OfferRow } from '@companion/core/api/benefits';
import type { Page } from '@companion/core/api/common';
import type { EditorResource, EntryCount } from '@companion/core/api/editing';
import type { PostInput, PostRow } from '@companion/core/api/feed';
import type { HitStat, HitStatRow } from '@companion/core/api/statistics';
import type { SurveyInput, SurveyRow } from '@companion/core/api/surveys';
import type { CourseInput, CourseRow } from '@companion/core/api/training';
import type { PickedImage } from '@/lib/device/images/types';
import { api } from './client';

const FILE_TIMEOUT_MS = 120_000;

interface Shapes {
  posts: { row: PostRow; entry: PostInput };
  courses: { row: CourseRow; entry: CourseInput };
  surveys: { row: SurveyRow; entry: SurveyInput };
  offers: { row: OfferRow; entry: OfferInput };
  statistics: { row: HitStatRow; entry: HitStat };
}

/** A line of a resource's list. */
export type Row<Name extends EditorResource> = Shapes[Name]['row'];
/** All that an editor enters for one item. */
export type Entry<Name extends EditorResource> = Shapes[Name]['entry'];

export interface Versioned<Name extends EditorResource> {
  entry: Entry<Name>;
  version: string;
}

export async function fetchRows<Name extends EditorResource>(
  name: Name,
  cursor?: string,
): Promise<Page<Row<Name>>> {
  return (await api.get<Page<Row<Name>>>(`/editor/${name}`, { params: { cursor } })).data;
}

const entryPath = (name: EditorResource, id: string): string =>
  `/editor/${name}/${encodeURIComponent(id)}`;

export async function fetchEntry<Name extends EditorResource>(
  name: Name,
  id: string,
): Promise<Versioned<Name>> {
  const { data, headers } = await api.get<Entry<Name>>(entryPath(name, id));
  return { entry: data, version: headers.etag };
}

export async function fetchEntryCount(name: 'surveys' | 'offers', id: string): Promise<number> {
  return (await api.get<EntryCount>(`${entryPath(name, id)}/count`)).data.count;
}

export async function fetchCodesFile(offerId: string): Promise<ArrayBuffer> {
  const settings = { responseType: 'arraybuffer', timeout: FILE_TIMEOUT_MS } as const;
  return (await api.get(`${entryPath('offers', offerId)}/codes`, settings)).data;
}

/** The phone picks the id, so that saving again after a lost reply makes no second entry. */
export async function createEntry<Name extends EditorResource>(
  name: Name,
  id: string,
  entry: Entry<Name>,
): Promise<void> {
  await api.post(`/editor/${name}`, { ...entry, id });
}

/** Refused with `staleVersion` unless the entry is still at that version. */
export async function replaceEntry<Name extends EditorResource>(
  name: Name,
  id: string,
  { entry, version }: Versioned<Name>,
): Promise<void> {
  await api.put(entryPath(name, id), entry, { headers: { 'If-Match': version } });
}

export async function deleteEntry(name: EditorResource, id: string): Promise<void> {
  await api.delete(entryPath(name, id));
}

/** Gives the path at which the server now serves the image. */
export async function uploadImage({ bytes, contentType }: PickedImage): Promise<string> {
  const reply = await api.post<{ url: string }>('/media', bytes, {
    headers: { 'Content-Type': contentType },
    timeout: FILE_TIMEOUT_MS,
  });
  return reply.data.url;
}
