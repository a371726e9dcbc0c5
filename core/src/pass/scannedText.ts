import { MAX_CODE_LENGTH } from './code';

/** More than any QR holds, with whatever a scanner puts around it. */
export const MAX_SCAN_LENGTH = 10_000;
const MAX_SCANNER_PREFIX = 16;

const MARKS = { 'SC1:': 'document', 'SP1:': 'photo', 'SL1:': 'listFrame' } as const;
const MARK_LENGTH = 4;
export type ScanKind = (typeof MARKS)[keyof typeof MARKS] | 'foreign';

// A scanner presses the keys of a US keyboard, and the computer's layout says what they type.
const KEYS = 'QWERTYUIOPASDFGHJKL:ZXCVBNM./$';
const UKRAINIAN = 'ЙЦУКЕНГШЩЗФІВАПРОЛДЖЯЧСМИТЬЮ.;';
const RUSSIAN = 'ЙЦУКЕНГШЩЗФЫВАПРОЛДЖЯЧСМИТЬЮ.;';

/** For each layout, from what was typed, with Caps Lock on or off, to what was meant. */
const LAYOUTS = [KEYS, UKRAINIAN, RUSSIAN].map((layout) => {
  const typed = [...(layout + layout.toLowerCase())];
  return new Map(typed.map((character, at) => [character, KEYS.charAt(at % KEYS.length)]));
});
const ANY_MARK = new RegExp(Object.keys(MARKS).join('|'));

function retype(text: string, layout: ReadonlyMap<string, string>): string {
  return Array.from(text, (character) => layout.get(character) ?? character).join('');
}

function isPadding(character: string): boolean {
  return character < ' ' || (character >= '\x7f' && character <= '\x9f') || !character.trim();
}

/** Without the white space and control characters at either end. */
export function trimScan(text: string): string {
  // A pattern anchored at the end would take quadratic time on a long run of spaces.
  let [start, end] = [0, text.length];
  while (start < end && isPadding(text.charAt(start))) start++;
  while (end > start && isPadding(text.charAt(end - 1))) end--;
  return text.slice(start, end);
}

/** What a clean text claims to be, sound or not. */
export function kindOfScan(text: string): ScanKind {
  return MARKS[text.slice(0, MARK_LENGTH) as keyof typeof MARKS] ?? 'foreign';
}

/**
 * The text of one of our QRs, from what a hand scanner typed for it: undoes Caps Lock, a Ukrainian
 * or Russian layout, and the scanner's own prefix. Any other text is only trimmed.
 */
export function cleanScan(typed: string): string {
  const text = trimScan(typed);
  if (kindOfScan(text) !== 'foreign') return text;

  const opening = text.slice(0, MAX_SCANNER_PREFIX + MARK_LENGTH);
  for (const layout of LAYOUTS) {
    const start = retype(opening, layout).search(ANY_MARK);
    // One character past the limit is enough for every reader to refuse it.
    if (start >= 0) return retype(text.slice(start, start + MAX_CODE_LENGTH + 1), layout);
  }
  return text;
}
