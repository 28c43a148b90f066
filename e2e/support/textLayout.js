// These functions run in the page, so each one is self-contained.

/** A browser has no font scale, so this enlarges what a phone would enlarge. */
export function applyTextScale(scale) {
  const UNSCALED_FONT_SIZE = 36;
  document.getElementById('text-scale')?.remove();
  if (scale === 1) return;

  const elements = [...document.querySelectorAll('.phone :is([dir="auto"], span, input, textarea)')].filter(
    (element) => !element.closest('[role="tablist"], [aria-hidden="true"]'),
  );
  const fonts = elements.map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { fontSize, lineHeight, factor: parseFloat(fontSize) < UNSCALED_FONT_SIZE ? scale : 1 };
  });
  elements.forEach((element, index) => (element.dataset.textIndex = index));
  const rules = fonts.map(
    ({ fontSize, lineHeight, factor }, index) => `[data-text-index="${index}"] {
      font-size: calc(${fontSize} * ${factor}) !important;
      line-height: calc(${lineHeight} * ${factor}) !important;
    }`,
  );
  document.head.append(
    Object.assign(document.createElement('style'), { id: 'text-scale', textContent: rules.join('') }),
  );
}

/** Describes each text under `rootSelector` that sticks out of a box around it, or wraps inside a word. */
export function findTextOverflows(rootSelector) {
  const TOLERANCE_PX = 1;
  /** A longer word, such as an email address, may wrap anywhere. */
  const MAX_WORD_LENGTH = 18;

  function getLineRects(node, start = 0, end = node.length) {
    const range = document.createRange();
    range.setStart(node, start);
    range.setEnd(node, end);
    return [...range.getClientRects()].filter(({ width }) => width > 0);
  }

  function isOverflowing(element, wordRects) {
    const style = getComputedStyle(element);
    // Scrolling sideways and an ellipsis are deliberate.
    if (style.overflowX === 'auto' || style.textOverflow === 'ellipsis') return false;

    const { left, right } = element.getBoundingClientRect();
    const isBox = style.overflowX === 'hidden' || style.backgroundColor !== 'rgba(0, 0, 0, 0)';
    if (isBox && wordRects.some((rect) => rect.left < left - TOLERANCE_PX || rect.right > right + TOLERANCE_PX)) {
      return true;
    }
    return !element.matches('.phone') && isOverflowing(element.parentElement, wordRects);
  }

  const problems = [];
  for (const root of document.querySelectorAll(rootSelector)) {
    const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
    while (walker.nextNode()) {
      const node = walker.currentNode;
      if (node.parentElement.closest('[aria-hidden="true"], svg')) continue;

      const words = [...node.data.matchAll(/[^\s\-–/]+/g)].map(({ 0: text, index }) => ({
        text,
        rects: getLineRects(node, index, index + text.length),
      }));
      const wordRects = words.flatMap(({ rects }) => rects);
      if (isOverflowing(node.parentElement, wordRects)) problems.push(`overflows: ${node.data}`);
      for (const { text, rects } of words) {
        const isWrapped = rects.length > 1 && rects.at(-1).top >= rects[0].top + rects[0].height / 2;
        if (isWrapped && text.length <= MAX_WORD_LENGTH) problems.push(`wraps inside the word: ${text}`);
      }
    }
  }
  return problems;
}
