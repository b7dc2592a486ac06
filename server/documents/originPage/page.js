/* eslint-env browser */

function post(path, body) {
  return fetch(path, {
    method: 'POST',
    headers: {'content-type': 'application/json', 'accept-language': document.documentElement.lang},
    body: JSON.stringify(body),
  });
}

/** The card arrives counting every scan, and stays so if this browser cannot say which is its own. */
async function noteScan(card) {
  card.setAttribute('aria-busy', 'true');
  try {
    const deviceId = localStorage.getItem('originDeviceId') || crypto.randomUUID();
    localStorage.setItem('originDeviceId', deviceId);
    const answer = await post(card.dataset.action, {code: card.dataset.code, deviceId});
    if (answer.ok) {
      const {tone, title, hint} = (await answer.json()).history;
      card.className = tone;
      card.querySelector('b').textContent = title;
      card.querySelector('p').textContent = hint;
    }
  } finally {
    card.removeAttribute('aria-busy');
  }
}

async function sendReport(form) {
  const [button, output] = [form.querySelector('button'), form.querySelector('output')];
  button.disabled = true;
  try {
    const answer = await post(form.dataset.action, Object.fromEntries(new FormData(form)));
    output.textContent = answer.ok ? form.dataset.sent : (await answer.json()).message;
    if (answer.ok) {
      form.replaceChildren(output);
    }
  } catch {
    output.textContent = form.dataset.notSent;
  }
  button.disabled = false;
}

for (const card of document.querySelectorAll('#history')) {
  // A page that is only being loaded ahead of time, or for a preview, is not looked at.
  if (document.hidden) {
    document.addEventListener('visibilitychange', () => noteScan(card), {once: true});
  } else {
    noteScan(card);
  }
}

for (const form of document.querySelectorAll('#report')) {
  form.hidden = false;
  form.addEventListener('change', () => {
    form.elements.note.required = form.elements.reason.value === 'other';
  });
  form.addEventListener('submit', event => {
    event.preventDefault();
    sendReport(form);
  });
}
