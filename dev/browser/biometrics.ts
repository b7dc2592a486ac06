import type {BiometricPrompt, Biometrics} from '../../src/device/biometrics';
import {askAsSystem} from './systemDialog';

const KNOWN = 'Known finger';

async function ask({title, cancel}: BiometricPrompt): Promise<boolean> {
  return (await askAsSystem(title, [KNOWN, 'Unknown finger', cancel])) === KNOWN;
}

export const biometrics: Biometrics = {kind: async () => 'fingerprint', enrol: ask, recognise: ask};
