import { oneAtATime } from './oneAtATime';

test('calls made during a run share one further run, even if that run fails', async () => {
  let runs = 0;
  const run = oneAtATime(async () => {
    if (++runs === 1) throw new Error('first');
    return runs;
  });
  expect(await Promise.allSettled([run(), run(), run()])).toMatchObject([
    { status: 'rejected' },
    { value: 2 },
    { value: 2 },
  ]);
  expect(await run()).toBe(3);
});
