import type { Offer, OffersQuery, OfferUse } from '@companion/core/api/benefits';
import type { Page } from '@companion/core/api/common';
import type { OfferCategory } from '@companion/core/benefits/offers';
import { useMutation, useQuery, type UseMutationResult } from '@tanstack/react-query';
import { claimOffer, fetchOffer, fetchOffers } from '@/lib/api/benefits';
import { errorCode, errorStatus } from '@/lib/api/errors';
import type { PageQuery } from '@/lib/hooks/pageQuery';
import { noteChange, noteUnlisted } from '@/lib/services/content/copies';
import {
  codedOffers,
  isRunning,
  OFFERS,
  renewCodes,
  takeCodes,
  type OfferTerms,
} from '@/lib/services/content/offers';
import { useContent, useItems, useListedItem, type ItemList } from './contentQuery';

async function fetchPageOfTerms(params: OffersQuery): Promise<Page<OfferTerms>> {
  const page = await fetchOffers(params);
  return { ...page, items: await takeCodes(page.items) };
}

async function fetchTerms(id: string): Promise<OfferTerms> {
  const [terms] = await takeCodes([await fetchOffer(id)]);
  return terms!;
}

export function useOffers(category?: OfferCategory): ItemList<OfferTerms> {
  return useItems(OFFERS, { category }, fetchPageOfTerms);
}

export function useOffer(id: string): PageQuery<OfferTerms> {
  return useListedItem(OFFERS, id, fetchTerms);
}

function useCodedOffers(): Offer[] | undefined {
  return useQuery(codedOffers.query).data?.filter(({ codeMode }) => codeMode === 'personal');
}

/** The member's personal code, if they have one. */
export function useOfferCode(id: string): string | null {
  return useCodedOffers()?.find((offer) => offer.id === id)?.code ?? null;
}

/** The offers with a code, at once. Meanwhile the server is asked for all of them. */
export function useMyCodes(): PageQuery<Offer[]> {
  const renew = () => renewCodes().then(() => true);
  const renewal = useContent(['offers', 'codes'], renew, { persist: false });
  return { ...renewal, data: useCodedOffers()?.filter(isRunning) };
}

/** Needs a network. */
export function useClaimOffer(): UseMutationResult<OfferUse, Error, OfferTerms> {
  return useMutation({
    mutationFn: (offer) => claimOffer(offer.id),
    onSuccess({ code, link }, offer) {
      const news = { id: offer.id, link, codeMode: code ? 'personal' : 'link' } as const;
      noteChange(OFFERS, news);
      return takeCodes([{ ...offer, ...news, code }]);
    },
    onError(error, { id }) {
      if (errorCode(error) === 'offerEnded' || errorStatus(error) === 404) {
        noteUnlisted(OFFERS, [id]);
      }
    },
  });
}
