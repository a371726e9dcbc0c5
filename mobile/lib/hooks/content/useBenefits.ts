import type { Offer, OfferUse } from '@companion/core/api/benefits';
import type { OfferCategory } from '@companion/core/benefits/offers';
import { useMutation, useQuery, type UseMutationResult } from '@tanstack/react-query';
import { claimOffer, fetchOffer, fetchOffers } from '@/lib/api/benefits';
import { errorStatus } from '@/lib/api/errors';
import type { PageQuery } from '@/lib/hooks/pageQuery';
import { codedOffersQuery, dropCode, takeCodes, type OfferTerms } from '@/lib/services/offerCodes';
import { listedItem, queryClient } from '@/lib/services/queryClient';
import { useContent, useContentList, type ContentList } from './contentQuery';

const offerKeys = {
  lists: ['offers', 'list'],
  list: (category?: OfferCategory) => ['offers', 'list', { category }],
  one: (id: string) => ['offers', 'one', id],
  codesCheck: ['offers', 'codesCheck'],
};

async function fetchTerms(id: string): Promise<OfferTerms> {
  try {
    const offer = await fetchOffer(id);
    const [terms] = await takeCodes([offer]);
    if (offer.codeMode === 'link') await dropCode(id);
    return terms!;
  } catch (error) {
    if (errorStatus(error) === 404) await dropCode(id);
    throw error;
  }
}

export function useOffers(category?: OfferCategory): ContentList<OfferTerms> {
  return useContentList(offerKeys.list(category), async (cursor) => {
    const page = await fetchOffers({ category, cursor });
    return { ...page, items: await takeCodes(page.items) };
  });
}

/** The offer with the member's personal code, if they have one. */
export function useCodedOffer(id: string): Offer | undefined {
  return useQuery(codedOffersQuery).data?.find((offer) => offer.id === id);
}

/** The offers with a code, at once. While they are shown, the server is asked which are withdrawn. */
export function useMyCodes(shown: boolean): PageQuery<Offer[]> {
  const { dataUpdatedAt, error, refetch } = useQuery({
    queryKey: offerKeys.codesCheck,
    enabled: shown,
    queryFn: async () =>
      Promise.all(
        (await queryClient.ensureQueryData(codedOffersQuery)).map(({ id }) =>
          fetchTerms(id).catch((failure: unknown) => {
            if (errorStatus(failure) !== 404) throw failure;
          }),
        ),
      ),
  });
  return { data: useQuery(codedOffersQuery).data, dataUpdatedAt, error, refetch };
}

export function useOffer(id: string): PageQuery<OfferTerms> {
  const standIn = useCodedOffer(id) ?? listedItem<OfferTerms>(offerKeys.lists, id);
  return useContent(offerKeys.one(id), () => fetchTerms(id), standIn);
}

/** Needs a network. */
export function useClaimOffer(): UseMutationResult<OfferUse, Error, OfferTerms> {
  return useMutation({
    mutationFn: (offer) => claimOffer(offer.id),
    onSuccess: ({ code }, offer) => takeCodes([{ ...offer, code }]),
    // The offer may have ended.
    onError: () => void queryClient.invalidateQueries({ queryKey: offerKeys.lists }),
  });
}
