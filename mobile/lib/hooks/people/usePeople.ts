import type { Page } from '@companion/core/api/common';
import type {
  ChangeReply,
  PeopleQuery,
  Person,
  PersonItem,
  Proposal,
  UploadedPhoto,
} from '@companion/core/api/people';
import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { errorStatus } from '@/lib/api/errors';
import {
  confirmProposal,
  declineProposal,
  fetchPeople,
  fetchPerson,
  fetchProposals,
  sendChange,
  uploadPhoto,
} from '@/lib/api/people';
import { pickImage } from '@/lib/device/images/pickImage';
import type { ReasonedChange } from '@/lib/schemas/personForms';
import { queryClient } from '@/lib/services/queryClient';
import { cursorPaging } from '@/lib/utils/paging';

const peopleKeys = {
  all: ['people'],
  list: (query: PeopleQuery) => ['people', 'list', query],
  person: (id: string) => ['people', 'person', id],
  proposals: ['people', 'proposals'],
};

/** None of this is stored, and it leaves memory with its screen. */
const UNKEPT = { gcTime: 0 };

type PagedQuery<Item> = UseInfiniteQueryResult<InfiniteData<Page<Item>>>;

export function usePeople(query: PeopleQuery): PagedQuery<PersonItem> {
  return useInfiniteQuery({
    queryKey: peopleKeys.list(query),
    queryFn: ({ pageParam, signal }) => fetchPeople({ ...query, cursor: pageParam }, signal),
    ...cursorPaging,
    ...UNKEPT,
  });
}

export function useProposals(): PagedQuery<Proposal> {
  return useInfiniteQuery({
    queryKey: peopleKeys.proposals,
    queryFn: ({ pageParam }) => fetchProposals(pageParam),
    refetchOnMount: 'always',
    ...cursorPaging,
    ...UNKEPT,
  });
}

export function usePerson(id: string): UseQueryResult<Person> {
  return useQuery({ queryKey: peopleKeys.person(id), queryFn: () => fetchPerson(id), ...UNKEPT });
}

/** A write that is never queued: the officer must know at once whether it holds. */
function usePeopleWrite<Input>(
  mutationFn: (input: Input) => Promise<ChangeReply>,
): UseMutationResult<ChangeReply, Error, Input> {
  return useMutation({
    mutationFn,
    onSettled(reply, error) {
      if (reply || errorStatus(error) === 409) {
        void queryClient.invalidateQueries({ queryKey: peopleKeys.all });
      }
    },
    ...UNKEPT,
  });
}

/** The same change is sent again under the same id, so a lost reply makes no second one. */
export function useChange(personId: string): UseMutationResult<ChangeReply, Error, ReasonedChange> {
  const [ids] = useState(() => new Map<string, string>());
  return usePeopleWrite((request) => {
    const change = JSON.stringify(request.change);
    const id = ids.get(change) ?? randomUUID();
    ids.set(change, id);
    return sendChange(personId, { ...request, id });
  });
}

export function useConfirmation(id: string): UseMutationResult<ChangeReply, Error, void> {
  return usePeopleWrite(() => confirmProposal(id));
}

export function useDecline(id: string): UseMutationResult<ChangeReply, Error, string> {
  return usePeopleWrite((reason) => declineProposal(id, reason));
}

/** Gives null when the picker is closed without a choice. */
export function usePhotoUpload(
  personId: string,
): UseMutationResult<UploadedPhoto | null, Error, void> {
  return useMutation({
    async mutationFn() {
      const image = await pickImage();
      return image && uploadPhoto(personId, image);
    },
    ...UNKEPT,
  });
}
