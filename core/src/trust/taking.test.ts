import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { noblePublicKey, nobleSigner } from '../pass/nobleSignatures';
import { exampleTrust } from '../pass/testing/example';
import { keyIdOf } from '../pass/trust';
import { frameOf, readFrame } from './frame';
import { signPage, type Page } from './records';
import { HOUR, MORNING, sampleList } from './testing/sampleList';
import { TestPhone } from './testing/testPhone';

const NOON = MORNING + 4 * HOUR;
const evening = new Date((NOON + 6 * HOUR) * 1000);

const seed = new Uint8Array(32).fill(9);
const otherKey = { id: keyIdOf(noblePublicKey(seed)), publicKey: noblePublicKey(seed) };
const otherSigner = { keyId: otherKey.id, sign: nobleSigner(seed) };
const moreKeys = [...exampleTrust.keys, otherKey];

const morning = await sampleList(130);
const noon = await sampleList(400, { issuedAt: NOON });
const guardSinceMorning = () => new TestPhone().sync(morning.whole);

describe('a hand-over', () => {
  it('needs only the pages that the taker lacks, and counts them down', async () => {
    const guard = await guardSinceMorning();
    const [, second, third, fourth] = noon.pageFrames;
    const steps = [];
    for (const frame of [fourth, noon.headFrame, fourth, second, third]) {
      steps.push(await guard.take(frame!, evening));
    }
    expect(steps).toEqual([
      { step: 'receiving', gained: 1, lacking: null },
      { step: 'receiving', gained: 1, lacking: 2 },
      { step: 'receiving', gained: 1, lacking: 2 },
      { step: 'receiving', gained: 2, lacking: 1 },
      { step: 'done' },
    ]);
    expect(await guard.restarted().trust()).toMatchObject({ completeAt: NOON, issuedAt: MORNING });
    expect(await guard.restarted().countWithdrawn(noon.ids)).toBe(400);
  });

  it('that is cut short keeps what came and the old age, and goes on after a restart', async () => {
    const first = await guardSinceMorning();
    await first.scan([noon.headFrame, ...noon.pageFrames.slice(2)], evening);
    const guard = first.restarted();
    expect(await guard.countWithdrawn(noon.ids)).toBe(130 + 160);
    expect((await guard.trust())?.completeAt).toBe(MORNING);
    const rest = [noon.pageFrames[1]!, noon.headFrame];
    expect(await guard.scan(rest, evening)).toEqual({ step: 'done' });
  });

  it('can be handed on to a third phone', async () => {
    const [relief, guard] = [await guardSinceMorning(), await guardSinceMorning()];
    await relief.scan(noon.frames, evening);
    expect(await guard.scan(await relief.restarted().show(5), evening)).toEqual({ step: 'done' });
    expect((await guard.trust())?.completeAt).toBe(NOON);
  });

  it('is not called done on the strength of the one before it', async () => {
    const guard = await guardSinceMorning();
    await guard.scan(noon.frames, evening);
    const later = new Date(evening.getTime() + 60_000);
    expect(await guard.take(noon.pageFrames[0]!, later)).toMatchObject({ step: 'receiving' });
  });

  it.each([
    ['otherKeys', 400, { issuedAt: NOON, keys: moreKeys }],
    ['postdated', 400, { issuedAt: NOON + 74 * HOUR }],
    ['notNewer', 400, { issuedAt: MORNING - HOUR }],
    ['unknownKey', 130, { issuedAt: NOON, keys: moreKeys, signer: otherSigner }],
  ])('that ends as %s leaves the age and the keys', async (step, known, options) => {
    const guard = await guardSinceMorning();
    const list = await sampleList(400, options);
    expect(await guard.scan(list.frames, evening)).toEqual({ step });
    expect(await guard.countWithdrawn(list.ids)).toBe(known);
    expect(await guard.trust()).toMatchObject({ completeAt: MORNING, keys: exampleTrust.keys });
  });

  it('of a shorter list, signed while the server’s clock ran ahead, leaves the age', async () => {
    const guard = await guardSinceMorning();
    const { frames } = await sampleList(125, { issuedAt: NOON });
    expect(await guard.scan(frames, evening)).toEqual({ step: 'notNewer' });
  });

  it('goes on to its end for a taker whose own list is dated ahead', async () => {
    const ahead = await sampleList(130, { issuedAt: NOON + HOUR });
    const guard = await new TestPhone().sync(ahead.whole);
    expect(await guard.take(noon.headFrame, evening)).toMatchObject({ lacking: 3 });
    expect(await guard.take(morning.headFrame, evening)).toEqual({ step: 'notNewer' });
  });

  it('takes no page from before a restore for one of the same number after it', async () => {
    const guard = await guardSinceMorning();
    const { headFrame, pageFrames } = await sampleList(200, { issuedAt: NOON, history: 1 });
    expect(await guard.scan([headFrame, pageFrames[1]!], evening)).toMatchObject({ lacking: 1 });
    expect(await guard.take(pageFrames[0]!, evening)).toEqual({ step: 'done' });
    expect(await guard.countWithdrawn(morning.ids)).toBe(130);
  });

  it('gives nothing to a phone that has never had the keys', async () => {
    const guard = new TestPhone();
    expect(await guard.scan(noon.frames, evening)).toEqual({ step: 'noKeys' });
    expect(await guard.trust()).toBeNull();
  });

  it('is replaced by the next sync, even a page forged with a stolen key', async () => {
    const guard = await new TestPhone().sync((await sampleList(130, { keys: moreKeys })).whole);
    const innocent = Uint8Array.of(7, 7, 7, 7, 7, 7);
    const forged = { ...(readFrame(noon.pageFrames[2]!) as Page), withdrawn: innocent };
    await guard.take(frameOf({ bytes: await signPage(forged, otherSigner) }), evening);
    expect(await guard.countWithdrawn([innocent])).toBe(1);

    await guard.sync(async ({ upTo }) => (upTo ? noon.whole() : noon.newest(1)));
    expect(await guard.restarted().countWithdrawn([innocent])).toBe(0);
    expect(await guard.restarted().countWithdrawn(noon.ids)).toBe(400);
  });

  it('in any mix and order only adds, and claims no age that it lacks a withdrawal of', async () => {
    const lists = new Map([
      [MORNING - HOUR, await sampleList(100, { issuedAt: MORNING - HOUR })],
      [MORNING, morning],
      [MORNING + HOUR, await sampleList(250, { issuedAt: MORNING + HOUR })],
      [NOON, noon],
      [NOON + HOUR, await sampleList(410, { issuedAt: NOON + HOUR, firstPage: 2 })],
      [NOON + 2, await sampleList(420, { issuedAt: NOON + 2, firstPage: 2, history: 1 })],
    ]);
    const frames = fc.constantFrom(...[...lists.values()].flatMap((list) => list.frames));
    const allIds = [...lists.values()].flatMap(({ ids }) => ids.filter((_, at) => at % 10 === 0));
    const sequences = fc.array(frames, { minLength: 10, maxLength: 30 });
    const property = fc.asyncProperty(sequences, async (scanned) => {
      // Every one of these frames is genuine.
      const guard = await new TestPhone(undefined, () => true).sync(morning.whole);
      let [age, known] = [MORNING, 0];
      for (const frame of scanned) {
        await guard.take(frame, evening);
        const stored = guard.restarted();
        const { completeAt, issuedAt } = (await stored.trust())!;
        const vouched = lists.get(completeAt)!.ids;
        const nowKnown = await stored.countWithdrawn(allIds);
        expect([issuedAt, await stored.countWithdrawn(vouched)]).toEqual([MORNING, vouched.length]);
        expect(completeAt >= age && nowKnown >= known).toBe(true);
        [age, known] = [completeAt, nowKnown];
      }
    });
    await fc.assert(property, { seed: 1, numRuns: 40 });
  });
});
