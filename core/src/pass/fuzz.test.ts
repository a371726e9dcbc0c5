import fc from 'fast-check';
import { describe, it } from 'vitest';
import { nobleVerify } from './nobleSignatures';
import { codeProperty, photoCodeProperty, trustListProperty } from './testing/fuzz';

// `npm run bench -- fuzzPass` runs the same properties on 750,000 inputs.
describe('damaged input', { timeout: 60_000 }, () => {
  const runs = { seed: 1, numRuns: 1500 };

  it('never passes for a code', () => fc.assert(codeProperty(nobleVerify), runs));
  it('is read as a photo code only if it is one', () => fc.assert(photoCodeProperty(), runs));
  it('is refused as a trust list, or works as one', () => fc.assert(trustListProperty(), runs));
});
