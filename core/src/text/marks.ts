const MAX_MARKS_IN_A_ROW = 4;
const RUN_OF_MARKS = /\p{M}+/gu;

/**
 * Cuts each run of combining marks to a length that writing needs. Normalising text and shaping it
 * for print both take time that grows with the square of a run, so this comes before either.
 */
export function limitMarks(text: string): string {
  return text.replace(RUN_OF_MARKS, (run) => Array.from(run).slice(0, MAX_MARKS_IN_A_ROW).join(''));
}
