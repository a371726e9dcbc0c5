// Hermes has no Intl.PluralRules, and without it i18next gives Ukrainian only English's two forms.
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/uk.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
