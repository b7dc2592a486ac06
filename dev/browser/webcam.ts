import type {DeviceAccess} from '../../src/device/access';

export const fill = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  objectFit: 'cover',
} as const;

export function close(stream: MediaStream): void {
  stream.getTracks().forEach(track => track.stop());
}

/** A browser asks its user only when the device is opened. */
export async function accessTo(opening: Promise<MediaStream>): Promise<DeviceAccess> {
  try {
    close(await opening);
    return 'granted';
  } catch (error) {
    return (error as Error).name === 'NotAllowedError' ? 'denied' : 'unavailable';
  }
}
