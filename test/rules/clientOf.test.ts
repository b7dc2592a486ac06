import {expect, test} from 'vitest';
import {clientOf} from '../../server/platform/http/clientOf';

test.for([
  ['203.0.113.7', '203.0.113.7'],
  ['::ffff:203.0.113.7', '203.0.113.7'],
  ['2001:db8:1:2:aaaa::1', '2001:db8:1:2::'],
  ['2001:0DB8:1:2:bbbb:0:0:9', '2001:db8:1:2::'],
  ['2001:db8:1:3::1', '2001:db8:1:3::'],
  ['fe80::1%br-0', 'fe80::1%br-0'],
  ['unknown', 'unknown'],
])('limits count %s as %s', ([address, client]) => {
  expect(clientOf(address)).toBe(client);
});
