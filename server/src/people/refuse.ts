import type { Bilingual } from '@companion/core/people/language';
import { ApiError } from '../platform/errors';

const REFUSALS = {
  ownRecord: {
    status: 403,
    uk: 'Власний запис змінити не можна. Зверніться до іншого офіцера',
    en: 'You cannot change your own record. Ask another reviewer',
  },
  ownProposal: {
    status: 403,
    uk: 'Вашу пропозицію має підтвердити інший офіцер',
    en: 'Another reviewer must confirm your proposal',
  },
  powersEnded: {
    status: 403,
    uk: 'Ви більше не маєте повноважень у цій частині',
    en: 'You no longer have a reviewer’s powers in this unit',
  },
  idTaken: {
    status: 409,
    uk: 'Іншу зміну з цим ідентифікатором уже надіслано',
    en: 'A different change has already been sent with this id',
  },
  nothingToChange: {
    status: 409,
    uk: 'У записі вже саме так',
    en: 'The record already says this',
  },
  noDocument: {
    status: 409,
    uk: 'Ця людина не має військового документа',
    en: 'This person has no military document',
  },
  noDefenderId: {
    status: 409,
    uk: 'Ця людина не має ID захисника',
    en: 'This person has no defender’s ID',
  },
  secondRecord: {
    status: 409,
    uk: 'Людина з такою адресою й датою народження вже має інший запис. Зверніться до оператора',
    en: 'Someone with this address and birth date already has another record. Ask the operator',
  },
  photoGone: {
    status: 409,
    uk: 'Цього фото вже немає на сервері. Виберіть його ще раз',
    en: 'The server no longer has this photo. Choose it again',
  },
  badPhoto: {
    status: 400,
    uk: 'Потрібне ціле, чітке фото у форматі JPEG, PNG, WebP або TIFF: від 64 пікселів з кожного боку й до 64 мегапікселів',
    en: 'Use a whole, clear JPEG, PNG, WebP or TIFF photo, from 64 pixels a side up to 64 megapixels',
  },
  applied: { status: 409, uk: 'Цю зміну вже внесено', en: 'This change has already been made' },
  declined: { status: 409, uk: 'Цю пропозицію відхилено', en: 'This proposal was declined' },
  withdrawn: { status: 409, uk: 'Цю пропозицію відкликано', en: 'This proposal was withdrawn' },
  lapsed: {
    status: 409,
    uk: 'Пропозиція втратила чинність: запис змінився або її автор більше не має повноважень',
    en: 'This proposal has lapsed: the record has changed, or its author has lost their powers',
  },
} satisfies Record<string, Bilingual & { status: number }>;

export function refuse(code: keyof typeof REFUSALS): ApiError {
  const { status, ...text } = REFUSALS[code];
  return new ApiError(status, code, text);
}
