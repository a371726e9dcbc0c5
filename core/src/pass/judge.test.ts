import { concatBytes, hexToBytes } from '@noble/hashes/utils.js';
import { decode, encode, Tagged } from 'cborg';
import fc from 'fast-check';
import { describe, expect, it, vi } from 'vitest';
import { decodeBase45, encodeBase45 } from './base45';
import { readCode } from './code';
import { issuerMessage, writeClaims, writeCredential, writeHeader } from './credential';
import { judgeCode, replyOf, type PassState } from './judge';
import { nobleVerify } from './nobleSignatures';
import { presentCode } from './present';
import { MASK_CHOICES, passIdFrom, seriesOf, type PassIdentity } from './series';
import {
  exampleClaims,
  exampleCode,
  exampleTrust,
  issuer,
  shownAt,
  signAsDevice,
} from './testing/example';
import vectors from './testing/vectors.json';
import { DOCUMENT_KINDS } from './types';

type Fields = Map<unknown, unknown>;

const { code } = vectors.example;
const { issuedAt, expiresAt, fullName, passId } = exampleClaims;
const HOLDER = -65537;

const atSecond = (seconds: number) => new Date(seconds * 1000);
const codeOf = (bytes: Uint8Array) => `SC1:${encodeBase45(bytes)}`;

async function outcome(text: string, at = shownAt, trust = exampleTrust) {
  const { verdict, reason } = await judgeCode(text, trust, at, nobleVerify);
  return reason ?? verdict;
}

/** A code that is rightly signed, whatever `edit` does to its claims and header. */
async function edited(edit: (claims: Fields, header: Fields) => unknown) {
  const fields = [writeClaims(exampleClaims), writeHeader(issuer.keyId)];
  const [claims, header] = fields.map((bytes): Fields => decode(bytes, { useMaps: true }));
  edit(claims!, header!);
  const signature = await issuer.sign(issuerMessage(encode(header), encode(claims)));
  const credential = writeCredential(encode(header), encode(claims), signature);
  return presentCode(credential, shownAt, signAsDevice);
}

describe('time', () => {
  it.each([
    [-91, 'staleCode'],
    [-90, 'valid'],
    [89, 'valid'],
    [90, 'staleCode'],
  ])('judges a code made at second 30, %i s later: %s', async (seconds, expected) => {
    expect(await outcome(code, new Date(+shownAt + seconds * 1000))).toBe(expected);
  });

  it('tells how old or early a stale code is', async () => {
    const ageAfter = async (minutes: number) => {
      const at = new Date(+shownAt + minutes * 60_000);
      return (await judgeCode(code, exampleTrust, at, nobleVerify)).ageMinutes;
    };
    expect([await ageAfter(3), await ageAfter(-5)]).toEqual([3, -5]);
  });

  it.each([
    ['the last millisecond', expiresAt * 1000 - 1, 'valid'],
    ['the moment of expiry', expiresAt * 1000, 'passExpired'],
    ['120 s before issue', (issuedAt - 120) * 1000, 'valid'],
    ['121 s before issue', (issuedAt - 121) * 1000, 'clockWrong'],
  ])('judges a fresh code at %s', async (_, time, expected) => {
    const at = new Date(time);
    const oldList = { ...exampleTrust, issuedAt: 0 };
    expect(await outcome(await exampleCode({}, at), at, oldList)).toBe(expected);
  });

  it('knows a clock is wrong when the trust list comes from its future', async () => {
    const listAfter = (seconds: number) => ({
      ...exampleTrust,
      issuedAt: +shownAt / 1000 + seconds,
    });
    expect(await outcome(code, shownAt, listAfter(120))).toBe('valid');
    expect(await outcome(code, shownAt, listAfter(121))).toBe('clockWrong');
  });

  it('never says valid at a time that is not a number', async () => {
    expect(await outcome(code, new Date(NaN))).toBe('clockWrong');
  });
});

describe('the order of verdicts', () => {
  const withdrawn = { ...exampleTrust, withdrawn: passId };

  it('puts a withdrawal before a wrong clock and before expiry', async () => {
    expect(await outcome(code, atSecond(0), withdrawn)).toBe('withdrawn');
    expect(await outcome(code, atSecond(expiresAt), withdrawn)).toBe('withdrawn');
  });

  it('names nobody whose signature failed, withdrawn or not', async () => {
    const copied = await presentCode(readCode(code).credential, shownAt, issuer.sign);
    const judgement = await judgeCode(copied, withdrawn, shownAt, nobleVerify);
    expect(judgement).toMatchObject({ reason: 'badSignature', claims: null });
  });

  it('gives the photo for a valid code only', async () => {
    const photoAt = async (at: Date) =>
      replyOf(await judgeCode(code, exampleTrust, at, nobleVerify), '/photo').holder?.photoUrl;
    expect(await photoAt(shownAt)).toBe('/photo');
    expect(await photoAt(atSecond(expiresAt))).toBeNull();
  });
});

describe('a listed series', () => {
  const listing = (withdrawn: Uint8Array) => ({ ...exampleTrust, withdrawn });

  it('withdraws its pass, and no other', async () => {
    const trust = listing(hexToBytes('b254a4ba130a'));
    expect(await outcome(code, shownAt, trust)).toBe('withdrawn');
    expect(await outcome(await exampleCode({ kind: 'defenderId' }), shownAt, trust)).toBe('valid');
  });

  it('is the same for each of the ids that any device gets from one root', () => {
    const bytes = (length: number) => fc.uint8Array({ minLength: length, maxLength: length });
    const binding = fc.record({
      devicePublicKey: bytes(32),
      kind: fc.constantFrom(...DOCUMENT_KINDS),
    });
    const holds = fc.property(bytes(6), binding, (root, device) => {
      const ids = Array.from({ length: MASK_CHOICES }, (_, choice) =>
        passIdFrom(root, device, choice),
      );
      expect(new Set(ids.map(String)).size).toBe(MASK_CHOICES);
      const series = seriesOf({ ...exampleClaims, passId: passIdFrom(root, exampleClaims, 0) });
      for (const passId of ids) expect(seriesOf({ ...device, passId })).toEqual(series);
    });
    fc.assert(holds, { seed: 1, numRuns: 50 });
  });
});

describe('a verifier that looks passes up', () => {
  async function judgeAs(state: PassState, text = code) {
    const findPass = vi.fn(async (_: PassIdentity) => state);
    const authority = { issuedAt: 0, keys: exampleTrust.keys, findPass };
    const { verdict, reason } = await judgeCode(text, authority, shownAt, nobleVerify);
    return { verdict, reason, asked: findPass.mock.calls.map(([pass]) => pass.passId) };
  }

  it.each([
    ['inForce', 'valid', null],
    ['withdrawn', 'invalid', 'withdrawn'],
    ['unknown', 'expired', 'passExpired'],
  ] as const)('calls a pass that is %s %s', async (state, verdict, reason) => {
    expect(await judgeAs(state)).toEqual({ verdict, reason, asked: [passId] });
  });

  it.each(['inForce', 'withdrawn', 'unknown'] as const)(
    'refuses a forgery of one that is %s',
    async (state) => {
      const copied = await presentCode(readCode(code).credential, shownAt, issuer.sign);
      expect(await judgeAs(state, copied)).toMatchObject({
        verdict: 'invalid',
        reason: 'badSignature',
      });
    },
  );
});

describe('structure', () => {
  it('ignores white space around a code', async () => {
    expect(await outcome(`\uFEFF ${code}\r\n${' '.repeat(3000)}`)).toBe('valid');
    expect(await outcome('')).toBe('notOurs');
  });

  it.each<[string, Parameters<typeof edited>[0]]>([
    ['an unknown rank', (claims) => claims.set(HOLDER, [0, fullName, 999, null])],
    ['a claim added later', (claims) => claims.set('next', [1.5, new Tagged(1, 2), 2n ** 63n])],
    ['a header added later', (_, header) => header.set(99, 'x')],
  ])('accepts %s', async (_, edit) => {
    expect(await outcome(await edited(edit))).toBe('valid');
  });

  it.each<[string, Parameters<typeof edited>[0]]>([
    ['a life over 72 hours', (claims) => claims.set(4, expiresAt + 1)],
    ['no expiry', (claims) => claims.delete(4)],
    ['a fractional time', (claims) => claims.set(4, expiresAt - 0.5)],
    ['a tagged time', (claims) => claims.set(4, new Tagged(1, expiresAt))],
    ['a short pass id', (claims) => claims.set(7, passId.slice(1))],
    ['no device key', (claims) => claims.set(8, new Map())],
    ['an unknown kind', (claims) => claims.set(HOLDER, [2, fullName, 3, null])],
    ['a name that is no text', (claims) => claims.set(HOLDER, [0, 7, 3, null])],
    ['a short photo hash', (claims) => claims.set(HOLDER, [0, fullName, 3, passId])],
    ['over 2,000 characters', (claims) => claims.set(99, new Uint8Array(1100))],
    ['another algorithm', (_, header) => header.set(1, -7)],
    ['a long key id', (_, header) => header.set(4, passId)],
  ])('refuses %s, though it is signed', async (_, edit) => {
    expect(await outcome(await edited(edit))).toBe('malformed');
  });

  it('refuses every other way to write the unsigned wrapping', async () => {
    const { credential, minute, proof } = readCode(code);
    const [first, second, third] = [credential, minute, proof].map((item) => encode(item));
    const eightBytes = (head: number, write: (view: DataView) => void) => {
      const bytes = Uint8Array.of(head, 0, 0, 0, 0, 0, 0, 0, 0);
      write(new DataView(bytes.buffer, 1));
      return bytes;
    };
    const wrap = (head: number, time: Uint8Array, ...tail: number[]) =>
      outcome(
        codeOf(concatBytes(Uint8Array.of(head), first!, time, third!, Uint8Array.from(tail))),
      );

    expect(await wrap(0x83, second!)).toBe('valid');
    const others = await Promise.all([
      wrap(0x83, second!, 0),
      wrap(0x84, second!, 0),
      wrap(0x9f, second!, 0xff),
      wrap(
        0x83,
        eightBytes(0xfb, (view) => view.setFloat64(0, minute)),
      ),
      wrap(
        0x83,
        eightBytes(0x1b, (view) => view.setUint32(4, minute)),
      ),
    ]);
    expect(new Set(others)).toEqual(new Set(['malformed']));
  });

  it('survives the deepest nesting and the largest lengths that fit', async () => {
    expect(await outcome(codeOf(new Uint8Array(1300).fill(0x81)))).toBe('malformed');
    expect(await outcome(codeOf(Uint8Array.of(0x9a, 255, 255, 255, 255)))).toBe('malformed');
  });

  it('never calls a code valid once any byte is changed', async () => {
    const bytes = decodeBase45(code.slice(4))!;
    const flips = fc.sample(fc.integer({ min: 1, max: 255 }), { seed: 1, numRuns: bytes.length });
    for (const [place, flip] of flips.entries()) {
      const changed = codeOf(bytes.map((byte, at) => (at === place ? byte ^ flip : byte)));
      expect((await judgeCode(changed, exampleTrust, shownAt, nobleVerify)).claims).toBeNull();
    }
  }, 60_000);

  it('carries any name through unchanged', async () => {
    const names = fc.string({ unit: 'grapheme', maxLength: 60 });
    const property = fc.asyncProperty(names, async (name) => {
      const text = await exampleCode({ fullName: name });
      const { claims } = await judgeCode(text, exampleTrust, shownAt, nobleVerify);
      expect(claims).toEqual({ ...exampleClaims, fullName: name });
    });
    const examples: [string][] = [["Ґудзь-Лук'яненко Мар’яна Єлисеївна"], ['Вʼюн Ївга']];
    await fc.assert(property, { seed: 1, numRuns: 15, examples });
  }, 60_000);
});
