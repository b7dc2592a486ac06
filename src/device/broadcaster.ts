import type {ComponentType} from 'react';
import type {Publishing} from '../../models/lives';
import type {Guarded} from './access';

export interface CameraProps {
  facing: 'front' | 'back';
  muted?: boolean;
  /** Where to send picture and sound. Without it, the camera is only a preview. */
  publishing?: Publishing;
  /** Sending broke off or could not start. It starts again when `publishing` is given anew. */
  onDrop?: () => void;
}

/** Access covers both the camera and the microphone. */
export interface Broadcaster extends Guarded {
  /** Fills its parent, and holds the camera while it is mounted. */
  Camera: ComponentType<CameraProps>;
}
