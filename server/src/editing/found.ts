import { notFound } from '../platform/errors';

/** The row, or the caller's 404. */
export function found<Row>(row: Row | undefined): Row {
  if (row === undefined) throw notFound();
  return row;
}
