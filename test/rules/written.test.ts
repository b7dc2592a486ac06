import fc from 'fast-check';
import {expect, test} from 'vitest';
import {Written} from '../../server/platform/Written';

const text = fc.oneof(fc.string({unit: 'binary'}), fc.constantFrom('{}', '"},', 'Ấm trà é 🍵'));
const product = fc.record({title: text, images: fc.array(text)}, {requiredKeys: []});
const figures = fc.record({price: fc.nat(), reason: text}, {requiredKeys: []});

test('a page put together from written parts is the JSON of the whole', () => {
  fc.assert(
    fc.property(fc.array(fc.tuple(product, figures)), fc.option(text), (parts, nextCursor) => {
      const items = parts.map(([kept, live]) => Written.of(kept).with(live));
      const page = Written.page({items, nextCursor});
      const whole = {items: parts.map(([kept, live]) => ({...kept, ...live})), nextCursor};
      expect(page.toBuffer().toString()).toBe(JSON.stringify(whole));
      expect(page.read()).toEqual(whole);
    }),
    {seed: 1},
  );
});
