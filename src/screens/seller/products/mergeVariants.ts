import type {Variant} from '../../../../models/products';
import {isSame, type VariantValues, variantValues} from './listing';

/**
 * The form's variants, with what was done elsewhere between `before` and `now` brought in. Where
 * both changed the same thing, the form's stays.
 */
export function mergeVariants(
  typed: VariantValues[],
  before: Variant[],
  now: Variant[],
): VariantValues[] {
  const kept = typed.flatMap(values => {
    const [was, is] = [before, now].map(list => list.find(({id}) => id === values.variantId));
    if (!was) {
      return values;
    }
    const untouched: Record<string, unknown> = {...variantValues(was)};
    const edits = Object.entries(values).filter(([name, value]) => !isSame(value, untouched[name]));
    if (is) {
      return {...variantValues(is), ...Object.fromEntries(edits)};
    }
    return edits.length > 0 ? {...values, variantId: undefined} : [];
  });
  const added = now.filter(variant => !before.some(({id}) => id === variant.id));
  return [...kept, ...added.map(variantValues)];
}
