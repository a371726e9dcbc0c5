import { isDeepStrictEqual } from 'node:util';

interface Wording {
  text: string;
  kind: string;
  options: string[];
}

/** Whether a member would see two questions as one. */
export function readsTheSame(first: Wording, second: Wording | undefined): boolean {
  return (
    first.text === second?.text &&
    first.kind === second.kind &&
    isDeepStrictEqual(first.options, second.options)
  );
}
