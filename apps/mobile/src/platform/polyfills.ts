// Hermes lacks Intl.PluralRules, which i18next needs, and crypto.getRandomValues, which uuid needs.
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/es.js';
import { getRandomValues } from 'expo-crypto';

if (!('crypto' in globalThis)) Object.assign(globalThis, { crypto: { getRandomValues } });
