import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { categoryName, categoryOf, compareCategories } from './categories';
import { dailyFromTotals } from './daily';

const tanks = (totals: Record<string, number>) =>
  dailyFromTotals(new Map([['tank', new Map(Object.entries(totals))]]));

describe('daily counts from running totals', () => {
  it('takes the first total as a baseline, whatever the order of the dates', () => {
    expect(tanks({ '2026-03-01': 1310, '2026-02-28': 1306 })).toEqual({
      figures: [{ date: '2026-03-01', category: 'tank', count: 4 }],
      baselines: [{ date: '2026-02-28', category: 'tank', total: 1306 }],
      corrections: [],
      gaps: [],
    });
  });

  it('counts a fall as 0, and the next day from the corrected total', () => {
    const daily = tanks({ '2026-03-28': 50, '2026-03-29': 48, '2026-03-30': 51 });
    expect(daily.figures.map(({ count }) => count)).toEqual([0, 3]);
    expect(daily.corrections).toEqual([{ date: '2026-03-29', category: 'tank', change: -2 }]);
  });

  it("does not give two days' rise to the day after a gap", () => {
    const daily = tanks({ '2026-01-01': 10, '2026-01-03': 30, '2026-01-04': 31 });
    expect(daily.figures).toEqual([{ date: '2026-01-04', category: 'tank', count: 1 }]);
    expect(daily.gaps).toEqual([{ category: 'tank', lastDate: '2026-01-01', date: '2026-01-03' }]);
  });

  it('accounts for the whole change of an unbroken series', () => {
    const series = fc.array(fc.nat(1000), { minLength: 1, maxLength: 400, size: 'max' });
    const dateAt = (day: number) => new Date(Date.UTC(2024, 0, 1 + day)).toISOString().slice(0, 10);
    fc.assert(
      fc.property(series, (totals) => {
        const daily = tanks(Object.fromEntries(totals.map((total, day) => [dateAt(day), total])));
        const changes = [
          ...daily.figures.map(({ count }) => count),
          ...daily.corrections.map(({ change }) => change),
        ];
        expect(daily.figures).toHaveLength(totals.length - 1);
        expect(changes.reduce((sum, change) => sum + change, totals[0]!)).toBe(totals.at(-1));
      }),
      { seed: 1 },
    );
  });
});

describe('categories', () => {
  it('names a known one in both languages, and any other as it is written', () => {
    expect(categoryName(categoryOf(' apc '), 'uk')).toBe('Бойові броньовані машини');
    expect(categoryName('tank', 'en')).toBe('Tanks');
    expect(categoryName('constructor', 'uk')).toBe('constructor');
  });

  it('sorts unknown ones last', () => {
    const sorted = ['kite', 'tank', 'personnel'].sort(compareCategories);
    expect(sorted).toEqual(['personnel', 'tank', 'kite']);
  });
});
