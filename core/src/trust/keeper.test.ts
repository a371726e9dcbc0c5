import { expect, it } from 'vitest';
import { HOUR, MORNING, sampleList } from './testing/sampleList';
import { TestPhone } from './testing/testPhone';

const NOON = MORNING + 4 * HOUR;
const morning = await sampleList(250);
const noon = await sampleList(500, { issuedAt: NOON, firstPage: 1 });

async function noonInTwoParts({ upTo }: { upTo?: number }) {
  return upTo ? noon.newest(3) : noon.newest(1);
}

it('claims only an age whose every withdrawal is stored, wherever storage fails', async () => {
  const ages = [];
  for (let room = 0; room < 5; room++) {
    const phone = await new TestPhone().sync(morning.whole);
    phone.files.room = room;
    await Promise.allSettled([phone.sync(noonInTwoParts)]);
    const restarted = phone.restarted();
    const { completeAt } = (await restarted.trust())!;
    const { ids } = completeAt === NOON ? noon : morning;
    expect(await restarted.countWithdrawn(ids)).toBe(ids.length);
    expect((await phone.trust())!.completeAt).toBeLessThanOrEqual(completeAt);
    ages.push(completeAt);

    phone.files.room = Infinity;
    await phone.sync(noonInTwoParts);
    expect(await phone.restarted().countWithdrawn(noon.ids)).toBe(noon.ids.length);
  }
  expect(ages).toEqual([MORNING, MORNING, NOON, NOON, NOON]);
});

it('holds against a pass what it could not store', async () => {
  const phone = await new TestPhone().sync(morning.whole);
  phone.files.room = 0;
  await expect(phone.sync(noon.whole)).rejects.toThrow('full');
  expect(await phone.countWithdrawn(noon.ids)).toBe(noon.ids.length);
});

it('gives no verdict from part of a first list', async () => {
  const phone = new TestPhone();
  const dropped = phone.sync(async ({ upTo }) => (upTo ? Promise.reject('drop') : noon.newest(1)));
  await expect(dropped).rejects.toBe('drop');
  expect([await phone.trust(), await phone.restarted().trust()]).toEqual([null, null]);
});

it('has no list once a file of it is lost, until the next sync', async () => {
  const phone = await new TestPhone().sync(noon.whole);
  await phone.sync(async () => noon.newest(0));
  phone.files.stored.delete('1');
  const restarted = phone.restarted();
  expect(await restarted.trust()).toBeNull();
  expect(await (await restarted.sync(noon.whole)).countWithdrawn(noon.ids)).toBe(noon.ids.length);
});

it('keeps no file and no page that the list has outgrown', async () => {
  const phone = await (await new TestPhone().sync(morning.whole)).sync(noonInTwoParts);
  for (let round = 0; round < 10; round++) await phone.sync(async () => noon.newest(0));
  const sizes = [...phone.files.stored.values()].map(({ length }) => length);
  expect(sizes).toHaveLength(2);
  expect(sizes[0]! + sizes[1]!).toBeLessThan(noon.ids.length * 6 * 1.4);
  expect(await phone.restarted().countWithdrawn(morning.ids)).toBe(250 - 120);
});

it('gives up on a server that never sends the pages that it names', async () => {
  await expect(new TestPhone().sync(async () => noon.newest(1))).rejects.toThrow('does not send');
});
