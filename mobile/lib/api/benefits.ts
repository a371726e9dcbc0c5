import type { Offer, OffersQuery, OfferUse } from '@companion/core/api/benefits';
import type { Page } from '@companion/core/api/common';
import { allPages } from './allPages';
import { api } from './client';

export async function fetchOffers(params: OffersQuery): Promise<Page<Offer>> {
  return (await api.get('/offers', { params })).data;
}

export const fetchCodedOffers = (): Promise<Offer[]> =>
  allPages((cursor) => fetchOffers({ scope: 'mine', cursor }));

export async function fetchOffer(id: string): Promise<Offer> {
  return (await api.get(`/offers/${encodeURIComponent(id)}`)).data;
}

export async function claimOffer(id: string): Promise<OfferUse> {
  return (await api.post(`/offers/${id}/use`)).data;
}
