import type {SheetProduct} from '../../../models/imports';
import type {KeyedProduct, ProductKeys} from '../../records/catalogueViews';

function lower(texts: (string | null | undefined)[]): string[] {
  return texts.flatMap(text => (text ? text.toLowerCase() : []));
}

function skusOf({parentSku, variants}: SheetProduct): string[] {
  return [parentSku, ...variants.map(({sku}) => sku)].filter(sku => sku !== undefined);
}

export function keysOf(products: SheetProduct[]): ProductKeys {
  return {
    codes: products.flatMap(({code}) => code ?? []),
    skus: products.flatMap(skusOf),
    titles: products.map(product => ({
      title: product.title,
      hasCode: Boolean(product.code),
      hasSku: skusOf(product).length > 0,
    })),
  };
}

function indexBy(
  saved: KeyedProduct[],
  keys: (product: KeyedProduct) => (string | null)[],
): (wanted: (string | undefined)[]) => KeyedProduct[] {
  const index = new Map<string, KeyedProduct[]>();
  for (const product of saved) {
    for (const key of lower(keys(product))) {
      const sharing = index.get(key) ?? [];
      sharing.push(product);
      index.set(key, sharing);
    }
  }
  return wanted => lower(wanted).flatMap(key => index.get(key) ?? []);
}

/**
 * Finds the saved products that a file's product may be: by its code and SKUs, or else by its name
 * among those whose own code or SKUs do not show them to be something else.
 */
export function matcherAmong(saved: KeyedProduct[]): (product: SheetProduct) => KeyedProduct[] {
  const byCode = indexBy(saved, ({id, code}) => [id, code]);
  const bySku = indexBy(saved, ({variants}) => variants.map(({sku}) => sku));
  const byTitle = indexBy(saved, ({title}) => [title]);

  return product => {
    const skus = skusOf(product);
    const keyed = new Set([...byCode([product.code]), ...bySku(skus)]);
    const couldBe = ({code, variants}: KeyedProduct): boolean =>
      !(code && product.code) && !(skus.length > 0 && variants.some(({sku}) => sku));
    return keyed.size > 0 ? [...keyed] : byTitle([product.title]).filter(couldBe);
  };
}
