import { defenderId, militaryDocument } from '@companion/core/api/documents';
import { textField } from '@companion/core/text/field';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import type { Api } from '../platform/api';
import { notFound } from '../platform/errors';
import type { Services } from '../platform/services';
import { photos } from '../records/tables';
import { createHolderReader } from './holder';
import { readPhotoLink } from './photoLinks';

const tags = ['Documents'];

export function holderRoutes(api: Api, services: Services): void {
  const { db } = services;
  const readHolder = createHolderReader(services);

  api.get(
    '/document',
    {
      config: { access: 'member' },
      schema: { tags, summary: 'The military document', response: { 200: militaryDocument } },
    },
    async ({ caller, language }) => {
      const holder = await readHolder(caller.userId, language);
      if (!holder.document) throw notFound();
      return holder.document;
    },
  );

  api.get(
    '/defender-id',
    {
      config: { access: 'member' },
      schema: { tags, summary: 'The defender’s ID', response: { 200: defenderId } },
    },
    async ({ caller, language }) => {
      const holder = await readHolder(caller.userId, language);
      if (!holder.defenderId) throw notFound();
      return holder.defenderId;
    },
  );

  api.get(
    '/photos/:link',
    {
      config: { access: 'public' },
      schema: {
        tags,
        summary: 'The photo behind a `photoUrl`, as WebP',
        params: z.object({ link: textField(200) }),
      },
    },
    async ({ params }, reply) => {
      const userId = readPhotoLink(services, params.link);
      const [photo] = userId
        ? await db.select({ image: photos.image }).from(photos).where(eq(photos.userId, userId))
        : [];
      if (!photo) throw notFound();
      return reply.type('image/webp').send(photo.image);
    },
  );
}
