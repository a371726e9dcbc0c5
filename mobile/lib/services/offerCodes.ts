// The one owner of personal codes. Offers reach the query cache without theirs.
import type { Offer } from '@companion/core/api/benefits';
import { kyivDate } from '@companion/core/time/kyiv';
import { queryOptions } from '@tanstack/react-query';
import { noteFailure } from '@/lib/device/failures';
import { storedOfferCodes } from '@/lib/stores/offerCodes';
import { requireSession } from './account/session';
import { now } from './clock';
import { queryClient } from './queryClient';

export type OfferTerms = Omit<Offer, 'code'>;

/** A stored offer can outlive its last day. */
export const isRunning = (offer: OfferTerms): boolean => offer.validUntil >= kyivDate(now());

/** The offers whose codes this phone can show with no network. */
export const codedOffersQuery = queryOptions({
  queryKey: ['offerCodes'],
  queryFn: async () => (await requireSession().vault.read(storedOfferCodes)) ?? [],
  staleTime: 'static',
});

async function change(edit: (offers: Offer[]) => Offer[]): Promise<void> {
  const { vault, signal } = requireSession();
  await queryClient.ensureQueryData(codedOffersQuery);
  if (signal.aborted) return;
  const offers = edit(queryClient.getQueryData(codedOffersQuery.queryKey) ?? [])
    .filter(isRunning)
    .sort((first, second) => first.title.localeCompare(second.title));
  queryClient.setQueryData(codedOffersQuery.queryKey, offers);
  await vault.write(storedOfferCodes, offers);
}

/** Keeps the codes that these offers carry, and returns the rest. A full storage does not fail it. */
export async function takeCodes(offers: Offer[]): Promise<OfferTerms[]> {
  const coded = offers.filter(({ code }) => code);
  const isReplaced = ({ id }: Offer) => coded.some((offer) => offer.id === id);
  if (coded.length > 0) {
    await change((kept) => [...coded, ...kept.filter((it) => !isReplaced(it))]).catch(noteFailure);
  }
  return offers.map((offer) => ({ ...offer, code: undefined }));
}

export function dropCode(id: string): Promise<void> {
  return change((kept) => kept.filter((offer) => offer.id !== id)).catch(noteFailure);
}
