import type {FlashListProps, FlashListRef} from '@shopify/flash-list';
import {type RefObject, useLayoutEffect, useRef} from 'react';
import {itemsIn, type ListRow} from './listRows';

/** An item in view, and where its row last lay. */
interface Anchor {
  id: string;
  row: number;
  y: number;
}

type Handlers = Pick<
  FlashListProps<unknown>,
  'onScroll' | 'onMomentumScrollBegin' | 'onMomentumScrollEnd' | 'onCommitLayoutEffect'
>;

/**
 * Keeps what is in view still while rows above it change, except at the top, where new items
 * should show. FlashList's own way follows a row's key, which is lost when items change rows.
 */
export function useKeptPlace<Item extends {id: string}>(
  list: RefObject<FlashListRef<ListRow<Item>> | null>,
  listKey: string,
): Handlers {
  const offset = useRef(0);
  const anchors = useRef<Anchor[]>([]);
  const gliding = useRef(false);
  useLayoutEffect(() => {
    anchors.current = [];
  }, [listKey]);

  /** Those in view and one more, so that even a row that fills the view has a neighbour. */
  function anchorsInView(view: FlashListRef<ListRow<Item>>): Anchor[] {
    const top = offset.current - view.getFirstItemOffset();
    const rows = top > 0 ? (view.props.data ?? []) : [];
    const found: Anchor[] = [];
    for (let row = 0; row < rows.length; row++) {
      const [item] = itemsIn(rows[row]);
      const {y = 0, height = 0} = (item && view.getLayout(row)) ?? {};
      if (item && y + height > top) {
        found.push({id: item.id, row, y});
        if (y > top + view.getWindowSize().height) {
          break;
        }
      }
    }
    return found;
  }

  function shiftOf(view: FlashListRef<ListRow<Item>>): number {
    const rows = view.props.data ?? [];
    const moves = anchors.current.flatMap(from => {
      const holdsIt = (row?: ListRow<Item>): boolean => itemsIn(row).some(({id}) => id === from.id);
      const row = holdsIt(rows[from.row]) ? from.row : rows.findIndex(holdsIt);
      return row < 0 ? [] : {from, row};
    });
    // An item that went elsewhere without its neighbour is not followed.
    const move = moves.find(({row}, at) => [row, row + 1].includes(moves[at + 1]?.row ?? -1));
    // Scrolling would stop a phone's glide, which is worse than a row's small change of height.
    if (!move || (gliding.current && move.row === move.from.row)) {
      return 0;
    }
    return (view.getLayout(move.row)?.y ?? move.from.y) - move.from.y;
  }

  return {
    onScroll({nativeEvent}) {
      offset.current = nativeEvent.contentOffset.y;
      const inView = list.current ? anchorsInView(list.current) : [];
      // Rows that have only now come into view may not have been measured yet.
      const stayed = anchors.current.filter(({id}) => inView.some(anchor => anchor.id === id));
      anchors.current = stayed.length > 1 ? stayed : inView;
    },
    onMomentumScrollBegin: () => (gliding.current = true),
    onMomentumScrollEnd: () => (gliding.current = false),
    onCommitLayoutEffect() {
      const view = list.current;
      if (view) {
        const shift = shiftOf(view);
        if (shift !== 0) {
          offset.current += shift;
          // During a commit the scroll view's ref can be detached, and the call would be dropped.
          void Promise.resolve().then(() =>
            view.scrollToOffset({offset: offset.current, animated: false}),
          );
        }
        anchors.current = anchorsInView(view);
      }
    },
  };
}
