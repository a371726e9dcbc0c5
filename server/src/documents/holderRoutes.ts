import { defenderId, militaryDocument } from '@companion/core/api/documents';
import { photoCodeOf } from '@companion/core/pass/photo';
import { fullNameOf } from '@companion/core/people/names';
import { findRank } from '@companion/core/people/ranks';
import { eq, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Api } from '../platform/api';
import { notFound } from '../platform/errors';
import type { Services } from '../platform/services';
import { photos, units, users } from '../records/tables';
import { photoUrlOf, readPhotoLink } from './photoLinks';
import { defenderIdStatusOf, documentStatusOf } from './standing';

const tags = ['Documents'];

export function holderRoutes(api: Api, services: Services): void {
  const { db, clock } = services;
  const findHolder = db
    .select({ record: users, unit: units, portrait: photos.portrait })
    .from(users)
    .innerJoin(units, eq(units.id, users.unitId))
    .leftJoin(photos, eq(photos.userId, users.id))
    .where(eq(users.id, sql.placeholder('userId')))
    .prepare('find_holder');

  /** All that either document shows; each route's response schema keeps its own fields. */
  async function readHolder(userId: string) {
    const [row] = await findHolder.execute({ userId });
    if (!row) throw notFound();
    const { record, unit, portrait } = row;
    return {
      ...record,
      userId,
      fullName: fullNameOf(record),
      unitName: unit.name,
      unitCode: unit.code,
      photoUrl: portrait && photoUrlOf(services, userId),
      photoCode: portrait && photoCodeOf(portrait),
      syncedAt: clock.now().toISOString(),
    };
  }

  api.get(
    '/document',
    {
      config: { access: 'member' },
      schema: { tags, summary: 'The military document', response: { 200: militaryDocument } },
    },
    async ({ caller, language }) => {
      const holder = await readHolder(caller.userId);
      const status = documentStatusOf(holder);
      if (!status || !holder.documentIssuedAt) throw notFound();
      return {
        ...holder,
        status,
        rank: findRank(holder.rankId)?.[language] ?? '',
        issuer: holder.issuer ?? '',
        issuedAt: holder.documentIssuedAt.toISOString(),
      };
    },
  );

  api.get(
    '/defender-id',
    {
      config: { access: 'member' },
      schema: { tags, summary: 'The defender’s ID', response: { 200: defenderId } },
    },
    async ({ caller }) => {
      const holder = await readHolder(caller.userId);
      const { defenderIdNumber: number, defenderIdValidUntil: validUntil } = holder;
      const status = defenderIdStatusOf(holder, clock.now());
      if (!status || !number || !validUntil) throw notFound();
      return { ...holder, status, number, validUntil, holderSuspended: holder.suspended };
    },
  );

  api.get(
    '/photos/:link',
    {
      config: { access: 'public' },
      schema: {
        tags,
        summary: 'The photo behind a `photoUrl`, as WebP',
        params: z.object({ link: z.string() }),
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
