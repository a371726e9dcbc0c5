import fc from 'fast-check';
import { afterAll, test } from 'vitest';
import { scratchFolder } from './testing/files';
import { importProperties } from './testing/fuzz';

const folder = scratchFolder();
const properties = importProperties(folder);
afterAll(folder.remove);

test.each([
  ['cell', 3000],
  ['csv', 500],
  ['xlsx', 150],
  ['json', 200],
] as const)('damaged %s input is read soundly or refused with a cause', (parser, numRuns) =>
  fc.assert(properties[parser] as fc.IAsyncProperty<unknown>, { seed: 20270106, numRuns }),
);
