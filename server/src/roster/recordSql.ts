// Throughout an import, `u` is the stored record and `i` is the file's row for it.
import { sql, type SQL } from 'drizzle-orm';

/** Null with no document and no suspension. */
export const STORED_STATUS = sql`case when u.document_revoked then 'revoked'
  when u.suspended then 'suspended' when u.document_issued_at is not null then 'valid' end`;

/** As a file gives it. */
export const STORED_CONTRACT_END = sql`case when u.contract_open_ended then 'open'
  else to_char(u.contract_end, 'YYYY-MM-DD') end`;

export const GIVEN_END_DATE = sql`nullif(i.contract_end, 'open')::date`;

const severity = (status: SQL): SQL =>
  sql`coalesce(array_position(array['valid', 'suspended', 'revoked'], ${status}), 0)`;
export const GIVEN_SEVERITY = severity(sql`i.document_status`);
export const STORED_SEVERITY = severity(STORED_STATUS);

export function list(items: SQL[], separator = ', '): SQL {
  return sql.join(items, sql.raw(separator));
}
