// Contact lists wrap a copied number in invisible direction marks.
const DECORATION = /[\s().\-\u2010-\u2015\u2212\u200B-\u200F\u202A-\u202E\u2066-\u2069]/g;
const UKRAINIAN = /^(?:(?:\+|00)?3800?|80|0)?([3-9]\d{8})$/;
const FOREIGN = /^(?:\+|00)(?!380)([1-9]\d{7,14})$/;

/** A number as people type it, in E.164, or null. Without a country code it is Ukrainian. */
export function normalizePhone(text: string): string | null {
  const compact = text.replace(DECORATION, '');
  const national = UKRAINIAN.exec(compact)?.[1];
  // Nine digits that start 380 or 80 are a longer number left unfinished.
  if (national && !/^(380|80)/.test(national)) return `+380${national}`;
  const foreign = FOREIGN.exec(compact)?.[1];
  return foreign ? `+${foreign}` : null;
}

/** `+380671234567` as `+380 67 123 45 67`. Anything else stays as it is. */
export function formatPhone(phone: string): string {
  return phone.replace(/^\+380(\d\d)(\d{3})(\d\d)(\d\d)$/, '+380 $1 $2 $3 $4');
}
