// Takes from this test's sandbox what Node has and React Native 0.86's Hermes (v250829098) lacks,
// by Hermes's NativeFunctions.def and doc/IntlAPIs.md. Import it before the app.
// eslint-disable-next-line @react-native/no-deep-imports -- It has no other export.
import {URL, URLSearchParams} from 'react-native/Libraries/Blob/URL';

const iterators = Object.getPrototypeOf(Object.getPrototypeOf([].values()));
const typedArrays = Object.getPrototypeOf(Uint8Array.prototype);

const lacking: [object, string][] = [
  [globalThis, 'structuredClone TextDecoder FinalizationRegistry Iterator'],
  [Array, 'fromAsync'],
  [Array.prototype, 'toSorted'],
  [typedArrays, 'toSorted toReversed with'],
  [Object, 'groupBy'],
  [Map, 'groupBy'],
  [RegExp, 'escape'],
  [iterators, 'map filter take drop flatMap reduce toArray forEach some every find'],
  [Intl, 'PluralRules RelativeTimeFormat ListFormat DisplayNames Segmenter Locale DurationFormat'],
  [Intl, 'supportedValuesOf'],
  [Intl.NumberFormat.prototype, 'formatToParts formatRange'],
  [Intl.DateTimeFormat.prototype, 'formatRange'],
];
for (const [owner, names] of lacking) {
  names.split(' ').forEach(name => Reflect.deleteProperty(owner, name));
}

// React Native's own, which parse far less than a browser's.
Object.assign(globalThis, {URL, URLSearchParams});
