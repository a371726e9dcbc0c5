import { offer, offersQuery, offerUse } from '@companion/core/api/benefits';
import { idParams, pageOf } from '@companion/core/api/common';
import { editorRoutes } from '../editing/editorRoutes';
import type { Api, Caller } from '../platform/api';
import type { Services } from '../platform/services';
import { codesFile } from './codesFile';
import { editableOffers } from './editing';
import { claimOffer, listOffers, readOffer } from './offers';

const config = { access: 'member' } as const;
const tags = ['Benefits'];

export function benefitsRoutes(api: Api, services: Services): void {
  const { db, clock } = services;
  const visitOf = ({ userId }: Caller) => ({ userId, now: clock.now() });

  api.get(
    '/offers',
    {
      config,
      schema: {
        summary: 'Offers that are active and have not expired',
        tags,
        querystring: offersQuery,
        response: { 200: pageOf(offer) },
      },
    },
    ({ caller, query }) => listOffers(db, visitOf(caller), query),
  );

  api.get(
    '/offers/:id',
    { config, schema: { summary: 'One offer', tags, params: idParams, response: { 200: offer } } },
    ({ caller, params }) => readOffer(db, visitOf(caller), params.id),
  );

  api.post(
    '/offers/:id/use',
    {
      config,
      schema: {
        summary: "The caller's personal code, or the partner's link",
        tags,
        params: idParams,
        response: { 200: offerUse },
      },
    },
    ({ caller, params }) => claimOffer(db, visitOf(caller), params.id),
  );

  api.get(
    '/editor/offers/:id/codes',
    {
      config: { access: 'editor' },
      schema: {
        summary: 'The codes issued, as CSV, with nothing of their holders',
        tags: ['Editor'],
        params: idParams,
      },
    },
    async ({ params }, reply) => {
      const file = await codesFile(db, params.id);
      return reply
        .type('text/csv; charset=utf-8')
        .header('content-disposition', 'attachment; filename="codes.csv"')
        .send(file);
    },
  );

  editorRoutes(api, services, editableOffers);
}
