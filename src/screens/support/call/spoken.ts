import type {Language} from '../../../../models/language';

const AMOUNT = /(\d[\d.]*)\s?₫/g;
const CODE = /\b[A-Z]{2,}-?\d[\dA-Z]{3,}\b/g;

/** A voice would read an amount's dots as decimals, and a code as one huge number. */
export function spoken(text: string, language: Language): string {
  const unit = language === 'vi' ? 'đồng' : 'dong';
  return text
    .replace(AMOUNT, (_, digits: string) => `${digits.replaceAll('.', '')} ${unit}`)
    .replace(CODE, code => [...code.replace('-', '')].join(' '));
}
