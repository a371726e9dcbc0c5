import { concatBytes } from '@noble/hashes/utils.js';
import { exampleTrust, issuer } from '../../pass/testing/example';
import type { IssuerKey } from '../../pass/trust';
import { frameOf } from '../frame';
import { writePart } from '../part';
import { IDS_PER_PAGE, keySetOf, signHead, signPage, type Signer } from '../records';

export const MORNING = exampleTrust.issuedAt;
export const HOUR = 3600;

interface SampleOptions {
  issuedAt?: number;
  firstPage?: number;
  /** Lists of different histories, as before and after a restore, share no id and no mark. */
  history?: number;
  /** How long the server took to fill each page. */
  pageSeconds?: number;
  keys?: readonly IssuerKey[];
  signer?: Signer;
}

export type SampleList = Awaited<ReturnType<typeof sampleList>>;

/** The list after `count` withdrawals, signed with the vectors' key. */
export async function sampleList(count: number, options: SampleOptions = {}) {
  const { issuedAt = MORNING, firstPage = 0, history = 0, pageSeconds = 0 } = options;
  const { keys = exampleTrust.keys, signer = issuer } = options;
  const allIds = Array.from({ length: count }, (_, at) =>
    Uint8Array.of(history, 0, 0, at >> 16, at >> 8, at),
  );
  const markAfter = (ids: number) => history * 2 ** 32 + Math.min(ids, count);
  const pageCount = Math.ceil(count / IDS_PER_PAGE);

  const pages: Uint8Array[] = [];
  for (let number = firstPage; number < pageCount; number++) {
    const [start, end] = [number * IDS_PER_PAGE, (number + 1) * IDS_PER_PAGE];
    const content = {
      writtenAt: issuedAt - (pageCount - 1 - number) * pageSeconds,
      number,
      previous: markAfter(start),
      mark: markAfter(end),
      withdrawn: concatBytes(...allIds.slice(start, end)),
    };
    pages.push(await signPage(content, signer));
  }
  const ends = { firstPage, count, mark: markAfter(count) };
  const head = await signHead({ ...ends, issuedAt, keySet: keySetOf(keys) }, signer);
  return {
    ids: allIds.slice(firstPage * IDS_PER_PAGE),
    headFrame: frameOf({ bytes: head }),
    /** Oldest first. */
    pageFrames: pages.map((bytes) => frameOf({ bytes })),
    frames: [head, ...pages].map((bytes) => frameOf({ bytes })),
    /** The server's reply with every page. */
    whole: async () => writePart(keys, head, pages),
    newest: (pageLimit: number) => writePart(keys, head, pages.slice(pages.length - pageLimit)),
  };
}
