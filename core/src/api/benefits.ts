import { z } from 'zod';
import { cursorQuery, filter, isoDate, isoTime } from './common';
import { fault, optionalLink, requiredText, title } from './editing';
import { CODE_MODES, OFFER_CATEGORIES } from '../benefits/offers';

/** `scope=mine` lists the offers for which the caller has a personal code. */
export const offersQuery = cursorQuery.extend({
  category: filter(z.enum(OFFER_CATEGORIES)),
  scope: filter(z.literal('mine')),
});
export type OffersQuery = z.infer<typeof offersQuery>;

/** `GET /offers/{id}`, and `GET /offers?category=&scope=&cursor=`: a page of those on offer. */
export const offer = z.object({
  id: z.string(),
  category: z.enum(OFFER_CATEGORIES),
  partner: z.string(),
  title: z.string(),
  /** Plain text. */
  terms: z.string(),
  codeMode: z.enum(CODE_MODES),
  link: z.string().nullable(),
  /** The last day, in Kyiv. */
  validUntil: isoDate,
  active: z.boolean(),
  /** The caller's personal code, once they have asked for it. */
  code: z.string().nullable(),
});
export type Offer = z.infer<typeof offer>;

/** `POST /offers/{id}/use`, with no body; the same code each time. 409 `offerEnded`. */
export const offerUse = z.object({
  offerId: z.string(),
  /** Null when the offer is a link. */
  code: z.string().nullable(),
  link: z.string().nullable(),
  at: isoTime,
});
export type OfferUse = z.infer<typeof offerUse>;

/** `/editor/offers` */
export const offerInput = z
  .object({
    category: z.enum(OFFER_CATEGORIES),
    partner: requiredText(120),
    title,
    terms: requiredText(4000),
    codeMode: z.enum(CODE_MODES),
    link: optionalLink,
    validUntil: isoDate,
    active: z.boolean(),
  })
  .refine(({ codeMode, link }) => codeMode !== 'link' || !!link, fault('linkNeeded', 'link'));
export type OfferInput = z.infer<typeof offerInput>;

export const offerRow = offer.omit({ terms: true, link: true, code: true });
export type OfferRow = z.infer<typeof offerRow>;
