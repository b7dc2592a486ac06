export type BiometricKind = 'face' | 'fingerprint';

/** The words of the system's own dialog. */
export interface BiometricPrompt {
  title: string;
  cancel: string;
}

export interface Biometrics {
  /** Null when the device has none, or none is set up. */
  kind(): Promise<BiometricKind | null>;
  /** Sets the lock up. False unless a known face or finger is shown. */
  enrol(prompt: BiometricPrompt): Promise<boolean>;
  recognise(prompt: BiometricPrompt): Promise<boolean>;
}
