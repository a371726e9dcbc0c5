// The one owner of personal codes. Offers reach the query cache without theirs.
import type { Offer } from '@companion/core/api/benefits';
import type { OfferCategory } from '@companion/core/benefits/offers';
import { kyivDate } from '@companion/core/time/kyiv';
import { fetchCodedOffers } from '@/lib/api/benefits';
import { noteFailure } from '@/lib/device/failures';
import { storedOfferCodes } from '@/lib/stores/offerCodes';
import { now } from '../clock';
import { queryClient } from '../queryClient';
import { currentReply, noteUnlisted, spread } from './copies';
import { holdItems } from './heldItems';
import { distinct, type Section } from './section';

export type OfferTerms = Omit<Offer, 'code'>;

/** A stored offer can outlive its last day. */
export const isRunning = (offer: OfferTerms): boolean => offer.validUntil >= kyivDate(now());

/** The offers whose codes this phone can show with no network. */
export const codedOffers = holdItems(storedOfferCodes);

export const OFFERS: Section<OfferTerms, { category?: OfferCategory }> = {
  name: 'offers',
  belongs: (offer, { category = offer.category }) =>
    offer.category === category && isRunning(offer),
  held: codedOffers,
};

/** Keeps the codes that these offers carry, and returns the rest. A full storage does not fail it. */
export async function takeCodes(offers: Offer[]): Promise<OfferTerms[]> {
  const coded = offers.filter(({ code }) => code);
  const addCoded = (kept: Offer[]) =>
    distinct([...kept, ...coded])
      .filter(isRunning)
      .sort((first, second) => first.title.localeCompare(second.title));
  if (coded.length > 0) await codedOffers.change(addCoded).catch(noteFailure);
  return offers.map((offer) => ({ ...offer, code: undefined }));
}

/** Gains the codes that were taken on other phones, and loses those of withdrawn offers. */
export async function renewCodes(): Promise<void> {
  // Only these can be lost, and so never one that is taken while the request is under way.
  const before = await queryClient.ensureQueryData(codedOffers.query);
  const offers = await currentReply(OFFERS, async () => takeCodes(await fetchCodedOffers()));
  spread(OFFERS, offers);
  const ids = new Set(offers.map(({ id }) => id));
  const withdrawn = before.flatMap(({ id }) => (ids.has(id) ? [] : id));
  noteUnlisted(OFFERS, withdrawn);
}
