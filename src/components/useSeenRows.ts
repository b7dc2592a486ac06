import type {FlashListProps} from '@shopify/flash-list';
import {useEffect, useRef} from 'react';
import {itemsIn, type ListRow} from './listRows';

const viewabilityConfig = {itemVisiblePercentThreshold: 50};

type Viewability<Item> = Pick<
  FlashListProps<ListRow<Item>>,
  'viewabilityConfig' | 'onViewableItemsChanged'
>;

/** Reports the items that are half in view: when they scroll there, and when they arrive there. */
export function useSeenRows<Item>(
  rows: ListRow<Item>[],
  onSeen?: (item: Item) => void,
): Viewability<Item> {
  const inView = useRef<number[]>([]);
  const report = (): void =>
    inView.current.forEach(at => itemsIn(rows[at]).forEach(item => onSeen?.(item)));
  useEffect(report);
  return onSeen
    ? {
        viewabilityConfig,
        onViewableItemsChanged({viewableItems}) {
          inView.current = viewableItems.flatMap(({index}) => index ?? []);
          report();
        },
      }
    : {};
}
