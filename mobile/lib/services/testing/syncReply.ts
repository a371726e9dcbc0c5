import type { SyncReply } from '@companion/core/api/sync';
import { userOf, type Reply } from './phone';

/** The server's answer to `/sync` for a member with no documents and no reports, but for `change`. */
export function syncReply(change: Partial<Record<keyof SyncReply, unknown>> = {}): Reply {
  const data: SyncReply = {
    passes: { document: null, defenderId: null },
    tokens: { accessToken: 'access', refreshToken: 'refresh' },
    syncedAt: new Date().toISOString(),
    profile: userOf('anna'),
    document: null,
    defenderId: null,
    face: null,
    photoUrl: null,
    reports: [],
    terms: [],
    signIns: [],
  };
  return { status: 200, data: { ...data, ...change } };
}
