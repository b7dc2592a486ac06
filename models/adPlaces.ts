import type {Ad} from './ads';
import type {Product} from './products';

const CARDS_PER_AD = 8;

export type Advertised = Product & {ad?: Pick<Ad, 'id' | 'copy'>};

/**
 * Gives every eighth card to its slot's ad. No product is shown twice or lower than it would have
 * been without its own ad, and a further page never moves the cards above it.
 */
export function withAds<Card extends {id: string}>(
  products: Card[],
  ads: Ad[],
): (Card | Advertised)[] {
  const cards: (Card | Advertised)[] = [...products];
  for (const {slot, product, ...ad} of ads) {
    const place = slot * CARDS_PER_AD;
    const own = cards.findIndex(({id}) => id === product.id);
    if (place < cards.length && (own < 0 || own >= place)) {
      cards.splice(own, own < 0 ? 0 : 1);
      cards.splice(place, 0, {...product, ad});
    }
  }
  return cards;
}
