import { sql } from 'drizzle-orm';
import { runningTime } from '../../documents/tables';
import type { TestServer } from '../../testing/testServer';

/** Time that really passes while the service runs, unlike a clock that is only set ahead. */
export async function passTime(
  server: Pick<TestServer, 'db' | 'clock'>,
  ms: number,
): Promise<void> {
  server.clock.advance(ms);
  const seconds = sql`${runningTime.seconds} + ${Math.floor(ms / 1000)}`;
  await server.db.update(runningTime).set({ seconds });
}
