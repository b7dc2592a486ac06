import {expect, test} from '@jest/globals';
import {lazyScreens} from '../../src/navigations/lazyScreens';

// The compiler cannot check what `require` gives.
test.each(Object.entries(lazyScreens))('%s names its own screen', (name, load) => {
  expect(load().name).toBe(`${name}Screen`);
});
