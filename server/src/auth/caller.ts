import type { Role } from '@companion/core/api/account';
import { sql } from 'drizzle-orm';
import { sessions } from '../documents/tables';
import { serving } from '../records/status';
import { users } from '../records/tables';

/** As core's `actingRole`. */
export const ROLE_IN_FORCE = sql<Role>`case when ${serving(users)} then ${users.role} else 'member' end`;

/** A `Caller`, from `sessions` joined with `users`. */
export const callerColumns = {
  userId: users.id,
  sessionId: sessions.id,
  role: ROLE_IN_FORCE,
  unitId: users.unitId,
};
