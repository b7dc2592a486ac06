import fc from 'fast-check';
import {expect, test} from 'vitest';
import {MOST_LINES, MOST_QTY} from '../../models/cart';
import {formatVnd, parseAmount} from '../../models/money';
import {isMember, subtotalOf} from '../../models/pricing';
import {PRICE} from '../../models/sellerProducts';
import {vietnamDay} from '../../models/time';

const seeded = {seed: 20270108};

test.for([
  [150_000, ['150.000', '150,000', '150k', '150.000đ', '150 nghìn', ' 150000 ₫']],
  [1_200_000, ['1tr2', '1,2tr', '1.2 triệu', '1.200.000']],
  [315_000, ['315000.0000', '315.000,00', '315,000 VND', '315,000.00', 'VND 315,000']],
  [
    undefined,
    ['', 'k', '-5000', '1e6', '150.5', '1.50.000', '1.500k', '1,000.000,000', '9'.repeat(17)],
  ],
] as const)('%s is read from %j', ([amount, spellings]) => {
  expect(spellings.map(parseAmount)).toEqual(spellings.map(() => amount));
});

test('an amount is shown with dots, and reads back as itself', () => {
  expect(formatVnd(2_250_000_000)).toBe('2.250.000.000\u00a0₫');
  const readsBack = fc.property(fc.maxSafeNat(), amount => {
    expect(parseAmount(formatVnd(amount))).toBe(amount);
    expect(parseAmount(amount.toLocaleString('en-US'))).toBe(amount);
  });
  fc.assert(readsBack, seeded);
});

test('any basket within the limits, the largest included, sums to the exact đồng', () => {
  const line = fc.record({
    unitPrice: fc.integer({min: PRICE.least, max: PRICE.most}),
    qty: fc.integer({min: 1, max: MOST_QTY}),
  });
  const largest = Array(MOST_LINES).fill({unitPrice: PRICE.most - 1, qty: MOST_QTY});
  const exact = fc.property(fc.array(line, {maxLength: MOST_LINES, size: 'max'}), lines => {
    const sum = lines.reduce(
      (total, {unitPrice, qty}) => total + BigInt(unitPrice) * BigInt(qty),
      0n,
    );
    expect(BigInt(subtotalOf(lines))).toBe(sum);
  });
  fc.assert(exact, {...seeded, examples: [[largest]]});
});

test('the day is the one in Asia/Ho_Chi_Minh', () => {
  const moments = fc.date({
    min: new Date('2020-01-01'),
    max: new Date('2060-01-01'),
    noInvalidDate: true,
  });
  const agrees = fc.property(moments, moment => {
    expect(vietnamDay(moment)).toBe(
      moment.toLocaleDateString('sv', {timeZone: 'Asia/Ho_Chi_Minh'}),
    );
  });
  fc.assert(agrees, seeded);
});

test("a membership's last day counts to its last millisecond", () => {
  const member = {memberUntil: '2027-03-31'};
  expect(isMember(member, new Date('2027-03-31T23:59:59.999+07:00'))).toBe(true);
  expect(isMember(member, new Date('2027-04-01T00:00:00+07:00'))).toBe(false);
  expect(isMember({memberUntil: null}, new Date(0))).toBe(false);
});
