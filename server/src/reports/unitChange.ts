/* eslint-disable @typescript-eslint/no-unused-vars */
import type { Queryable } from '../platform/database';

export async function moveOpenReports(tx: Queryable, now: Date): Promise<void> {}
