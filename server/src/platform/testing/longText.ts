import { vi } from 'vitest';
import { OVERLONG } from './spoil';

const WORK_ON_TEXT = [
  'normalize',
  'replace',
  'replaceAll',
  'split',
  'toLowerCase',
  'toUpperCase',
] as const;
const FIXED_FORMATS = ['uuid', 'date', 'date-time'];

/** Gives the result, and which methods met overlong text or normalised a long run of marks. */
export async function costlyWorkIn<Result>(
  act: () => Promise<Result>,
): Promise<[Result, string[]]> {
  const spies = WORK_ON_TEXT.map((method) => vi.spyOn(String.prototype, method));
  const met = spies.map(({ mock }) => mock.contexts as string[]);
  const result = await act().finally(() => spies.forEach((spy) => spy.mockRestore()));
  const costly = WORK_ON_TEXT.filter((method, at) =>
    met[at].some(
      (text) => text.length > OVERLONG || (method === 'normalize' && /\p{M}{30}/u.test(text)),
    ),
  );
  return [result, costly];
}

/** The places in a JSON Schema where text of any length is allowed. */
export function unboundedTextsIn(schema: unknown, path = ''): string[] {
  if (typeof schema !== 'object' || schema === null) return [];
  const { type, format } = schema as { type?: unknown; format: string };
  if (type === 'string') {
    const isBounded = ['maxLength', 'enum', 'const'].some((key) => key in schema);
    return isBounded || FIXED_FORMATS.includes(format) ? [] : [path];
  }
  return Object.entries(schema).flatMap(([key, part]) => unboundedTextsIn(part, `${path}/${key}`));
}
