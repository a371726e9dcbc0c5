import fc from 'fast-check';
import { expect, test } from 'vitest';
import { DIGEST_LENGTH, digestOf } from './digest';

const record = fc.dictionary(fc.stringMatching(/^[a-z]{1,8}$/), fc.jsonValue({ maxDepth: 2 }));

test('a value keeps its digest through JSON, whatever the order of its keys', () => {
  fc.assert(
    fc.property(record, (value) => {
      const received = JSON.parse(JSON.stringify(value));
      const reordered = Object.fromEntries(Object.entries(received).reverse());
      expect(digestOf(reordered)).toBe(digestOf({ ...value, notSent: undefined }));
      expect(digestOf(value)).toHaveLength(DIGEST_LENGTH);
    }),
    { seed: 1 },
  );
});

test('a change deep inside gives another digest', () => {
  fc.assert(
    fc.property(record, fc.string(), (value, text) => {
      const around = (inner: unknown) => digestOf({ ...value, Events: [{ inner }] });
      expect(new Set([text, `${text} `, null].map(around)).size).toBe(3);
    }),
    { seed: 1 },
  );
});
