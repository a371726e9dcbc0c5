import { seriesOf } from './dailySeries';

test('there is no series without figures', () => {
  expect(seriesOf([])).toBeNull();
});

test('covers 30 days across a clock change, and tells a missing day from a zero', () => {
  const series = seriesOf([
    { date: '2026-03-03', category: 'tank', count: 4 },
    { date: '2026-03-30', category: 'tank', count: 0 },
    { date: '2026-04-01', category: 'personnel', count: 900 },
  ]);
  expect(series).toEqual({
    from: '2026-03-03',
    to: '2026-04-01',
    categories: [
      { category: 'personnel', counts: [...Array(29).fill(null), 900] },
      { category: 'tank', counts: [4, ...Array(26).fill(null), 0, null, null] },
    ],
  });
});
