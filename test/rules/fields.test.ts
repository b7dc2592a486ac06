import fc from 'fast-check';
import {expect, test} from 'vitest';
import {lineOfText, normalizePhone, paragraphs} from '../../models/fields';
import {regNumberSchema} from '../../models/stores';

test.for([
  '0912 345 678',
  '+84912345678',
  '84912345678',
  '091.234.5678',
  '\u202a+84 91 234 56 78\u202c',
])('%j is +84912345678', typed => {
  expect(normalizePhone(typed)).toBe('+84912345678');
});

test.for([
  '',
  '091234567',
  '09123456789',
  '0212345678',
  '024 3825 1234',
  '+12025550123',
  'gọi 0912345678',
])('%j is not a Vietnamese mobile number', typed => {
  expect(normalizePhone(typed)).toBeUndefined();
});

test.for([
  ['0312345673', '0312345673'],
  ['0312 345 673', '0312345673'],
  ['0312345673-001', '0312345673-001'],
  ['0312345673001', '0312345673-001'],
  ['001080012345', '001080012345'],
  ['0312345678', undefined],
  ['0312345678-001', undefined],
  ['0312345673-000', undefined],
  ['031234567', undefined],
])('the registration number %s is read as %s', ([typed, kept]) => {
  expect(regNumberSchema.safeParse(typed).data).toBe(kept);
});

test('one mistyped digit never passes as a tax code', () => {
  const caught = fc.property(fc.nat(9), fc.integer({min: 1, max: 9}), (at, slip) => {
    const digits = [...'0312345673'].map(Number);
    const mistyped = digits.with(at, (digits[at] + slip) % 10).join('');
    expect(regNumberSchema.safeParse(mistyped).success).toBe(false);
  });
  fc.assert(caught, {seed: 20270108, numRuns: 300});
});

test('text is tidied before it is measured', () => {
  expect(lineOfText(1, 6).parse(' Ấm \n trà '.normalize('NFD'))).toBe('Ấm trà');
  expect(paragraphs(0, 20).parse('Một\r\n\r\nHai 🍵\n')).toBe('Một\n\nHai 🍵');
});

test.for(['\u200b ', 'a\u0000', 'a\ud83c', 'a\u202eb'])('%j is not a line of text', typed => {
  expect(lineOfText(1, 20).safeParse(typed).success).toBe(false);
});
