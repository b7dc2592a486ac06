import './systemDialog.css';

/** Draws the dialog that a phone's system would, and gives the answer that was pressed. */
export function askAsSystem(title: string, answers: string[]): Promise<string> {
  const dialog = Object.assign(document.createElement('dialog'), {className: 'system'});
  const buttons = answers.map(textContent =>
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
      resolve(dialog.returnValue);
    };
  });
}
