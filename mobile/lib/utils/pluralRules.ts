// Hermes has no Intl.PluralRules, and without it i18next gives Ukrainian only English's two forms.
import 'intl-pluralrules';
