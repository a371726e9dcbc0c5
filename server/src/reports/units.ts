import type { Page } from '@companion/core/api/common';
import type { Unit } from '@companion/core/api/reports';
import { tidyText } from '@companion/core/reports/text';
import { TRANSFER_CORPS } from '@companion/core/reports/transfer';
import { and, eq, gt, inArray, ne } from 'drizzle-orm';
import { z } from 'zod';
import type { Queryable } from '../platform/database';
import { readCursor, toPage } from '../platform/paging';
import { units } from '../records/tables';

const PAGE_SIZE = 100;
const shown = { code: units.code, name: units.name, corps: units.corps };

export async function findUnit(db: Queryable, code: string): Promise<Unit | undefined> {
  const [unit] = await db.select(shown).from(units).where(eq(units.code, code));
  return unit;
}

/** No route lists the other units: a member has no need of the whole army's. */
export async function listTransferUnits(
  db: Queryable,
  ownUnitId: string,
  cursor: string | undefined,
): Promise<Page<Unit>> {
  const after = readCursor(cursor, z.string().overwrite(tidyText));
  const rows = await db
    .select(shown)
    .from(units)
    .where(
      and(
        inArray(units.corps, [...TRANSFER_CORPS]),
        ne(units.id, ownUnitId),
        after === null ? undefined : gt(units.code, after),
      ),
    )
    .orderBy(units.code)
    .limit(PAGE_SIZE + 1);
  return toPage(rows, PAGE_SIZE, (unit) => unit.code);
}
