import type {ComponentType} from 'react';
import type {Guarded} from './access';

export interface ViewfinderProps {
  /** Reads a carrier's barcodes as well as QRs. */
  barcodes?: boolean;
  /** Called again and again while a code is in view. */
  onRead: (text: string) => void;
}

export interface Scanner extends Guarded {
  /** Fills its parent, and holds the camera while it is mounted. */
  Viewfinder: ComponentType<ViewfinderProps>;
}
