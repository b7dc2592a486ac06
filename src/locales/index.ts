// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import {createInstance} from 'i18next';
import {initReactI18next} from 'react-i18next';
import {defaultLanguage} from '../../models/language';
import {en} from './en';
import {vi} from './vi';

/** The texts that `t` accepts, by namespace. The console adds its own namespace. */
export interface Texts {
  translation: typeof vi;
}

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: Texts;
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: {vi: {translation: vi}, en: {translation: en}},
  lng: defaultLanguage,
  fallbackLng: defaultLanguage,
  // React escapes what it renders.
  interpolation: {escapeValue: false},
});
