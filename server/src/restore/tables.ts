import { pgTable } from 'drizzle-orm/pg-core';
import { bytes } from '../platform/columns';

/** The entries of saved audit logs that have been reapplied, so that none is applied twice. */
export const reappliedEntries = pgTable('reapplied_entries', {
  fingerprint: bytes().primaryKey(),
});
