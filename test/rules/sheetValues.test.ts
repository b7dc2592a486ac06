import {expect, test} from 'vitest';
import {momentReader} from '../../server/documents/sheets/moments';
import {amountIn, CellProblem} from '../../server/documents/sheets/values';

const now = new Date('2027-03-20T00:00:00Z');

test.each([
  ['1.250.000', 1_250_000],
  ['1,250,000.00', 1_250_000],
  ['1.250.000,00', 1_250_000],
  ['1 250 000 ₫', 1_250_000],
  ["1'250'000", 1_250_000],
  ['+ 150.000 VND', 150_000],
  ['="150000"', 150_000],
  ['150,000 CR', 150_000],
  ['−150.000', -150_000],
  ['150.000-', -150_000],
  ['(150,000)', -150_000],
  ['150,000 DR', -150_000],
  ['-', 0],
  ['0,00', 0],
  [undefined, 0],
])('the amount %s is %d', (cell, amount) => {
  expect(amountIn(cell)).toBe(amount);
});

test.each([
  '150,5',
  '1.25E+06',
  '1,25.000',
  '(150.000',
  '-150.000 CR',
  '12 USD',
  '#####',
  150.125,
  1e15,
])('the amount %s is a problem', cell => expect(amountIn(cell)).toBeInstanceOf(CellProblem));

test.each([
  '13/02/2027 14:05',
  '14:05:00 13-02-2027',
  '13.2.27 14h05',
  '2/13/2027 2:05 PM',
  '13/02/2027 02:05:00 CH',
  '2027-02-13 14:05:00',
  '2027-02-13T07:05:00Z',
  '2027-02-13T14:05:00+0700',
  '2027-02-13T14:04:59.999Z', // A workbook's own date, which knows no zone.
  '46431.5868055556',
  '13-Feb-27 14:05',
  'Feb 13, 2027 14:05',
  'ngày 13 tháng 2 năm 2027 14:05',
  '13/02/2027\n14:05:00',
])('%j is five past two in Vietnam', cell => {
  expect(momentReader([cell], null, now)(cell)).toEqual({
    day: '2027-02-13',
    at: '2027-02-13T07:05:00.000Z',
    hasTime: true,
  });
});

test('a time may have a column of its own, and a date may have none', () => {
  const read = momentReader([], 'dayFirst', now);
  for (const time of ['14:15', '141500', 0.59375, '1899-12-30T14:15:00.000Z']) {
    expect(read(20270213, time)).toMatchObject({at: '2027-02-13T07:15:00.000Z'});
  }
  for (const day of ['13/02/2027', '13/02/2027 00:00:00', '13/02/2027\n5212 - 90412']) {
    expect(read(day)).toEqual({day: '2027-02-13', at: '2027-02-12T17:00:00.000Z', hasTime: false});
  }
});

test('the file settles 01/02 before the operator does, and otherwise it is never guessed', () => {
  const read = (others, chosen, cell = '01/02/2027') => {
    const moment = momentReader([cell, ...others], chosen, now)(cell);
    return moment instanceof CellProblem ? moment.wording.en : moment.day;
  };
  expect(read(['13/01/2027'], 'monthFirst')).toBe('2027-02-01');
  expect(read(['01/13/2027'], 'dayFirst')).toBe('2027-01-02');
  expect(read([], 'dayFirst')).toBe('2027-02-01');
  expect(read([], null, '02/02/2027')).toBe('2027-02-02');
  expect(read([], null)).toMatch(/“01\/02\/2027” may be day\/month or month\/day/);
  expect(read(['13/01/2027', '01/13/2027'], 'dayFirst')).toMatch(/mixes/);
  expect(read([], 'dayFirst', '30/02/2027')).toMatch(/cannot be read as a date/);
  expect(read([], 'dayFirst', '01/04/2027')).toMatch(/in the future/);
  expect(read([], 'dayFirst', '13/02/2027 25:00')).toMatch(/cannot be read as a time/);
});
