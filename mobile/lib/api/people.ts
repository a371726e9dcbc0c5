import type { Page } from '@companion/core/api/common';
import type {
  ChangeReply,
  ChangeRequest,
  PeopleQuery,
  Person,
  PersonItem,
  Proposal,
  UploadedPhoto,
} from '@companion/core/api/people';
import type { PickedImage } from '@/lib/device/images/types';
import { api } from './client';

const UPLOAD_TIMEOUT_MS = 120_000;

const personPath = (id: string): string => `/people/${encodeURIComponent(id)}`;

export async function fetchPeople(
  params: PeopleQuery,
  signal: AbortSignal,
): Promise<Page<PersonItem>> {
  return (await api.get<Page<PersonItem>>('/people', { params, signal })).data;
}

export async function fetchPerson(id: string): Promise<Person> {
  return (await api.get<Person>(personPath(id))).data;
}

export async function fetchProposals(cursor?: string): Promise<Page<Proposal>> {
  return (await api.get<Page<Proposal>>('/people/changes', { params: { cursor } })).data;
}

export async function sendChange(personId: string, request: ChangeRequest): Promise<ChangeReply> {
  return (await api.post<ChangeReply>(`${personPath(personId)}/changes`, request)).data;
}

export async function confirmProposal(id: string): Promise<ChangeReply> {
  return (await api.post<ChangeReply>(`/people/changes/${id}/confirm`, {})).data;
}

export async function declineProposal(id: string, reason: string): Promise<ChangeReply> {
  return (await api.post<ChangeReply>(`/people/changes/${id}/decline`, { reason })).data;
}

export async function uploadPhoto(personId: string, image: PickedImage): Promise<UploadedPhoto> {
  const options = { headers: { 'Content-Type': image.contentType }, timeout: UPLOAD_TIMEOUT_MS };
  const path = `${personPath(personId)}/photos`;
  return (await api.post<UploadedPhoto>(path, image.bytes, options)).data;
}
