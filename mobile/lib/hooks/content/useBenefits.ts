import type { Offer, OfferUse } from '@companion/core/api/benefits';
import type { OfferCategory } from '@companion/core/benefits/offers';
import { kyivDate } from '@companion/core/time/kyiv';
import { useMutation, useQuery, type UseMutationResult } from '@tanstack/react-query';
import type { PageQuery } from '@/components/ui/QueryStates';
import { claimOffer, fetchOffer, fetchOffers } from '@/lib/api/benefits';
import { errorStatus } from '@/lib/api/errors';
import { noteFailure } from '@/lib/device/failures';
import { requireSession } from '@/lib/services/account/session';
import { now } from '@/lib/services/clock';
import { queryClient, showChange } from '@/lib/services/queryClient';
import { storedOfferCodes } from '@/lib/stores/offerCodes';
import { listedItem, useContent, useContentList, type ContentList } from './contentQuery';

const offerKeys = {
  lists: ['offers', 'list'],
  list: (category?: OfferCategory) => ['offers', 'list', { category }],
  one: (id: string) => ['offers', 'one', id],
  saved: ['offers', 'saved'],
  savedCheck: ['offers', 'savedCheck'],
};

/** A cached offer can outlive its last day. */
export const isRunning = (offer: Offer): boolean => offer.validUntil >= kyivDate(now());

const readSaved = async (): Promise<Offer[]> =>
  (await requireSession().vault.read(storedOfferCodes)) ?? [];

/** Never rejects: the server's answer counts even when storage is too full to keep it. */
async function changeSaved(change: (offers: Offer[]) => Offer[]): Promise<void> {
  await requireSession()
    .vault.update(storedOfferCodes, (offers) =>
      change(offers ?? [])
        .filter(isRunning)
        .sort((first, second) => first.title.localeCompare(second.title)),
    )
    .then((saved) => queryClient.setQueryData(offerKeys.saved, saved))
    .catch(noteFailure);
}

async function keepCodes(offers: Offer[]): Promise<void> {
  const coded = offers.filter(({ code }) => code);
  if (coded.length === 0) return;
  await changeSaved((saved) => [
    ...coded,
    ...saved.filter(({ id }) => !coded.some((offer) => offer.id === id)),
  ]);
}

const dropCode = (id: string) => changeSaved((saved) => saved.filter((offer) => offer.id !== id));

async function fetchAndKeep(id: string): Promise<Offer> {
  try {
    const offer = await fetchOffer(id);
    await (offer.codeMode === 'link' ? dropCode(id) : keepCodes([offer]));
    return offer;
  } catch (error) {
    if (errorStatus(error) === 404) await dropCode(id);
    throw error;
  }
}

export function useOffers(category?: OfferCategory): ContentList<Offer> {
  return useContentList(offerKeys.list(category), async (cursor) => {
    const page = await fetchOffers({ category, cursor });
    await keepCodes(page.items);
    return page;
  });
}

/** The offers whose codes this phone can show with no network. */
function useSavedOffers(): Offer[] | undefined {
  return useQuery({ queryKey: offerKeys.saved, queryFn: readSaved }).data;
}

/** The saved offers at once. While they are shown, the server is asked which have been withdrawn. */
export function useMyCodes(shown: boolean): PageQuery<Offer[]> {
  const { dataUpdatedAt, error, isPaused, refetch } = useQuery({
    queryKey: offerKeys.savedCheck,
    enabled: shown,
    queryFn: async () =>
      Promise.all(
        (await readSaved()).map(({ id }) =>
          fetchAndKeep(id).catch((failure: unknown) => {
            if (errorStatus(failure) !== 404) throw failure;
          }),
        ),
      ),
  });
  return { data: useSavedOffers(), dataUpdatedAt, error, isPaused, refetch };
}

export function useOffer(id: string): PageQuery<Offer> {
  const saved = useSavedOffers()?.find((offer) => offer.id === id);
  const query = useContent(
    offerKeys.one(id),
    () => fetchAndKeep(id),
    saved ?? listedItem<Offer>(offerKeys.lists, id),
  );
  // The cached copy may be from before the code was given, on this device or another.
  const { data } = query;
  return data && saved && !data.code ? { ...query, data: { ...data, code: saved.code } } : query;
}

/** Needs a network. */
export function useClaimOffer(): UseMutationResult<OfferUse, Error, Offer> {
  return useMutation({
    mutationFn: (offer) => claimOffer(offer.id),
    async onSuccess({ code }, offer) {
      showChange(offerKeys.one(offer.id), () => ({ ...offer, code }));
      await keepCodes([{ ...offer, code }]);
    },
    onSettled: () => void queryClient.invalidateQueries({ queryKey: offerKeys.lists }),
  });
}
