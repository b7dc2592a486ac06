/* eslint-env browser */
/* global axe */
// Runs in the page, beside axe-core.
(() => {
  const SMALLEST_TARGET = 44;
  const TARGETS =
    'button, a[href], input, textarea, [role=button], [role=tab], [role=radio], [role=checkbox], [role=switch], [role=menuitem], [role=combobox]';
  const RAW =
    /\b[a-z]+(?:[.:][a-z][a-zA-Z_]+){1,}\b(?<!\.(?:example|com|vn|csv|xlsx))|\b[a-z]+_[a-z_]+\b|{{|\b(?:undefined|null|NaN|Invalid Date)\b|\[object|[\da-f]{8}-[\da-f]{4}-/;

  const top = () => [...document.querySelectorAll('[aria-modal=true]')].at(-1) ?? document.body;
  const shown = element =>
    !element.closest('[aria-hidden=true], [inert]') &&
    element.checkVisibility({visibilityProperty: true, opacityProperty: true});
  const nameOf = element =>
    (element.getAttribute('aria-label') || element.textContent || element.tagName)
      .replace(/\p{Co}/gu, '')
      .slice(0, 60);

  function* ancestorsOf(element) {
    for (let at = element; at; at = at.parentElement) {
      yield at;
    }
  }

  function textsIn(root) {
    const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
    const texts = [];
    while (walker.nextNode()) {
      if (walker.currentNode.data.trim() && shown(walker.currentNode.parentElement)) {
        texts.push(walker.currentNode);
      }
    }
    return texts;
  }

  /** Follows a text's box outwards, until something scrolls it, ends it with … or cuts it. */
  function cutOf(text) {
    const range = document.createRange();
    range.selectNode(text);
    const box = range.getBoundingClientRect();
    let scrollsDown = false;
    for (const element of ancestorsOf(text.parentElement)) {
      const style = getComputedStyle(element);
      if (
        style.textOverflow === 'ellipsis' ||
        style.webkitLineClamp !== 'none' ||
        style.overflowX === 'auto'
      ) {
        return undefined;
      }
      scrollsDown ||= style.overflowY === 'auto';
      const frame = element.getBoundingClientRect();
      const cuts = style.overflowX === 'hidden';
      const framed = cuts || parseFloat(style.borderRightWidth) > 0;
      if (framed && (box.right > frame.right + 1 || box.left < frame.left - 1)) {
        return 'overflow';
      }
      if (cuts && !scrollsDown && (box.bottom > frame.bottom + 3 || box.top < frame.top - 3)) {
        return 'clipped';
      }
    }
    return undefined;
  }

  /** A word that is wider than its box goes on in the next line. */
  function breaksAWord(text) {
    const range = document.createRange();
    return [...text.data.matchAll(/(?<![\p{L}\d.@/])[\p{L}\d.]{2,16}(?![\p{L}\d.@/])/gu)].some(
      word => {
        range.setStart(text, word.index);
        range.setEnd(text, word.index + word[0].length);
        return new Set([...range.getClientRects()].map(line => Math.round(line.top))).size > 1;
      },
    );
  }

  const ruler = document.createElement('canvas').getContext('2d');

  function cutsPlaceholder(input) {
    const {fontWeight, fontSize, fontFamily, paddingLeft, paddingRight} = getComputedStyle(input);
    ruler.font = `${fontWeight} ${fontSize} ${fontFamily}`;
    const room = input.clientWidth - parseFloat(paddingLeft) - parseFloat(paddingRight);
    return !input.value && ruler.measureText(input.placeholder).width > room + 1;
  }

  function layoutFindings() {
    const found = [];
    for (const text of textsIn(top())) {
      const kinds = [cutOf(text), RAW.test(text.data) && 'raw', breaksAWord(text) && 'split word'];
      found.push(...kinds.filter(Boolean).map(kind => ({kind, what: text.data.slice(0, 60)})));
    }
    for (const input of [...top().querySelectorAll('input[placeholder]')].filter(shown)) {
      if (cutsPlaceholder(input)) {
        found.push({kind: 'cut placeholder', what: input.placeholder});
      }
    }
    for (const target of [...top().querySelectorAll(TARGETS)].filter(shown)) {
      const {width, height} = target.getBoundingClientRect();
      // WCAG leaves out a link inside a sentence.
      const inline = getComputedStyle(target).display === 'inline';
      if (!inline && Math.min(width, height) < SMALLEST_TARGET - 0.5) {
        found.push({
          kind: 'small target',
          what: `${nameOf(target)} (${Math.round(width)}×${Math.round(height)})`,
        });
      }
      if (RAW.test(target.getAttribute('aria-label') ?? '')) {
        found.push({kind: 'raw', what: nameOf(target)});
      }
    }
    return found;
  }

  async function accessFindings() {
    const {violations} = await axe.run(top(), {resultTypes: ['violations'], iframes: false});
    return violations
      .filter(({impact}) => impact === 'serious' || impact === 'critical')
      .flatMap(({id, nodes}) =>
        nodes.map(({target, failureSummary}) => ({
          kind: `axe ${id}`,
          what: `${nameOf(document.querySelector(target[0]) ?? document.head)}: ${failureSummary.split('\n')[1]?.trim()}`,
        })),
      );
  }

  /** How much taller the window must be to show all that scrolls. */
  function hiddenHeight() {
    const scrollers = [...top().querySelectorAll('div')].filter(
      element =>
        element.scrollHeight > element.clientHeight &&
        getComputedStyle(element).overflowY === 'auto' &&
        shown(element),
    );
    return Math.max(0, ...scrollers.map(element => element.scrollHeight - element.clientHeight));
  }

  /** A pulse never ends, and is no reason to wait. */
  const loops = element => /scale\(/.test(element.style?.transform);

  let changedAt = 0;
  new MutationObserver(changes => {
    if (changes.some(({target}) => !loops(target))) {
      changedAt = performance.now();
    }
  }).observe(document, {subtree: true, childList: true, attributes: true});

  async function isAtRest() {
    await new Promise(done => requestAnimationFrame(() => requestAnimationFrame(done)));
    return (
      performance.now() - changedAt > 80 &&
      document.fonts.status === 'loaded' &&
      ![...document.querySelectorAll('[role=progressbar]:not([aria-valuenow])')].some(shown)
    );
  }

  // React reports an error that it recovered from by a number, with the real one as its cause.
  addEventListener('error', ({error}) => error?.cause && console.error(error.cause));

  window.gallery = {layoutFindings, accessFindings, hiddenHeight, isAtRest};
})();
