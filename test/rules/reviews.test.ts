import {expect, test} from 'vitest';
import {originCodeIn} from '../../models/origin';
import {shortName} from '../../models/reviews';

test.for([
  ['Nguyễn Thị Lan', 'Lan N.'],
  ['đỗ ánh', 'Ánh Đ.'],
  ['Lan', 'Lan'],
  ['Lan 0912 345 678', 'Lan'],
  ['lan@example.com', ''],
  ['+84912345678', ''],
  ['', ''],
])('the reviewer %j is shown as %j', ([name, shown]) => {
  expect(shortName(name)).toBe(shown);
});

test.for([
  ['https://market.test/origin?code=7K4M2QDXH9WB', '7K4M2QDXH9WB'],
  ['https://market.test.example/origin?code=7K4M2QDXH9WB', undefined],
  ['https://market.test@other.example/origin?code=7K4M2QDXH9WB', undefined],
  ['https://other.example/?https://market.test/origin?code=7K4M2QDXH9WB', undefined],
  ['https://market.test/origin?code=../cart', undefined],
  ['7K4M2QDXH9WB', undefined],
])('the QR %s holds the origin code %s', ([scanned, code]) => {
  expect(originCodeIn(scanned, 'https://market.test/')).toBe(code);
});
