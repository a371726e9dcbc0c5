import { decode, Token, Tokenizer, Type, type DecodeOptions } from 'cborg';

const STRICT: DecodeOptions = {
  strict: true,
  allowIndefinite: false,
  allowBigInt: true,
  allowUndefined: true,
  rejectDuplicateMapKeys: true,
  rejectInvalidUtf8: true,
  useMaps: true,
};

/**
 * No field of a pass is a float or carries a tag, but a claim added later may. Both are read as
 * values that no field accepts; left alone, 1.0 would pass for 1 and any tag would fail the code.
 */
class PassTokenizer extends Tokenizer {
  override next(): Token {
    const token = super.next();
    if (token.type === Type.float) return new Token(Type.float, { float: token.value });
    if (token.type === Type.tag) return new Token(Type.array, 1);
    return token;
  }
}

/** One CBOR item with nothing after it. This and the readers below throw on anything else. */
export function readCbor(bytes: Uint8Array): unknown {
  return decode(bytes, { tokenizer: new PassTokenizer(bytes, STRICT), ...STRICT });
}

export function asBytes(value: unknown, length?: number): Uint8Array {
  if (value instanceof Uint8Array && (length === undefined || value.length === length))
    return value;
  throw new TypeError(`Expected ${length ?? 'some'} bytes`);
}

export function asTuple(value: unknown, length: number): unknown[] {
  if (Array.isArray(value) && value.length === length) return value;
  throw new TypeError(`Expected an array of ${length}`);
}

export function asMap(value: unknown): ReadonlyMap<unknown, unknown> {
  if (value instanceof Map) return value;
  throw new TypeError('Expected a map');
}

export function asUnsigned(value: unknown): number {
  if (typeof value === 'number' && value >= 0) return value;
  throw new TypeError('Expected an unsigned integer');
}

export function asText(value: unknown): string {
  if (typeof value === 'string') return value;
  throw new TypeError('Expected text');
}
