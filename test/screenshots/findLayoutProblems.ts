/** Returns a description of each clipped or broken text, unlabelled control and missing translation. Runs in the page. */
export function findLayoutProblems() {
  const TOLERANCE_PX = 1;
  const CONTROL_SELECTOR = 'button, input, [role=button], [role=checkbox], [role=radio], [role=switch], [role=tab]';
  const UNTRANSLATED_PATTERN = /^[a-z]+(\.[a-zA-Z_]+)+$|\{\{|\bundefined\b|\bNaN\b/;
  // A longer word need not fit a line of the smallest phone at the largest text size.
  const SHORT_WORD_PATTERN = /(?<!\S)\p{L}\p{Ll}{1,11}(?!\S)/gu;
  const problems = [];

  const isExposed = (element) => element.checkVisibility() && !element.closest('[aria-hidden="true"]');

  /** Returns whether an ancestor cuts off `box` at the side, unless the user can scroll to it. */
  function isClipped(element, box) {
    for (let ancestor = element; ancestor; ancestor = ancestor.parentElement) {
      const { overflowX, textOverflow } = getComputedStyle(ancestor);
      if (overflowX === 'auto' || overflowX === 'scroll') return false;
      // An ellipsis is deliberate, but never on an amount.
      if (textOverflow === 'ellipsis' && !element.textContent.includes('€')) return false;
      const bounds = ancestor.getBoundingClientRect();
      const isOutside = box.left < bounds.left - TOLERANCE_PX || box.right > bounds.right + TOLERANCE_PX;
      if (isOutside && (overflowX !== 'visible' || ancestor === document.body)) return true;
    }
    return false;
  }

  function createRange(node, match) {
    const range = new Range();
    range.setStart(node, match.index);
    range.setEnd(node, match.index + match[0].length);
    return range;
  }

  const isWrapped = (range) => new Set([...range.getClientRects()].map((box) => box.top)).size > 1;

  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const node = walker.currentNode;
    const text = node.textContent.trim();
    if (!text || !isExposed(node.parentElement)) continue;
    if (isClipped(node.parentElement, node.parentElement.getBoundingClientRect()))
      problems.push(`clipped text: ${text}`);
    if (UNTRANSLATED_PATTERN.test(text)) problems.push(`missing translation: ${text}`);
    for (const word of node.textContent.matchAll(SHORT_WORD_PATTERN)) {
      if (isWrapped(createRange(node, word))) problems.push(`broken word: ${word[0]}`);
    }

    const amount = /€?[\d.,]*\d[.,]\d\d(\u00a0€)?/.exec(node.textContent);
    if (!amount?.[0].includes('€')) continue;
    const range = createRange(node, amount);
    if (isWrapped(range) || isClipped(node.parentElement, range.getBoundingClientRect()))
      problems.push(`broken amount: ${text}`);
  }

  for (const control of [...document.querySelectorAll(CONTROL_SELECTOR)].filter(isExposed)) {
    // Icon glyphs are private-use characters and name nothing.
    const name = control.getAttribute('aria-label') ?? control.textContent.replace(/\p{Co}/gu, '');
    if (!name.trim()) problems.push(`unlabelled control: ${control.outerHTML.slice(0, 120)}`);
  }
  if (document.documentElement.scrollWidth > window.innerWidth) problems.push('horizontal overflow');
  return problems;
}
