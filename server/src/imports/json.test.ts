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
