import type {Accent} from '../../../utils/theme';

/** Nothing can be said against a period that had no sales. */
export function changeOf(current: number, previous: number): {value: string; tone?: Accent} {
  if (previous === 0) {
    return {value: '–'};
  }
  const percent = Math.round((100 * (current - previous)) / previous);
  if (percent === 0) {
    return {value: '0%'};
  }
  return percent > 0
    ? {value: `+${percent}%`, tone: 'success'}
    : {value: `−${-percent}%`, tone: 'danger'};
}

const units = [
  {name: 'billions', size: 1e9},
  {name: 'millions', size: 1e6},
  {name: 'thousands', size: 1e3},
] as const;

export function unitFor(highest: number): (typeof units)[number] {
  return units.find(({size}) => highest >= size) ?? units[2];
}

/** `3,6` or `245`. The comma suits amounts whose thousands are grouped by dots. */
export function roughly(value: number): string {
  return String(Number(value.toPrecision(value < 1 ? 1 : value < 10 ? 2 : 3))).replace('.', ',');
}
