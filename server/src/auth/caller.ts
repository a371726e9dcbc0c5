import type { Role } from '@companion/core/api/account';
import { sql } from 'drizzle-orm';
import { sessions } from '../documents/tables';
import { users } from '../records/tables';

export const ROLE_IN_FORCE = sql<Role>`case when ${users.suspended} or ${users.frozen}
  then 'member' else ${users.role} end`;

/** A `Caller`, from `sessions` joined with `users`. */
export const callerColumns = {
  userId: users.id,
  sessionId: sessions.id,
  role: ROLE_IN_FORCE,
  unitId: users.unitId,
};
