export const QUESTION_KINDS = ['single', 'multi', 'scale', 'text'] as const;
export type QuestionKind = (typeof QUESTION_KINDS)[number];

export const SCALE_POINTS: readonly number[] = [1, 2, 3, 4, 5];
export const MAX_TEXT_ANSWER = 1000;

/** The chosen options' indexes, a point of the scale, or text. */
export type Answer = number[] | number | string;
export type Answers = Record<string, Answer>;

interface Question {
  id: string;
  kind: QuestionKind;
  options: readonly string[];
}

export function hasOptions(kind: QuestionKind): boolean {
  return kind === 'single' || kind === 'multi';
}

/** Every question needs an answer, except a text. */
export function isFitAnswer(question: Question, answer: Answer | undefined): boolean {
  switch (question.kind) {
    case 'text':
      return (
        answer === undefined || (typeof answer === 'string' && answer.length <= MAX_TEXT_ANSWER)
      );
    case 'scale':
      return typeof answer === 'number' && SCALE_POINTS.includes(answer);
    case 'single':
    case 'multi':
      return (
        Array.isArray(answer) &&
        (question.kind === 'single' ? answer.length === 1 : answer.length >= 1) &&
        answer.every((index) => question.options[index] !== undefined)
      );
  }
}

/**
 * The answers as they are stored, or null if they do not fit the questions. Equal opinions are
 * stored alike: the order in which options were ticked is dropped, and so is blank text.
 */
export function acceptAnswers(questions: readonly Question[], answers: Answers): Answers | null {
  const asked = new Set(questions.map(({ id }) => id));
  if (Object.keys(answers).some((id) => !asked.has(id))) return null;

  const accepted: Answers = {};
  for (const question of questions) {
    const answer = answers[question.id];
    if (!isFitAnswer(question, answer)) return null;
    if (Array.isArray(answer)) accepted[question.id] = [...new Set(answer)].sort((a, b) => a - b);
    else if (typeof answer === 'number') accepted[question.id] = answer;
    else if (answer?.trim()) accepted[question.id] = answer.trim();
  }
  return accepted;
}

/** By question id, how many chose each option or each point of the scale. */
export type Tally = Record<string, number[]>;

export function addToTally(tally: Tally, questions: readonly Question[], answers: Answers): Tally {
  return Object.fromEntries(
    questions.map(({ id, kind, options }) => {
      const choices = kind === 'scale' ? SCALE_POINTS : [...options.keys()];
      const chosen = [answers[id]].flat();
      const counts = choices.map(
        (choice, place) => (tally[id]?.[place] ?? 0) + Number(chosen.includes(choice)),
      );
      return [id, counts];
    }),
  );
}
