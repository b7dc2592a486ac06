import {useState} from 'react';

interface Tick {
  checked: boolean;
  disabled: boolean;
  onChange: (checked: boolean) => void;
}

export interface Selection<Item> {
  chosen: Item[];
  /** Props for an item's checkbox. */
  tickOf: (item: Item) => Tick;
  /** Props for the checkbox that chooses as many as are allowed. */
  tickAll: Tick;
  untick: (items: {id: string}[]) => void;
  clear: () => void;
}

/** Ticks in a list. An item that is no longer among the `choices` is no longer chosen. */
export function useSelection<Item extends {id: string}>(
  choices: Item[],
  most: number,
): Selection<Item> {
  const [ids, setIds] = useState<ReadonlySet<string>>(new Set());
  const chosen = choices.filter(({id}) => ids.has(id));
  const choose = (items: Item[]): void => setIds(new Set(items.map(({id}) => id)));
  const full = chosen.length === Math.min(choices.length, most);
  return {
    chosen,
    tickOf(item) {
      const isItem = ({id}: Item): boolean => id === item.id;
      const checked = chosen.some(isItem);
      return {
        checked,
        disabled: !checked && (full || !choices.some(isItem)),
        onChange: ticked =>
          choose(ticked ? [...chosen, item] : chosen.filter(other => !isItem(other))),
      };
    },
    tickAll: {
      checked: full && chosen.length > 0,
      disabled: choices.length === 0,
      onChange: ticked => choose(ticked ? choices.slice(0, most) : []),
    },
    untick: items =>
      setIds(now => new Set([...now].filter(id => !items.some(item => item.id === id)))),
    clear: () => choose([]),
  };
}
