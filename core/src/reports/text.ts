export const MAX_TEXT_LENGTH = 2000;

// Control characters, halves of a broken emoji, and marks that reverse the text after them.
const UNPRINTABLE = /[\0-\x08\x0B-\x1F\x7F-\x9F\uD800-\uDFFF\u202A-\u202E\u2066-\u2069]/gu;
const VISIBLE = /[^\s\u00AD\u200B-\u200F\u2060\u2800\u3164]/;

/** Typed text as it is stored. Text with nothing visible in it becomes empty. */
export function tidyText(text: string): string {
  const tidy = text.replace(/\r\n?/g, '\n').replace(UNPRINTABLE, '').normalize('NFC').trim();
  return VISIBLE.test(tidy) ? tidy : '';
}
