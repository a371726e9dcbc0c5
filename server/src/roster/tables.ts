import { boolean, pgTable, text } from 'drizzle-orm/pg-core';

/** The files of records that a saved audit log names, and the restored database had not taken. */
export const lostFiles = pgTable('lost_files', {
  digest: text().primaryKey(),
  repeated: boolean().notNull().default(false),
});
