import {expect, test} from 'vitest';
import {holdPort} from '../../dev/server/ports';

test('a free port is not one that the system could hand to another program', async () => {
  const {port, release} = await holdPort(0);
  release();
  expect(port).toBeGreaterThan(1023);
  expect(port).toBeLessThan(32_768);
});
