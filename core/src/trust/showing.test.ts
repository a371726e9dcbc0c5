import { expect, it } from 'vitest';
import { HOUR, sampleList } from './testing/sampleList';
import { TestPhone } from './testing/testPhone';

function seededRandom(): () => number {
  let state = 1;
  return () => (state = (state * 48271) % 0x7fffffff) / 0x7fffffff;
}

it.each([
  [30, 3 * HOUR, 9],
  [3, 20 * HOUR, 2],
  [90, HOUR / 2, 50],
])('shows all of %i pages, and the newest day most often', async (pages, pageSeconds, newest) => {
  const list = await sampleList(pages * 120, { pageSeconds });
  const shown = await (await new TestPhone().sync(list.whole)).show(pages * 15, seededRandom());
  const times = list.pageFrames.map((frame) => shown.filter((each) => each === frame).length);
  const older = times.slice(0, -newest);
  expect(shown.slice(0, 2)).toEqual([list.headFrame, list.pageFrames[pages - 1]]);
  expect(Math.min(...older)).toBeGreaterThan(0);
  expect(Math.min(...times.slice(-newest))).toBeGreaterThan(1.5 * Math.max(...older));
});

it('gets every frame to a camera that misses every fifth', async () => {
  const list = await sampleList(9 * 120);
  const shown = await (await new TestPhone().sync(list.whole)).show(80, seededRandom());
  for (let beat = 0; beat < 5; beat++) {
    expect(new Set(shown.filter((_, at) => at % 5 !== beat)).size).toBe(list.frames.length);
  }
});

it('shows the head alone for a list with no withdrawals', async () => {
  const { whole, headFrame } = await sampleList(0);
  expect(await (await new TestPhone().sync(whole)).show(2)).toEqual([headFrame, headFrame]);
});
