// A spreadsheet set to Ukrainian splits a line at semicolons, so a cell can also start after one.
const UNGUARDED = /(^|;)(?='*[=+\-@＝＋－＠])/g;
const GUARDED = /(^|;)'(?='*[=+\-@＝＋－＠])/g;

/** Puts an apostrophe before whatever a spreadsheet would run. */
export function guardFormula(text: string): string {
  return text.replace(UNGUARDED, "$1'");
}

export function unguardFormula(text: string): string {
  return text.replace(GUARDED, '$1');
}
