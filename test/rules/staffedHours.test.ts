import {expect, test} from 'vitest';
import {staffedHoursSchema, transfersOpenAt} from '../../models/staffedHours';

const office = {from: '08:00', to: '17:00'};
const weekdays = {week: [...Array(5).fill(office), null, null], closedThrough: null};
const inVietnam = (moment: string) => new Date(`2027-01-${moment}+07:00`);

// The 11th is a Monday.
test.each([
  ['11T07:59', '11T08:00'],
  ['11T12:00', '11T12:00'],
  ['11T16:30', '11T16:30'],
  ['11T16:31', '12T08:00'],
  ['15T16:31', '18T08:00'],
])('at %s, transfers are offered from %s', (now, from) => {
  expect(transfersOpenAt(weekdays, inVietnam(now))).toEqual(inVietnam(from));
});

test('a holiday, a single day, no day, and hours that run through midnight', () => {
  const open = (changes, now) => transfersOpenAt({...weekdays, ...changes}, inVietnam(now));
  expect(open({closedThrough: '2027-01-22'}, '11T12:00')).toEqual(inVietnam('25T08:00'));
  expect(open({closedThrough: '2027-01-10'}, '11T12:00')).toEqual(inVietnam('11T12:00'));
  expect(open({week: [office, ...Array(6).fill(null)]}, '11T17:00')).toEqual(inVietnam('18T08:00'));
  expect(open({week: Array(7).fill(null)}, '11T12:00')).toBeNull();
  expect(open({week: Array(7).fill({from: '00:00', to: '24:00'})}, '11T23:50')).toEqual(
    inVietnam('11T23:50'),
  );
  expect(open({week: Array(7).fill({from: '08:00', to: '24:00'})}, '11T23:50')).toEqual(
    inVietnam('12T08:00'),
  );
});

test('a shift that ends before it starts is refused', () => {
  const {error} = staffedHoursSchema.safeParse({week: Array(7).fill({from: '17:00', to: '08:00'})});
  expect(error.issues[0].path).toEqual(['week', 0, 'to']);
});
