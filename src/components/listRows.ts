import type {Page} from '../../models/paging';
import {type HeldPage, shelvedIds} from '../services/heldPages';

/** Holds the place of an item whose page is shelved. */
export class Shelved {
  constructor(readonly id: string) {}
}

/** While any of its items is shelved, a row is only its own number, which takes no memory. */
export type ListRow<Item> = Item[] | number;

interface Rows<Item> {
  rows: ListRow<Item>[];
  /** The page that each row needs. */
  pageOfRow: number[];
}

/** Adds to a list's items or moves them, judging by ids alone. */
export type Arrange<Item> = (cells: (Item | Shelved)[]) => (Item | Shelved)[];

/** An item that moved between two requests can be on two pages; it is shown once. */
export function itemsOf<Item extends {id: string}>(pages: Page<Item>[] = []): Item[] {
  return [...new Map(pages.flatMap(page => page.items).map(item => [item.id, item])).values()];
}

/** FlashList's own `numColumns` lets rows overlap when an item gives way to a shorter one. */
export function inRowsOf<Cell>(columns: number, cells: Cell[]): Cell[][] {
  return Array.from({length: Math.ceil(cells.length / columns)}, (_, row) =>
    cells.slice(row * columns, (row + 1) * columns),
  );
}

/** Shelving a page or bringing it back moves no item to another row. */
export function rowsOf<Item extends {id: string}>(
  pages: HeldPage<Item>[],
  columns: number,
  arrange: Arrange<Item> = cells => cells,
): Rows<Item> {
  const byId = new Map<string, Item | Shelved>();
  const pageOf = new Map<Item | Shelved, number>();
  pages.forEach((page, at) =>
    [...page.items, ...shelvedIds(page).map(id => new Shelved(id))].forEach(cell => {
      const earlier = byId.get(cell.id);
      if (!earlier || !(cell instanceof Shelved)) {
        byId.set(cell.id, cell);
        pageOf.set(cell, (earlier && pageOf.get(earlier)) ?? at);
      }
    }),
  );

  const pageOfRow: number[] = [];
  const rows = inRowsOf(columns, arrange([...byId.values()])).map((cells, row) => {
    const shelved = cells.find(cell => cell instanceof Shelved);
    const [page] = (shelved ? [shelved] : cells).flatMap(cell => pageOf.get(cell) ?? []);
    pageOfRow.push(page ?? pageOfRow.at(-1) ?? 0);
    return shelved ? row : (cells as Item[]);
  });
  return {rows, pageOfRow};
}

export function itemsIn<Item>(row: ListRow<Item> = []): Item[] {
  return typeof row === 'number' ? [] : row;
}
