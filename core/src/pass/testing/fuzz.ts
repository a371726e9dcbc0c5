import { encode } from 'cborg';
import fc from 'fast-check';
import { decodeBase45, encodeBase45 } from '../base45';
import { readCode, writeCode } from '../code';
import { readCredential, writeCredential } from '../credential';
import { judgeCode } from '../judge';
import { photoCodeOf, readPhotoCode } from '../photo';
import { cleanScan } from '../scannedText';
import { isWithdrawn, MalformedTrustList, openTrustList } from '../trust';
import { PASS_ID_BYTES, type Verify } from '../types';
import { exampleTrust, shownAt } from './example';
import vectors from './vectors.json';

type Edit = [place: number, removed: number, inserted: number[]];

const edits = fc.array(
  fc.tuple(
    fc.noBias(fc.nat()),
    fc.nat(2),
    fc.array(fc.noBias(fc.nat(255)), { maxLength: 2 }),
  ) satisfies fc.Arbitrary<Edit>,
  { minLength: 1, maxLength: 3 },
);

function applyEdits(original: Iterable<number>, changes: Edit[]): number[] {
  const values = [...original];
  for (const [place, removed, inserted] of changes) {
    values.splice(place % (values.length + 1), removed, ...inserted);
  }
  return values;
}

export function damagedBytes(bytes: Uint8Array): fc.Arbitrary<Uint8Array> {
  return edits.map((changes) => Uint8Array.from(applyEdits(bytes, changes)));
}

export function damagedText(text: string): fc.Arbitrary<string> {
  return damagedBytes(new TextEncoder().encode(text)).map((bytes) => String.fromCharCode(...bytes));
}

const anyText = fc.string({ unit: 'binary' });

/** Damage at each layer with the layers around it left sound, so that every reader is reached. */
function codes(): fc.Arbitrary<string> {
  const { code } = vectors.example;
  const presentation = readCode(code);
  const { header, payload, signature } = readCredential(presentation.credential);
  const around = (credential: Uint8Array) => writeCode({ ...presentation, credential });
  const wrapped = (bytes: Uint8Array) => `SC1:${encodeBase45(bytes)}`;
  return fc.oneof(
    anyText.map((text) => `SC1:${text}`),
    damagedText(code),
    fc.uint8Array().map(wrapped),
    damagedBytes(decodeBase45(code.slice(4))!).map(wrapped),
    damagedBytes(presentation.credential).map(around),
    damagedBytes(header).map((bytes) => around(writeCredential(bytes, payload, signature))),
    damagedBytes(payload).map((bytes) => around(writeCredential(header, bytes, signature))),
    fc.jsonValue().map((value) => around(writeCredential(header, encode(value), signature))),
  );
}

/** No text throws, and only the original shows a holder. */
export function codeProperty(verify: Verify): fc.IAsyncProperty<[string]> {
  return fc.asyncProperty(codes(), async (text) => {
    const { verdict, claims } = await judgeCode(text, exampleTrust, shownAt, verify);
    if (cleanScan(text) === vectors.example.code) return verdict === 'valid';
    return verdict === 'invalid' && claims === null;
  });
}

/** No text throws, and what is read is exactly what was written. */
export function photoCodeProperty(): fc.IProperty<[string]> {
  const samples = [30, 899, 900].map((length) => Uint8Array.from({ length }, (_, at) => at * 31));
  const texts = fc.oneof(
    anyText.map((text) => `SP1:${text}`),
    ...samples.map((portrait) => damagedText(photoCodeOf(portrait))),
  );
  return fc.property(texts, (text) => {
    const portrait = readPhotoCode(text);
    return portrait === null || photoCodeOf(portrait) === cleanScan(text);
  });
}

/** A list is refused with its own error, or every id in it is found. */
export function trustListProperty(): fc.IProperty<[unknown]> {
  const { trust } = vectors;
  const field = (text: string) =>
    fc.oneof({ weight: 4, arbitrary: fc.constant(text) }, damagedText(text), fc.jsonValue());
  const [first] = trust.keys;
  const key = fc.record({ id: field(first!.id), publicKey: field(first!.publicKey) });
  const lists = fc.oneof(fc.jsonValue(), {
    weight: 4,
    arbitrary: fc.record({
      issuedAt: field(trust.issuedAt),
      keys: fc.oneof({ weight: 4, arbitrary: fc.array(key, { maxLength: 2 }) }, fc.jsonValue()),
      withdrawn: field(trust.withdrawn),
    }),
  });
  return fc.property(lists, (list: unknown) => {
    try {
      const opened = openTrustList(list);
      const ids = Array.from({ length: opened.withdrawn.length / PASS_ID_BYTES }, (_, index) =>
        opened.withdrawn.subarray(index * PASS_ID_BYTES, (index + 1) * PASS_ID_BYTES),
      );
      return Number.isInteger(opened.issuedAt) && ids.every((id) => isWithdrawn(opened, id));
    } catch (error) {
      return error instanceof MalformedTrustList;
    }
  });
}
