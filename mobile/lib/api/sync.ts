import { MAX_KNOWN_PARTS, type SyncReply, type SyncRequest } from '@companion/core/api/sync';
import { digestOf } from '@companion/core/sync/digest';
import { publicApi, renewingTokens } from './client';

type Whole<Part> = Exclude<Part, string>;
type OnePart = 'profile' | 'document' | 'defenderId' | 'face';
type ManyParts = 'reports' | 'terms';

/** A sync's reply, with each digest replaced by the part that it stands for. */
export type Synced = Omit<SyncReply, OnePart | ManyParts> & {
  [Name in OnePart]: Whole<SyncReply[Name]>;
} & { [Name in ManyParts]: Whole<SyncReply[Name][number]>[] };

export interface AtHand extends Pick<SyncRequest, 'lacksPhoto' | 'seenSignIn'> {
  parts: (object | null | undefined)[];
}

/** Every other request of this sign-in waits for it, from the moment of the call. */
export function requestSync(readAtHand: () => Promise<AtHand>): Promise<Synced> {
  return renewingTokens(async (refreshToken) => {
    const { parts, ...rest } = await readAtHand();
    const byDigest = new Map(parts.flatMap((part) => (part ? [[digestOf(part), part]] : [])));
    const known = [...byDigest.keys()].slice(0, MAX_KNOWN_PARTS);
    const request: SyncRequest = { refreshToken, known, ...rest };
    const { data } = await publicApi.post<SyncReply>('/sync', request);

    const whole = <Part>(part: Part) =>
      (typeof part === 'string' ? byDigest.get(part) : part) as Whole<Part>;
    return {
      ...data,
      profile: whole(data.profile),
      document: whole(data.document),
      defenderId: whole(data.defenderId),
      face: whole(data.face),
      reports: data.reports.map(whole),
      terms: data.terms.map(whole),
    };
  });
}
