// expo-localization builds several Intl formatters to answer this, which slows every cold start.
export const deviceLanguage = (): string | null => navigator.language.split('-')[0] ?? null;
