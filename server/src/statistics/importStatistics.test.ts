import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { hitStat } from '@companion/core/api/statistics';
import fc from 'fast-check';
import { afterAll, describe, expect, it } from 'vitest';
import { readAll, setUpContentServer } from '../editing/testing/contentServer';
import { readTotals } from './readTotals';

const scene = setUpContentServer();
const folder = await mkdtemp(join(tmpdir(), 'statistics-'));
afterAll(() => rm(folder, { recursive: true }));

async function file(content: unknown[] | string | Buffer, name = 'totals.json') {
  await writeFile(join(folder, name), Array.isArray(content) ? JSON.stringify(content) : content);
  return join(folder, name);
}
const importing = (...args: string[]) => scene.server.run('import', 'statistics', ...args);
const stored = async () =>
  (await readAll(scene.member, '/statistics?from=2026-01-01&to=2026-12-31')).map(
    ({ date, category, count }) => `${date.slice(5)} ${category} ${count}`,
  );
const tanks = (...totals: unknown[]) =>
  totals.map((tank, at) => ({ date: `2026-05-${10 + at}`, tank }));

it('copes with columns that start late, merge and fall, with gaps and with text', async () => {
  const path = await file(`[
    {"date": "2026-05-01", "day": 1, "tank": 80, "fuel tank": 60, "direction": "North"},
    {"date": "2026-05-02", "day": 2, "tank": 84, "fuel tank": 61, "vehicles": NaN},
    {"date": "2026-05-03", "day": 3, "tank": 82, "fuel tank": null, "vehicles": 1306},
    {"date": "2026-05-04", "day": 4, "tank": 83, "vehicles": 1316},
    {"date": "2026-05-06", "day": 6, "tank": 99}
  ]`);
  const { code, stdout } = await importing(path);
  expect(code).toBe(0);
  expect(await stored()).toEqual([
    '05-02 fuel tank 1',
    '05-02 tank 4',
    '05-03 tank 0',
    '05-04 tank 1',
    '05-04 vehicles 10',
  ]);
  expect(stdout).toContain('5 added');
  expect(stdout).toContain('Downward corrections, counted as 0 (1):\n  2026-05-03 tank: -2');
  expect(stdout).toContain('2026-05-03 vehicles: 1306');
  expect(stdout).toContain('2026-05-06 tank: no total since 2026-05-04');
  expect(stdout).toContain('ignored (1):\n  "direction"');
});

it('joins files into one series, in any order and spelling', async () => {
  const later = await file([{ Date: '2026-05-12T00:00:00.000', ' TANK': '9' }], 'later.json');
  await importing(later, await file(tanks(1, 3)));
  expect(await stored()).toEqual(['05-11 tank 2', '05-12 tank 6']);
});

it('changes only what differs when run again, and nothing in a dry run', async () => {
  await importing(await file(tanks(1, 3, 6)));
  const revised = await file(tanks(1, 3, 7, 8));
  const summary = '1 added, 1 changed, 1 unchanged';
  expect((await importing(revised, '--dry-run')).stdout).toContain(summary);
  expect(await stored()).toEqual(['05-11 tank 2', '05-12 tank 3']);
  expect((await importing(revised)).stdout).toContain(summary);
  expect(await stored()).toEqual(['05-11 tank 2', '05-12 tank 4', '05-13 tank 1']);
});

it('reads another encoding when told to', async () => {
  const json = '[{"date":"2026-05-01","\xcf\xcf\xce":1},{"date":"2026-05-02","\xcf\xcf\xce":3}]';
  const path = await file(Buffer.from(json, 'latin1'));
  expect((await importing(path)).stderr).toContain('--encoding windows-1251');
  await importing(path, '--encoding', 'windows-1251');
  expect(await stored()).toEqual(['05-02 ППО 2']);
});

describe('bad input', () => {
  it('stops the import and names every bad row, unless told to skip them', async () => {
    const path = await file([
      ...tanks(1, 2, 'about 3', 4.5, -5, 1e12),
      { date: '2026-02-30', tank: 1 },
      { date: '2026-05-11', tank: 7 },
      null,
    ]);
    const { code, stderr } = await importing(path);
    expect(code).toBe(1);
    expect(stderr.match(/row \d, column \w+/g)).toEqual([
      ...[3, 4, 5, 6].map((row) => `row ${row}, column tank`),
      'row 7, column date',
      'row 8, column tank',
      'row 9, column date',
    ]);
    expect(await stored()).toEqual([]);

    expect((await importing(path, '--skip-bad-rows')).stdout).toContain('7 skipped');
    expect(await stored()).toEqual(['05-11 tank 1']);
  });

  it.each([
    ['2027-09-01', 'has not come yet'],
    ['2002-05-11', 'Check the year'],
  ])('refuses a total dated %s, as the console does', async (date, cause) => {
    const { code, stderr } = await importing(await file([...tanks(1), { date, tank: 2 }]));
    expect(code).toBe(1);
    expect(stderr).toMatch(new RegExp(`row 2, column date.*${cause}`));
  });

  it('never takes a file of corrections for totals', async () => {
    const corrections = await file(tanks(5, 0, 9, 0, 7, 0, 3, 0, 2, -1), 'corrections.json');
    const totals = await file(tanks(100, 104));
    const { code, stderr } = await importing(corrections, totals);
    expect(code).toBe(1);
    expect(stderr).toContain('corrections.json: these are not running totals');

    await importing(corrections, totals, '--skip-bad-rows');
    expect(await stored()).toEqual(['05-11 tank 4']);
  });

  it('refuses a file with no numbers', async () => {
    expect((await importing(await file([]))).stderr).toContain('no column of numbers');
  });

  it('passes only rows that can be stored, whatever the JSON', () => {
    const cells = fc.dictionary(fc.string({ unit: 'binary' }), fc.oneof(fc.nat(9), fc.jsonValue()));
    const entry = fc.oneof(
      fc.jsonValue(),
      cells.map((others) => ({ ...others, date: '2026-05-01' })),
    );
    fc.assert(
      fc.property(fc.array(entry), (entries) => {
        const good = readTotals(entries).rows.filter(({ faults }) => faults.length === 0);
        for (const { date, totals } of good) {
          for (const [category, count] of totals) {
            expect(hitStat.parse({ date, category, count })).toEqual({ date, category, count });
          }
        }
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});
