export const LANGUAGES = ['uk', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

/** One text in both interface languages. */
export type Bilingual = Record<Language, string>;
