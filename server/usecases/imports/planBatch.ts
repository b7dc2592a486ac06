import type {Fault} from '../../../models/importFaults';
import type {ImportChoices, SheetProduct, SheetVariant} from '../../../models/imports';
import {formatVnd} from '../../../models/money';
import {memberPriceIsLower, MOST_VARIANTS} from '../../../models/sellerProducts';
import {newId} from '../../platform/ids';
import type {KeyedProduct, KeyedVariant} from '../../records/catalogueViews';
import {excerptOf} from './cells';
import {matcherAmong} from './matchProducts';
import type {Headings} from './readRow';

/** Gives the seller's choice for something that the file lacks. */
export type Choose = <Name extends keyof ImportChoices>(name: Name) => ImportChoices[Name];

export interface Planned {
  /** As the file gave it, without the rows that have a problem. */
  given: SheetProduct;
  /** As it is to be saved. Several of a file's products may share one. */
  product: KeyedProduct;
  isNew: boolean;
  counts: {variantId: string; onShelf: number}[];
}

function isSame(one: string | null | undefined, other: string | null | undefined): boolean {
  return typeof one === 'string' && one.toLowerCase() === other?.toLowerCase();
}

function findVariant(
  {variants}: KeyedProduct,
  given: SheetProduct,
  {sku, label}: SheetVariant,
  taken: Set<string>,
): KeyedVariant | undefined {
  const isFree = (variant: KeyedVariant): boolean =>
    !taken.has(variant.id) && !given.variants.some(row => isSame(row.sku, variant.sku));
  // A product's only variant has no name, even if it had one while there were others.
  const fits = (variant: KeyedVariant): boolean =>
    isSame(label, variant.label) || (variants.length === 1 && !(label && variant.label));
  return (
    variants.find(variant => isSame(sku, variant.sku)) ??
    variants.find(variant => fits(variant) && isFree(variant))
  );
}

function faultAmong(
  variant: KeyedVariant,
  others: KeyedVariant[],
  headings: Headings,
): Omit<Fault, 'row'> | undefined {
  const column = headings.label ?? headings.attributes;
  if (!memberPriceIsLower(variant)) {
    const values = {value: formatVnd(variant.memberPrice ?? 0)};
    return {column: headings.price, code: 'memberPrice', values};
  }
  if (others.some(other => !other.label || !variant.label)) {
    return {column, code: 'unnamed'};
  }
  if (others.some(other => isSame(other.label, variant.label))) {
    return {column, code: 'repeatedLabel', values: {value: variant.label}};
  }
  return others.length < MOST_VARIANTS
    ? undefined
    : {code: 'tooManyVariants', values: {limit: MOST_VARIANTS}};
}

/** Changes the product's variants in place. Those that the file leaves out stay as they are. */
function mergeVariants(
  product: KeyedProduct,
  given: SheetProduct,
  choose: Choose,
  headings: Headings,
  faults: Fault[],
): Pick<Planned, 'given' | 'counts'> {
  const taken = new Set<string>();
  const counts: Planned['counts'] = [];
  const variants = given.variants.filter(line => {
    const known = findVariant(product, given, line, taken);
    const variant: KeyedVariant = {
      id: known?.id ?? newId(),
      sku: line.sku ?? known?.sku ?? null,
      label: line.label || (known?.label ?? ''),
      price: line.price,
      memberPrice: line.memberPrice === undefined ? (known?.memberPrice ?? null) : line.memberPrice,
      weightGrams: line.weightGrams ?? known?.weightGrams ?? choose('weightGrams') ?? 0,
    };
    const others = product.variants.filter(other => other !== known);
    const fault = variant.weightGrams
      ? faultAmong(variant, others, headings)
      : {code: 'gone' as const};
    if (fault) {
      faults.push({...fault, row: line.row});
      return false;
    }
    product.variants[known ? product.variants.indexOf(known) : others.length] = variant;
    taken.add(variant.id);
    counts.push({variantId: variant.id, onShelf: line.stock});
    return true;
  });
  return {given: {...given, variants}, counts};
}

function startProduct(
  storeId: string,
  given: SheetProduct,
  choose: Choose,
): KeyedProduct | undefined {
  const category = given.category ?? choose('category');
  const returnDays = given.returnDays ?? choose('returnDays');
  const blank = {description: '', code: null, imageIds: [], variants: []};
  return category && returnDays
    ? {...blank, id: newId(), storeId, title: given.title, category, returnDays, status: 'draft'}
    : undefined;
}

/**
 * Works out what a file's products make of the saved ones, which it changes in place. The preview
 * and the import both use it, so they cannot disagree.
 */
export function planBatch(
  storeId: string,
  batch: SheetProduct[],
  saved: KeyedProduct[],
  choose: Choose,
  headings: Headings = {},
): {planned: Planned[]; faults: Fault[]} {
  const match = matcherAmong(saved);
  const planned: Planned[] = [];
  const faults: Fault[] = [];

  for (const given of batch) {
    const [known, rival] = match(given);
    const product = known ?? startProduct(storeId, given, choose);
    if (!product || rival) {
      const values = known &&
        rival && {first: excerptOf(known.title), second: excerptOf(rival.title)};
      const code = rival ? 'severalMatches' : 'gone';
      given.variants.forEach(({row}) => faults.push({row, code, values}));
      continue;
    }
    const merged = mergeVariants(product, given, choose, headings, faults);
    if (merged.counts.length === 0) {
      continue;
    }
    // A sheet with no options that names one SKU of several is naming the variant.
    if (product.variants.length === 1 || given.variants.some(({label}) => label)) {
      product.title = given.title;
    }
    product.description = given.description ?? product.description;
    product.category = given.category ?? product.category;
    product.returnDays = given.returnDays ?? product.returnDays;
    product.code = given.code && !isSame(given.code, product.id) ? given.code : product.code;
    planned.push({...merged, product, isNew: !known});
  }
  return {planned, faults};
}
