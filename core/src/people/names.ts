export interface PersonName {
  lastName: string;
  firstName: string;
  patronymic: string | null;
}

/** Surname, first name, patronymic: the order of official documents. */
export function fullNameOf({ lastName, firstName, patronymic }: PersonName): string {
  return patronymic ? `${lastName} ${firstName} ${patronymic}` : `${lastName} ${firstName}`;
}

/** The form in which two texts are compared: one case, one apostrophe, single spaces. */
export function foldForMatching(text: string): string {
  return text
    .normalize('NFC')
    .toLowerCase()
    .replace(/[’ʼ‘`´]/g, "'")
    .replace(/\s+/g, ' ')
    .trim();
}
