import './biometrics.css';
import type {BiometricPrompt, Biometrics} from '../../src/device/biometrics';

const KNOWN = 'Known finger';

/** Draws the dialog that a phone's system would. */
function ask({title, cancel}: BiometricPrompt): Promise<boolean> {
  const dialog = Object.assign(document.createElement('dialog'), {className: 'sensor'});
  const buttons = [KNOWN, 'Unknown finger', cancel].map(textContent =>
    Object.assign(document.createElement('button'), {
      textContent,
      onclick: () => dialog.close(textContent),
    }),
  );
  dialog.append(title, ...buttons);
  document.body.append(dialog);
  dialog.showModal();
  return new Promise(resolve => {
    dialog.onclose = () => {
      dialog.remove();
      resolve(dialog.returnValue === KNOWN);
    };
  });
}

export const biometrics: Biometrics = {kind: async () => 'fingerprint', enrol: ask, recognise: ask};
