import { create } from 'zustand';

export interface Question {
  title: string;
  message?: string;
  /** Names the action: "Delete", not "OK". */
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

interface OpenQuestion extends Question {
  answer: (confirmed: boolean) => void;
}

export const useOpenQuestion = create<{ question: OpenQuestion | null }>(() => ({
  question: null,
}));

/** Answers no to the open question, if there is one. */
export function withdrawQuestion(): void {
  useOpenQuestion.getState().question?.answer(false);
}

/** Asks in a dialog of the app's own, since `Alert` does nothing in a browser. */
export function askToConfirm(question: Question): Promise<boolean> {
  withdrawQuestion();
  return new Promise((resolve) => {
    const answer = (confirmed: boolean) => {
      useOpenQuestion.setState({ question: null });
      resolve(confirmed);
    };
    useOpenQuestion.setState({ question: { ...question, answer } });
  });
}
