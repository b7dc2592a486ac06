/* eslint-env browser */

// A browser never says whether an app took a link. If this page is still in front, none did.
const WAIT_FOR_APP = 2000;
let waiting;

function offerApp() {
  const store = [...document.querySelectorAll('[data-phones]')].find(link =>
    new RegExp(link.dataset.phones).test(navigator.userAgent),
  );
  const help = document.querySelector('details');
  help.open = true;
  help.scrollIntoView({block: 'center'});
  if (store) {
    location.assign(store.href);
  }
}

const stopWaiting = () => clearTimeout(waiting);
window.addEventListener('blur', stopWaiting);
document.addEventListener('visibilitychange', stopWaiting);
document.querySelector('#open').addEventListener('click', () => {
  stopWaiting();
  waiting = setTimeout(offerApp, WAIT_FOR_APP);
});

const copy = document.querySelector('button');
copy?.addEventListener('click', async () => {
  await navigator.clipboard.writeText(copy.value);
  copy.textContent = copy.dataset.copied;
});
