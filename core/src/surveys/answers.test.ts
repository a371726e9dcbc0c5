import { describe, expect, it } from 'vitest';
import { acceptAnswers, addToTally, type Answers } from './answers';

const questions = [
  { id: 'single', kind: 'single', options: ['a', 'b'] },
  { id: 'multi', kind: 'multi', options: ['a', 'b', 'c'] },
  { id: 'scale', kind: 'scale', options: [] },
  { id: 'text', kind: 'text', options: [] },
] as const;

const fit = { single: [1], multi: [0, 2], scale: 5 };

describe('accepting answers', () => {
  it('stores equal opinions alike', () => {
    expect(acceptAnswers(questions, { ...fit, multi: [2, 0, 2], text: '  ' })).toEqual(fit);
    expect(acceptAnswers(questions, { ...fit, text: ' Добре\n' })).toEqual({
      ...fit,
      text: 'Добре',
    });
  });

  it.each<[string, Answers]>([
    ['two options for a single choice', { ...fit, single: [0, 1] }],
    ['no option', { ...fit, multi: [] }],
    ['an option that does not exist', { ...fit, multi: [3] }],
    ['a point under the scale', { ...fit, scale: 0 }],
    ['a point over the scale', { ...fit, scale: 6 }],
    ['text for a scale', { ...fit, scale: '3' }],
    ['a number for a text', { ...fit, text: 3 }],
    ['too long a text', { ...fit, text: 'я'.repeat(1001) }],
    ['a question left out', { single: [0], multi: [0] }],
    ['a question that was not asked', { ...fit, userId: 'someone' }],
  ])('refuses %s', (_, answers) => {
    expect(acceptAnswers(questions, answers)).toBeNull();
  });
});

it('tallies each option and each point of the scale, and no text', () => {
  const first = addToTally({}, questions, fit);
  const second = addToTally(first, questions, { single: [1], multi: [0], scale: 1, text: '1' });
  expect(second).toEqual({ single: [0, 2], multi: [2, 0, 1], scale: [1, 0, 0, 0, 1], text: [] });
});
