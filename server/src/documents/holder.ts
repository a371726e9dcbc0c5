import type { DefenderId, MilitaryDocument } from '@companion/core/api/documents';
import { photoCodeOf } from '@companion/core/pass/photo';
import type { Language } from '@companion/core/people/language';
import { fullNameOf } from '@companion/core/people/names';
import { findRank } from '@companion/core/people/ranks';
import { defenderIdStatusOf, documentStatusOf } from '@companion/core/people/status';
import { eq, sql } from 'drizzle-orm';
import { notFound } from '../platform/errors';
import type { Services } from '../platform/services';
import { photos, units, users } from '../records/tables';
import { photoUrlOf } from './photoLinks';

type Face = Pick<MilitaryDocument, 'photoUrl' | 'photoCode'>;

/** A document that the member does not hold is null. */
export interface Holder extends Face {
  document: MilitaryDocument | null;
  defenderId: DefenderId | null;
  /** Differs after any write to the record or its photo, even one that was then undone. */
  revision: string;
}

export type HolderReader = (userId: string, language: Language) => Promise<Holder>;

export function createHolderReader(services: Services): HolderReader {
  const findHolder = services.db
    .select({
      record: users,
      unit: units,
      portrait: photos.portrait,
      revision: sql<string>`concat_ws(' ', ${users}.xmin, ${photos}.xmin)`,
    })
    .from(users)
    .innerJoin(units, eq(units.id, users.unitId))
    .leftJoin(photos, eq(photos.userId, users.id))
    .where(eq(users.id, sql.placeholder('userId')))
    .prepare('find_holder');

  return async (userId, language) => {
    const [row] = await findHolder.execute({ userId });
    if (!row) throw notFound();
    const { record, unit, portrait, revision } = row;
    const now = services.clock.now();
    const face = {
      photoUrl: portrait && photoUrlOf(services, userId),
      photoCode: portrait && photoCodeOf(portrait),
    };
    const onBoth = {
      ...face,
      userId,
      fullName: fullNameOf(record),
      rankId: record.rankId,
      serviceNumber: record.serviceNumber,
      syncedAt: now.toISOString(),
    };

    function militaryDocument(): MilitaryDocument | null {
      const status = documentStatusOf(record);
      if (!status || !record.documentIssuedAt) return null;
      return {
        ...onBoth,
        status,
        rank: findRank(record.rankId)?.[language] ?? '',
        unitName: unit.name,
        unitCode: unit.code,
        position: record.position,
        birthDate: record.birthDate,
        issuer: record.issuer ?? '',
        issuedAt: record.documentIssuedAt.toISOString(),
      };
    }

    function defenderId(): DefenderId | null {
      const { defenderIdNumber: number, defenderIdValidUntil: validUntil } = record;
      const status = defenderIdStatusOf(record, now);
      if (!status || !number || !validUntil) return null;
      return { ...onBoth, status, number, validUntil, holderSuspended: record.suspended };
    }

    return { ...face, revision, document: militaryDocument(), defenderId: defenderId() };
  };
}
