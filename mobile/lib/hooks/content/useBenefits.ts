import type { Offer, OfferUse } from '@companion/core/api/benefits';
import type { OfferCategory } from '@companion/core/benefits/offers';
import { kyivDate } from '@companion/core/time/kyiv';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { PageQuery } from '@/components/ui/QueryStates';
import { claimOffer, fetchOffer, fetchOffers } from '@/lib/api/benefits';
import { errorStatus } from '@/lib/api/errors';
import { now } from '@/lib/services/clock';
import { queryClient } from '@/lib/services/queryClient';
import { vault } from '@/lib/services/vault';
import { listedItem, useContent, useContentList, type ContentList } from './contentQuery';

const offerKeys = {
  lists: ['offers', 'list'],
  list: (category?: OfferCategory) => ['offers', 'list', { category }],
  one: (id: string) => ['offers', 'one', id],
  saved: ['offers', 'saved'],
};

// Offers with a personal code have a vault entry of their own: the query cache drops old things.
const SAVED_OFFERS = 'offerCodes';

/** A cached offer can outlive its last day. */
export const isRunning = (offer: Offer): boolean => offer.validUntil >= kyivDate(now());

async function keepOffer(id: string, offer: Offer | null): Promise<void> {
  const saved = await vault.update<Offer[]>(SAVED_OFFERS, (offers) => [
    ...(offer ? [offer] : []),
    ...(offers ?? []).filter((other) => other.id !== id && isRunning(other)),
  ]);
  queryClient.setQueryData(offerKeys.saved, saved);
}

/** The server's answer counts even when storage is too full to keep it. */
const tryToKeep = (id: string, offer: Offer | null) => Promise.allSettled([keepOffer(id, offer)]);

async function fetchAndKeep(id: string): Promise<Offer> {
  try {
    const offer = await fetchOffer(id);
    if (offer.code) await tryToKeep(id, offer);
    return offer;
  } catch (error) {
    if (errorStatus(error) === 404) await tryToKeep(id, null);
    throw error;
  }
}

export function useOffers(category?: OfferCategory): ContentList<Offer> {
  return useContentList(offerKeys.list(category), (cursor) => fetchOffers({ category, cursor }));
}

/** The offers whose codes this phone can show with no network. */
export function useSavedOffers(): UseQueryResult<Offer[]> {
  return useQuery({
    queryKey: offerKeys.saved,
    queryFn: async () => (await vault.read<Offer[]>(SAVED_OFFERS)) ?? [],
  });
}

export function useOffer(id: string): PageQuery<Offer> {
  const saved = useSavedOffers().data?.find((offer) => offer.id === id);
  const query = useContent(
    offerKeys.one(id),
    () => fetchAndKeep(id),
    saved ?? listedItem<Offer>(offerKeys.lists, id),
  );
  // The cache is stored lazily, so its copy may be from before the code was given.
  const { data } = query;
  return data && saved && !data.code ? { ...query, data: { ...data, code: saved.code } } : query;
}

/** Needs a network. */
export function useClaimOffer(): UseMutationResult<OfferUse, Error, Offer> {
  return useMutation({
    mutationFn: (offer) => claimOffer(offer.id),
    async onSuccess({ code }, offer) {
      queryClient.setQueryData(offerKeys.one(offer.id), { ...offer, code });
      if (code) await tryToKeep(offer.id, { ...offer, code });
    },
    onSettled: () => void queryClient.invalidateQueries({ queryKey: offerKeys.lists }),
  });
}
