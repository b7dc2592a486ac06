// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import {type BackendModule, createInstance} from 'i18next';
import {initReactI18next} from 'react-i18next';
import {defaultLanguage} from '../../models/language';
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

/** English is read only by those who choose it. */
const english: BackendModule = {
  type: 'backend',
  init() {},
  read: (_language, _namespace, give) => give(null, require('./en').en),
};

export const i18n = createInstance();

void i18n
  .use(english)
  .use(initReactI18next)
  .init({
    resources: {vi: {translation: vi}},
    partialBundledLanguages: true,
    initAsync: false,
    lng: defaultLanguage,
    fallbackLng: defaultLanguage,
    // React escapes what it renders.
    interpolation: {escapeValue: false},
  });
