import {useRef, useState} from 'react';
import {type Cart, cartOf, type Line} from '../../../models/cart';
import {useToast} from '../../context/ToastContext';
import {useAppDispatch} from '../../hooks/useStore';
import {changeCart} from '../../services/cartApi';
import {cartFailureText} from './cartFailureText';

interface CartChanges {
  /** The cart as it will be once the server has every change. */
  applyTo: (cart: Cart) => Cart;
  /** A quantity of 0 removes the line. */
  setQty: (variantId: string, qty: number) => void;
  /** Waits for the changes under way, and tells whether the server took them all. */
  saved: () => Promise<boolean>;
}

/** Changes show at once but are sent one at a time, so the server ends on the last one made. */
export function useCartChanges(): CartChanges {
  const dispatch = useAppDispatch();
  const toast = useToast();
  const queue = useRef<Line[]>([]);
  const sending = useRef<Promise<boolean>>(undefined);
  const [unsaved, setUnsaved] = useState<Line[]>([]);

  function setQueue(lines: Line[]): void {
    queue.current = lines;
    setUnsaved(lines);
  }

  async function sendAll(): Promise<boolean> {
    let allTaken = true;
    while (queue.current[0]) {
      const line = queue.current[0];
      try {
        await dispatch(changeCart('setCartItem', line));
      } catch (error) {
        allTaken = false;
        toast.error(cartFailureText(error));
      }
      setQueue(queue.current.filter(other => other !== line));
    }
    sending.current = undefined;
    return allTaken;
  }

  return {
    applyTo: cart =>
      cartOf(
        cart.stores.map(store => ({
          ...store,
          items: store.items
            .map(item => ({...item, ...unsaved.find(line => line.variantId === item.variantId)}))
            .filter(item => item.qty > 0),
        })),
      ),
    setQty(variantId, qty) {
      setQueue([...queue.current.filter(line => line.variantId !== variantId), {variantId, qty}]);
      sending.current ??= sendAll();
    },
    saved: async () => sending.current ?? true,
  };
}
