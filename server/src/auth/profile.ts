import type { User } from '@companion/core/api/account';
import { fullNameOf } from '@companion/core/people/names';
import { eq } from 'drizzle-orm';
import { sessions } from '../documents/tables';
import type { Caller } from '../platform/api';
import type { Queryable } from '../platform/database';
import { signInRequired } from '../platform/signInRequired';
import { units, users } from '../records/tables';
import { ROLE_IN_FORCE } from './caller';

export async function readProfile(db: Queryable, caller: Caller): Promise<User> {
  const [row] = await db
    .select({
      record: users,
      unit: units,
      role: ROLE_IN_FORCE,
      pushToken: sessions.pushToken,
      pushService: sessions.pushService,
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .innerJoin(units, eq(units.id, users.unitId))
    .where(eq(sessions.id, caller.sessionId));
  if (!row) throw signInRequired();
  const { record, unit, role, pushToken, pushService } = row;
  return {
    id: record.id,
    serviceNumber: record.serviceNumber,
    email: record.email ?? '',
    role,
    ...(role !== record.role && { withheldRole: record.role }),
    unitId: unit.id,
    pushToken,
    ...(pushService && { pushService }),
    language: record.language,
    fullName: fullNameOf(record),
    rankId: record.rankId,
    position: record.position,
    birthDate: record.birthDate,
    unitCode: unit.code,
    unitName: unit.name,
    contractEnd: record.contractEnd,
    contractOpenEnded: record.contractOpenEnded,
  };
}
