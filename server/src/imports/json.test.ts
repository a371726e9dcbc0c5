import { afterAll, expect, test } from 'vitest';
import { readJsonArray } from './json';
import { scratchFolder } from './testing/files';

const folder = scratchFolder();
afterAll(folder.remove);
const read = (text: string) => readJsonArray(folder.write('list.json', text), 'utf-8');

test('a byte-order mark is dropped, and a bare NaN is null', async () => {
  expect(await read('\uFEFF[NaN, "NaN \\" NaN"]')).toEqual([null, 'NaN " NaN']);
});

test.each([
  ['[\n{"a": 1}\n{"a": 2}]', /^list.json is not valid JSON: .* on line 3\.$/],
  ['[\n1,\n]', /^list.json is not valid JSON: Unexpected token '\]'.*\.$/],
  ['{"a": 1}', /must hold a JSON array/],
])('%j is refused in one line', async (text, message) => {
  await expect(read(text)).rejects.toThrow(message);
});

test('runs of combining marks are cut, in names and in texts, however they are spelled', async () => {
  const cut = `x${'\u0301'.repeat(4)}`;
  const file = `[{"x${'\u0301'.repeat(99)}": ["x${'\\u0301'.repeat(99)}"]}]`;
  expect(await read(file)).toEqual([{ [cut]: [cut] }]);
});

test.each(['\u0301\u0323', '\\u0301'])('an overlong text is refused (%#)', async (unit) => {
  await expect(read(`[\n"a${unit.repeat(250_000)}"]`)).rejects.toThrow('line 2: a text is longer');
});
