/** Banks change a memo's case and accents, break it with spaces and wrap it in text of their own. */
export function bareMemo(memo: string): string {
  return memo
    .normalize('NFKD')
    .toUpperCase()
    .replace(/[ĐÐ]/g, 'D')
    .replace(/[^A-Z\d]/g, '');
}

/** All that might be a payment's reference. */
export function referencesIn(memo: string): string[] {
  return [...bareMemo(memo).matchAll(/(?=(TX.{7}))/g)].map(([, reference = '']) => reference);
}
