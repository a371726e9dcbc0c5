import { SIGN_IN_CODE_MINUTES as MINUTES } from '@companion/core/api/account';
import type { Bilingual, Language } from '@companion/core/people/language';
import type { Letter } from '../platform/mail';

const WORDING = {
  signIn: {
    subject: { uk: 'Код для входу', en: 'Your sign-in code' },
    ifUnasked: {
      uk: 'Якщо ви не просили код, нічого не робіть.',
      en: 'If you did not ask for it, do nothing.',
    },
  },
  confirmation: {
    subject: { uk: 'Код підтвердження', en: 'Your confirmation code' },
    ifUnasked: {
      uk: 'Якщо ви не просили код, вашим пристроєм користується хтось інший: повідомте свою частину.',
      en: 'If you did not ask for it, someone else is using a device of yours: tell your unit.',
    },
  },
} satisfies Record<string, Record<string, Bilingual>>;

export function codeLetter(
  purpose: keyof typeof WORDING,
  to: string,
  code: string,
  language: Language,
): Letter {
  const { subject, ifUnasked } = WORDING[purpose];
  const opening = {
    uk: `Ваш код: ${code}\n\nВін діє ${MINUTES} хвилин. Нікому його не повідомляйте.`,
    en: `Your code: ${code}\n\nIt lasts ${MINUTES} minutes. Tell it to nobody.`,
  };
  return { to, subject: subject[language], text: `${opening[language]}\n${ifUnasked[language]}\n` };
}
