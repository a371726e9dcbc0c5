import { limitMarks } from '../text/marks';

export const MAX_TEXT_LENGTH = 2000;

// Control characters, halves of a broken emoji, and marks that reverse the text after them. A whole
// pair is matched to be kept: React Native's Babel preset mistranslates lone halves under /u.
const PAIR_OR_UNPRINTABLE =
  /([\uD800-\uDBFF][\uDC00-\uDFFF])|[\0-\x08\x0B-\x1F\x7F-\x9F\uD800-\uDFFF\u202A-\u202E\u2066-\u2069]/g;
const VISIBLE = /[^\s\u00AD\u200B-\u200F\u2060\u2800\u3164]/;

/** Typed text as it is stored. Text with nothing visible in it becomes empty. */
export function tidyText(text: string): string {
  const printable = text.replace(/\r\n?/g, '\n').replace(PAIR_OR_UNPRINTABLE, '$1');
  // Normalising splits a few marks in two, so their runs are cut once more.
  const tidy = limitMarks(limitMarks(printable).normalize('NFC')).trim();
  return VISIBLE.test(tidy) ? tidy : '';
}
