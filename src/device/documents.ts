import type {Photo} from './photos';

export interface PickedDocument {
  name: string;
  /** In bytes. Null where the file's provider does not say. */
  size: number | null;
  file: Photo['file'];
}

export interface DocumentPicker {
  /** A CSV or XLSX file, or nothing if the user backs out. Rejects if the picker cannot open. */
  pickSheet(): Promise<PickedDocument | undefined>;
}
