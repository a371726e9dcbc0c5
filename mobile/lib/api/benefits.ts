import type { Offer, OfferUse } from '@companion/core/api/benefits';
import type { Page } from '@companion/core/api/common';
import type { OfferCategory } from '@companion/core/benefits/offers';
import { api } from './client';

export async function fetchOffers(params: {
  category?: OfferCategory;
  cursor?: string;
}): Promise<Page<Offer>> {
  return (await api.get('/offers', { params })).data;
}

export async function fetchOffer(id: string): Promise<Offer> {
  return (await api.get(`/offers/${encodeURIComponent(id)}`)).data;
}

export async function claimOffer(id: string): Promise<OfferUse> {
  return (await api.post(`/offers/${id}/use`)).data;
}
