import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { markTest } from './scoring';

function mark(right: number, total: number, passPercent: number) {
  const questions = Array.from({ length: total }, (_, at) => ({ id: `q${at}`, correct: [1] }));
  const answers = Object.fromEntries(questions.map(({ id }, at) => [id, [at < right ? 1 : 0]]));
  return markTest(questions, answers, passPercent);
}

describe('marking a test', () => {
  it.each([
    { right: 6, total: 10, passPercent: 70, score: 60, passed: false },
    { right: 7, total: 10, passPercent: 70, score: 70, passed: true },
    { right: 16, total: 23, passPercent: 70, score: 69, passed: false },
    // In floating point, 29 / 50 * 100 is just under 58.
    { right: 29, total: 50, passPercent: 58, score: 58, passed: true },
  ])('$right of $total against $passPercent%', ({ right, total, passPercent, score, passed }) => {
    expect(mark(right, total, passPercent)).toMatchObject({ score, passed, correctCount: right });
  });

  it.each([
    { chosen: [2, 0], passed: true },
    { chosen: [0], passed: false },
    { chosen: [0, 0], passed: false },
    { chosen: [0, 1, 2], passed: false },
    { chosen: [], passed: false },
  ])('needs the exact set of options: $chosen', ({ chosen, passed }) => {
    expect(markTest([{ id: 'q', correct: [0, 2] }], { q: chosen }, 100).passed).toBe(passed);
  });

  it('counts a question left out as wrong', () => {
    expect(markTest([{ id: 'q', correct: [0] }], {}, 1).correctCount).toBe(0);
  });

  it('shows a score at or over the pass mark exactly when the test is passed', () => {
    const upTo = (max: number) => fc.integer({ min: 1, max });
    fc.assert(
      fc.property(fc.nat(50), upTo(50), upTo(100), (right, total, passPercent) => {
        const { score, passed } = mark(right, total, passPercent);
        expect(score >= passPercent).toBe(passed);
      }),
      { seed: 1, numRuns: 1000 },
    );
  });
});
