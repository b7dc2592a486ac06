import {i18n} from '../../src/locales';
import {en} from './en';
import {vi} from './vi';

declare module '../../src/locales' {
  interface Texts {
    console: typeof vi;
  }
}

i18n.addResourceBundle('vi', 'console', vi).addResourceBundle('en', 'console', en);
