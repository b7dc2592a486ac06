import {useRef} from 'react';
import type {ProductDetail, Variant} from '../../../../models/products';
import type {RefusalBody} from '../../../../models/refusals';
import {
  useCreateProductMutation,
  useEditProductMutation,
  useReadMyProductMutation,
} from '../../../services/sellerProductsApi';
import {refusalOf} from '../../../utils/refusalOf';
import {changesFrom, isSame, type Listing, recounted} from './listing';

/** Saves a new product, or the difference from the one that the form `opened` with. */
export function useSaveListing(
  opened: ProductDetail | undefined,
  onChangedElsewhere: (before: Variant[], now: Variant[]) => void,
): (listing: Listing) => Promise<ProductDetail> {
  const [create] = useCreateProductMutation();
  const [edit] = useEditProductMutation();
  const [read] = useReadMyProductMutation();
  const baseline = useRef(opened);
  const unanswered = useRef<Listing>(undefined);

  /** The seller is told how many are left, so their next count is measured from that. */
  async function recountShortages(
    before: ProductDetail,
    sent: Listing,
    {fields}: RefusalBody,
  ): Promise<void> {
    const short = sent.variants.filter((_, at) => fields?.[`variants.${at}.stockChange`]);
    const now = await read({id: before.id}).unwrap();
    baseline.current = recounted(
      before,
      now.variants.filter(variant => short.some(({id}) => id === variant.id)),
    );
  }

  /** Stock is still measured from the counts that the form opened with. */
  async function catchUp(before: ProductDetail): Promise<void> {
    const {variants} = recounted(await read({id: before.id}).unwrap(), before.variants);
    baseline.current = {...before, variants};
    onChangedElsewhere(before.variants, variants);
  }

  async function send(listing: Listing): Promise<ProductDetail> {
    const before = baseline.current;
    const {data, error} = await (before
      ? edit({id: before.id, ...changesFrom(before, listing)})
      : create(listing));
    const refusal = refusalOf(error);
    unanswered.current = data || refusal ? undefined : listing;
    if (before && refusal?.code === 'stock_below_zero') {
      await recountShortages(before, listing, refusal);
    }
    if (before && refusal?.code === 'variants_changed') {
      await catchUp(before);
    }
    if (!data) {
      throw error;
    }
    baseline.current = recounted(data, listing.variants);
    return data;
  }

  return async listing => {
    // An unanswered save may have gone through. Repeating it finds out, and applies nothing twice.
    if (unanswered.current && !isSame(unanswered.current, listing)) {
      await send(unanswered.current);
    }
    return send(listing);
  };
}
