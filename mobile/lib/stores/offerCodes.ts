import { offer } from '@companion/core/api/benefits';
import { declareStored } from './storage/declare';

/** The offers for which the member has a personal code. Unlike the query cache, it drops nothing. */
export const storedOfferCodes = declareStored({
  name: 'offerCodes',
  owner: 'signIn',
  schema: offer.array(),
  version: 1,
});
