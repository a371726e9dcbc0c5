import { hexToBytes } from '@noble/hashes/utils.js';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { noblePublicKey, nobleVerify } from '../pass/nobleSignatures';
import { cleanScan } from '../pass/scannedText';
import { issuer, issuerSeed } from '../pass/testing/example';
import { typedByScanner } from '../pass/testing/handScanner';
import { frameOf, readFrame } from './frame';
import { signHead, signPage } from './records';
import { frameProperty } from './testing/fuzz';
import { sampleList } from './testing/sampleList';

const VERSION_20_L_CHARACTERS = 1249;

const withdrawn = hexToBytes('0000000000aa0000000000bb');
const page = { writtenAt: 0x6b3df5a0, number: 7, previous: 0xffffffffffff, mark: 258, withdrawn };
const keySet = new Uint8Array(16).fill(0xcc);
const head = { issuedAt: 0x6b3df5a1, firstPage: 3, count: 842, mark: 258, keySet };

it.each([
  [page, signPage(page, issuer), 2, '6b3df5a0 00000007 ffffffffffff 000000000102', withdrawn],
  [head, signHead(head, issuer), 1, '6b3df5a1 00000003 00000000034a 000000000102', keySet],
])('lays a record out as documented (%#)', async (content, signing, tag, numbers, body) => {
  const bytes = await signing;
  const signed = [tag, ...issuer.keyId, ...hexToBytes(numbers.replaceAll(' ', '')), ...body];
  expect([...bytes.subarray(0, -64)]).toEqual(signed);
  const message = Uint8Array.from([...new TextEncoder().encode('SL1'), ...signed]);
  expect(nobleVerify(bytes.subarray(-64), message, noblePublicKey(issuerSeed))).toBe(true);
  expect(readFrame(frameOf({ bytes }))).toMatchObject(content);
});

it('fits a full page in a smaller QR than the photo code, and survives a hand scanner', async () => {
  for (const frame of (await sampleList(121)).frames) {
    expect(frame.length).toBeLessThanOrEqual(VERSION_20_L_CHARACTERS);
    const typed = typedByScanner(frame, { layout: 'ukrainian', capsLock: true, prefix: ']Q1' });
    expect(cleanScan(typed)).toBe(frame);
  }
});

// `npm run bench -- fuzzFrames` runs the same property on 400,000 inputs.
it('takes nothing from a damaged frame', { timeout: 60_000 }, async () => {
  await fc.assert(await frameProperty(nobleVerify), { seed: 1, numRuns: 1000 });
});
