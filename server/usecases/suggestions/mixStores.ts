const SPAN = 4;
const MOST_IN_SPAN = 2;

/** Keeps the order, except that no store has over two of any four places while another has goods. */
export function mixStores<Item extends {storeId: string}>(ranked: Item[]): Item[] {
  const waiting = [...ranked];
  const mixed: Item[] = [];
  while (waiting.length > 0) {
    const before = mixed.slice(1 - SPAN);
    const next = waiting.findIndex(
      ({storeId}) => before.filter(placed => placed.storeId === storeId).length < MOST_IN_SPAN,
    );
    mixed.push(...waiting.splice(Math.max(next, 0), 1));
  }
  return mixed;
}
