export type DeviceAccess = 'granted' | 'denied' | 'unavailable';

/** A part of the device that the user must allow. */
export interface Guarded {
  /** Asks the user, unless they have answered for good. */
  requestAccess(): Promise<DeviceAccess>;
  /** Where the platform lets an app open its own permissions. */
  openSettings?: () => Promise<void>;
}
