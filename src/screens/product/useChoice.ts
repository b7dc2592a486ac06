import {useState} from 'react';
import {type Line, MOST_QTY} from '../../../models/cart';
import type {Variant} from '../../../models/products';

export interface Choice {
  variant?: Variant;
  /** Missing until there is something that can be bought. */
  line?: Line;
  mostQty: number;
  setVariantId: (id: string) => void;
  setQty: (qty: number) => void;
}

/** Starts on `firstId`, or the cheapest variant in stock, since lists show the lowest price. */
export function useChoice(variants: Variant[] = [], firstId?: string): Choice {
  const [variantId, setVariantId] = useState(firstId);
  const [qty, setQty] = useState(1);
  const [cheapest] = variants.filter(({stock}) => stock > 0).sort((a, b) => a.price - b.price);
  const variant = variants.find(({id}) => id === variantId) ?? cheapest;
  // Once shown it stays chosen, or selling out would swap it for another size unnoticed.
  if (variant && variant.id !== variantId) {
    setVariantId(variant.id);
  }
  const mostQty = Math.min(variant?.stock ?? 0, MOST_QTY);
  const line =
    variant && mostQty > 0 ? {variantId: variant.id, qty: Math.min(qty, mostQty)} : undefined;
  return {variant, line, mostQty, setVariantId, setQty};
}
