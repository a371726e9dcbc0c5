import { basename } from 'node:path';
import type { z } from 'zod';

const MAX_QUOTED_LENGTH = 60;

export interface Fault {
  /** Left out when the fault is the whole row's. */
  column?: string;
  cause: string;
}

/** Where a row is. Count a table's rows as a spreadsheet does, and an array's entries from 1. */
export function rowOf(path: string, row: number): string {
  return `${basename(path)}, row ${row}`;
}

/** A value from a file, made short and safe to print on a terminal. */
export function quoted(value: string): string {
  return quotedUpTo(MAX_QUOTED_LENGTH, value);
}

export function quotedUpTo(maxLength: number, value: string): string {
  const short = value.length > maxLength ? `${value.slice(0, maxLength)}…` : value;
  return `"${short.replace(/[\p{Cc}\p{Cf}\p{Cs}]/gu, '\uFFFD')}"`;
}

export function faultsOf({ issues }: z.ZodError): Fault[] {
  return issues.map(({ path, message }) => ({
    column: path.join('.') || undefined,
    cause: message,
  }));
}

export function describeFault(place: string, { column, cause }: Fault): string {
  return column ? `${place}, column ${column}: ${cause}` : `${place}: ${cause}`;
}
