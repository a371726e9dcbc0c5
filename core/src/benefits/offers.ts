export const OFFER_CATEGORIES = [
  'travel',
  'delivery',
  'fuel',
  'equipment',
  'medicine',
  'labTests',
  'onlineShopping',
  'other',
] as const;
export type OfferCategory = (typeof OFFER_CATEGORIES)[number];

export const CODE_MODES = ['personal', 'link'] as const;
