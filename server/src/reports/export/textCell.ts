import { guardFormula } from '../../imports/formulas';

const MONTHS =
  'січ|лют|бер|кві|тра|чер|лип|сер|вер|жов|лис|гру|jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec';
/** The words that Excel takes as part of a number, a date or a time. */
const WORD_OF_A_VALUE = new RegExp(`^(?:(?:${MONTHS}).*|[eе]|[ap]m?|грн|р)$`, 'i');
const TRUTH_VALUE = /^(true|false|істина|хибність)$/i;

function readsAsValue(text: string): boolean {
  const words = text.match(/\p{L}+/gu) ?? [];
  return (
    TRUTH_VALUE.test(text) || (/\d/.test(text) && words.every((word) => WORD_OF_A_VALUE.test(word)))
  );
}

/**
 * Text that a spreadsheet neither runs nor converts: «00100001» would lose its zeros, and the order
 * «12/3» would become a date. CSV has no types, so such text gets a leading apostrophe.
 */
export function textCell(text: string | null | undefined): string {
  // A spreadsheet that expects the other separator ignores our quoting, and starts cells mid-text.
  const guarded = (text ?? '')
    .split(/(?<=[,\n"])/)
    .map(guardFormula)
    .join('');
  return !guarded.startsWith("'") && readsAsValue(guarded) ? `'${guarded}` : guarded;
}
