export function groupDigits(value: number): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, '.');
}

/** `150.000 ₫`, with a space that does not break. */
export function formatVnd(amount: number): string {
  return `${groupDigits(amount)}\u00a0₫`;
}

export function sumOf<T>(items: readonly T[], amountOf: (item: T) => number): number {
  return items.reduce((sum, item) => sum + amountOf(item), 0);
}

const zerosOfUnit: Record<string, number> = {
  k: 3,
  nghìn: 3,
  nghin: 3,
  ngàn: 3,
  ngan: 3,
  tr: 6,
  triệu: 6,
  trieu: 6,
};

/** `150k`, `1,2tr` and `1tr2`. */
function digitsOfShortForm(text: string): string | undefined {
  const [, whole, before, unit = '', after] =
    /^(\d+)(?:[.,](\d+))?([^\d.,]+)(\d+)?$/.exec(text) ?? [];
  const zeros = Object.hasOwn(zerosOfUnit, unit) ? zerosOfUnit[unit] : undefined;
  const fraction = before ?? after ?? '';
  // `1.500k` is 1,500,000 to most people and 1,500 to some.
  const ambiguous = before?.length === 3 || (before !== undefined && after !== undefined);
  return zeros === undefined || ambiguous || fraction.length > zeros
    ? undefined
    : whole + fraction.padEnd(zeros, '0');
}

/** `150000`, `150.000` and `150,000`, each with any all-zero fraction that a spreadsheet adds. */
function digitsOfLongForm(text: string): string | undefined {
  const [, whole] =
    /^([1-9]\d{0,2}([.,])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,]0+)?$/.exec(text) ??
    /^(\d{4,})[.,]0+$/.exec(text) ??
    /^(\d+)(?:[.,]0{1,2})?$/.exec(text) ??
    [];
  return whole?.replace(/\D/g, '');
}

/** Reads đồng as people type them. What is ambiguous or not whole gives `undefined`. */
export function parseAmount(typed: string): number | undefined {
  const text = typed
    .normalize('NFC')
    .toLowerCase()
    .replace(/\s/g, '')
    .replace(/^(vnđ|vnd|₫)|(vnđ|vnd|đồng|dong|đ|d|₫)$/g, '');
  const amount = Number(digitsOfLongForm(text) ?? digitsOfShortForm(text));
  return Number.isSafeInteger(amount) ? amount : undefined;
}
