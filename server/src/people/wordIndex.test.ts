import fc from 'fast-check';
import { expect, test } from 'vitest';
import { WordIndex } from './wordIndex';

const word = fc.string({ unit: fc.constantFrom('а', 'б', '1'), minLength: 1, maxLength: 4 });
const words = fc.array(word, { minLength: 1, maxLength: 3 });

test('the index finds what reading every entry finds, from any match onward', () => {
  fc.assert(
    fc.property(fc.array(words, { minLength: 40 }), words, fc.nat(3), (entries, starts, seen) => {
      const index = new WordIndex();
      entries.forEach((entry, at) => index.add(`#${at}`, entry.join(' ')));
      const matches = entries.flatMap((entry, at) =>
        starts.every((start) => entry.some((each) => each.startsWith(start))) ? [`#${at}`] : [],
      );
      const passed = matches.slice(0, seen);
      expect([...passed, ...index.find(starts, 2, passed.at(-1))].flat()).toEqual(matches);
    }),
    { seed: 13 },
  );
});
