import type { Member } from '../../testing/client';
import type { TestServer } from '../../testing/testServer';

export type Staff = Record<'member' | 'reviewer' | 'editor', Member>;

/** A request that succeeds, so that spoiling one part of it reaches the code behind the schema. */
export interface Sample {
  as?: keyof Staff;
  params?: Record<string, string>;
  query?: Record<string, string>;
  body?: unknown;
}

/** By operation, makers of its samples. Each call makes anew whatever the request uses up. */
export type Samples = Record<string, (() => Promise<Sample>)[]>;

export type FeatureSamples = (server: TestServer, staff: Staff) => Samples;
