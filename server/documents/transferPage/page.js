/* eslint-env browser */

/** A web view can neither download nor be sure of the clipboard, so the app does both for it. */
function askApp(message) {
  window.ReactNativeWebView?.postMessage(JSON.stringify(message));
  return 'ReactNativeWebView' in window;
}

for (const button of document.querySelectorAll('[data-copy]')) {
  button.addEventListener('click', async () => {
    const text = button.dataset.copy;
    if (!askApp({type: 'copy', text})) {
      await navigator.clipboard.writeText(text);
      const toast = document.querySelector('output');
      toast.textContent = toast.dataset.text;
      setTimeout(() => toast.replaceChildren(), 2000);
    }
  });
}

for (const save of document.querySelectorAll('[download]')) {
  save.href = document.querySelector('img').src;
  save.addEventListener('click', event => {
    if (askApp({type: 'save', image: save.href})) {
      event.preventDefault();
    }
  });
}
