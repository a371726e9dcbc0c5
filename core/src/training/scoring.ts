export interface Mark {
  /** Per cent, rounded down, so a failing score never shows as the pass mark. */
  score: number;
  correctCount: number;
  questionCount: number;
  passed: boolean;
}

/** An answer is right only if it is exactly the set of right options. */
export function markTest(
  questions: readonly { id: string; correct: readonly number[] }[],
  answers: Record<string, readonly number[]>,
  passPercent: number,
): Mark {
  const questionCount = questions.length;
  const correctCount = questions.filter(({ id, correct }) =>
    isSameSet(correct, answers[id] ?? []),
  ).length;
  return {
    score: Math.floor((correctCount * 100) / questionCount),
    correctCount,
    questionCount,
    passed: correctCount * 100 >= passPercent * questionCount,
  };
}

function isSameSet(first: readonly number[], second: readonly number[]): boolean {
  return (
    first.every((item) => second.includes(item)) && second.every((item) => first.includes(item))
  );
}
