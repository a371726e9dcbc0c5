import { expect, test } from 'vitest';
import { postgresProgram } from '../testing/postgres';
import { runChaos } from './testing/chaos';

test.runIf(postgresProgram('initdb'))(
  'killing a server and crashing PostgreSQL loses and doubles no write, order or register number',
  async () => {
    const { faults, retries } = await runChaos(2);
    expect(faults).toEqual([]);
    expect(retries).toBeGreaterThan(0);
  },
  600_000,
);
