/** Text is trimmed, and a workbook's date is ISO text. */
export type Cell = string | number;

export interface SheetRow {
  /** The line of the file that it starts on, counted from 1. */
  row: number;
  /** Where a spreadsheet shows a CSV's row, since a cell can hold several lines. */
  shownAt?: number;
  cells: (Cell | undefined)[];
  /** A quotation mark in it never closes, so nothing from here on can be trusted. */
  broken?: boolean;
}

/** The rows that are not blank, read a piece at a time so that other requests are served meanwhile. */
export type Sheet = AsyncIterable<SheetRow>;

export const MOST_COLUMNS = 500;

export function isFilled(cell: Cell | undefined): cell is Cell {
  return cell !== undefined && cell !== '';
}
