import fc from 'fast-check';
import {expect, test} from 'vitest';
import {withAds} from '../../models/adPlaces';

const ids = (maxLength: number) => fc.uniqueArray(fc.nat(80), {maxLength, size: 'max'});

test('ads are eight cards apart, and lose, repeat or reorder no product', () => {
  const holds = fc.property(ids(60), ids(12), (listed, advertised) => {
    const products = listed.map(id => ({id}));
    const ads = advertised.map((id, slot) => ({id, slot, product: {id}}));
    const cards = withAds(products, ads);
    const shownAds = cards.filter(card => card.ad).map(({id}) => id);
    expect(cards.filter((card, at) => card.ad && at % 8 !== 0)).toEqual([]);
    expect(cards.filter(card => !card.ad).map(({id}) => id)).toEqual(
      listed.filter(id => !shownAds.includes(id)),
    );
    expect(shownAds[0]).toBe(listed.length > 0 ? advertised[0] : undefined);

    const firstPage = withAds(products.slice(0, 20), ads);
    expect(cards.slice(0, firstPage.length)).toEqual(firstPage);
  });
  fc.assert(holds, {seed: 8});
});
