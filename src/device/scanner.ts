import type {ComponentType} from 'react';

export type CameraAccess = 'granted' | 'denied' | 'unavailable';

export interface ViewfinderProps {
  /** Called again and again while a QR is in view. */
  onRead: (text: string) => void;
}

export interface Scanner {
  /** Asks the user, unless they have answered for good. */
  requestAccess(): Promise<CameraAccess>;
  /** Where the platform lets an app open its own permissions. */
  openSettings?: () => Promise<void>;
  /** Fills its parent, and holds the camera while it is mounted. */
  Viewfinder: ComponentType<ViewfinderProps>;
}
