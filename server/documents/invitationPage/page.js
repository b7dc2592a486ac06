/* eslint-env browser */

const button = document.querySelector('button');

button.addEventListener('click', async () => {
  await navigator.clipboard.writeText(button.value);
  button.textContent = button.dataset.copied;
});
