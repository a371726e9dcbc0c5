import type { SampleCodes, SampleName } from '@companion/core/api/checkpoint';
import { judgeCode } from '@companion/core/pass/judge';
import { isPortraitOf, readPhotoCode } from '@companion/core/pass/photo';
import { openTrustList } from '@companion/core/pass/trust';
import { afterAll, describe, expect, it } from 'vitest';
import { nodeVerify } from '../documents/nodeSignatures';
import { passes, sessions } from '../documents/tables';
import { DAY } from '../testing/testClock';
import { startTestServer } from '../testing/testServer';

const server = await startTestServer({ demo: true });
afterAll(() => server.close());
const { guest } = server;

const SAMPLES = [
  ['live', null],
  ['screenshot', 'staleCode'],
  ['withdrawn', 'withdrawn'],
  ['changed', 'badSignature'],
] as const;

const fetchSample = async (sample: SampleName): Promise<SampleCodes> =>
  (await guest.post('/demo/samples', { sample })).body;

/** The offline judgement, once the server has agreed with it. */
async function judge(code: string) {
  const trust = openTrustList((await guest.get('/trust')).body);
  const judgement = await judgeCode(code, trust, server.clock.now(), nodeVerify);
  expect((await guest.post('/qr-verify', { code })).body.reason).toBe(judgement.reason);
  return judgement;
}

describe("the demo's sample codes", () => {
  it.each(SAMPLES)('%s is judged %s, today and days later', async (sample, reason) => {
    expect((await judge((await fetchSample(sample)).code)).reason).toBe(reason);
    server.clock.advance(4 * DAY);
    expect((await judge((await fetchSample(sample)).code)).reason).toBe(reason);
  });

  it('the live one comes with its own photo code', async () => {
    const { code, photoCode } = await fetchSample('live');
    expect(isPortraitOf((await judge(code)).claims!, readPhotoCode(photoCode!)!)).toBe(true);
  });

  it('asking again adds no pass, and nobody gains a device', async () => {
    for (const [sample] of SAMPLES) await fetchSample(sample);
    const before = await server.db.$count(passes);
    for (const [sample] of SAMPLES) await fetchSample(sample);
    expect([await server.db.$count(passes), await server.db.$count(sessions)]).toEqual([before, 0]);
  });

  it("revoking the holder withdraws their live sample, and the next is someone else's", async () => {
    const { code } = await fetchSample('live');
    await server.run('status', '00100001', '--document', 'revoked', '--reason', 'A trial');
    const [earlier, later] = [await judge(code), await judge((await fetchSample('live')).code)];
    expect([earlier.reason, later.reason]).toEqual(['withdrawn', null]);
    expect(later.claims!.fullName).not.toBe(earlier.claims!.fullName);
  });
});
