import AxeBuilder from '@axe-core/playwright';

/** Runs before the page: scales text as Android's font size setting does. Icons keep their size. */
export function scaleText(scale) {
  const { insertRule } = CSSStyleSheet.prototype;
  CSSStyleSheet.prototype.insertRule = function (rule, at) {
    const scaled = rule.replace(
      /(font-size|line-height):([\d.]+)px/g,
      (all, name, size) => `${name}:${size * scale}px`,
    );
    return insertRule.call(this, scaled, at);
  };
}

/** Runs in the page: what is cut off, too small to tap or left untranslated on the screen in front. */
function listDisplayFaults() {
  const faults = [];
  const root = [...document.querySelectorAll('[aria-modal=true]')].at(-1) ?? document.body;
  const isShown = (element) =>
    element.checkVisibility() && !element.closest('[aria-hidden=true], select, noscript');

  const figuresAndWords = /\d+(?:[\u202f,]\d+)*|[\p{L}\p{M}]+/gu;
  const texts = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  for (let node = texts.nextNode(); node; node = texts.nextNode()) {
    if (!isShown(node.parentElement)) continue;
    if (/^[a-z]+(\.\w+)+$|\{\{|undefined|NaN/.test(node.data))
      faults.push(`not text: ${node.data}`);
    const range = new Range();
    range.selectNode(node);
    const { left, right } = range.getBoundingClientRect();
    const box = (
      node.parentElement.closest('button, [role=radio], [role=tab]') ?? document.body
    ).getBoundingClientRect();
    if (left < box.left - 1 || right > Math.min(box.right + 8, innerWidth + 1))
      faults.push(`cut off: ${node.data}`);
    for (const word of node.data.matchAll(figuresAndWords)) {
      range.setStart(node, word.index);
      range.setEnd(node, word.index + word[0].length);
      if (new Set([...range.getClientRects()].map(({ top }) => top)).size > 1)
        faults.push(`broken: ${word[0]}`);
    }
  }

  for (const control of root.querySelectorAll(
    'button, input, textarea, select, [role=radio], [role=tab], [role=checkbox], [role=slider]',
  )) {
    if (!control.checkVisibility()) continue;
    const { width, height, left, right } = control.getBoundingClientRect();
    const name = control.ariaLabel ?? control.textContent;
    if (Math.min(width, height) < 47.5) faults.push(`small target: ${name}`);
    if (left < -1 || right > innerWidth + 1) faults.push(`out of reach: ${name}`);
  }
  return faults;
}

export const findDisplayFaults = (page) => page.evaluate(listDisplayFaults);

export async function findAccessFaults(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ iframes: false, resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
}

/** Runs in the page: the scrolling part of the screen or dialog in front, if it overflows. */
function findScroller() {
  const root = [...document.querySelectorAll('[aria-modal=true]')].at(-1) ?? document.body;
  return [...root.querySelectorAll('div')].find(
    (element) =>
      element.scrollHeight > element.clientHeight + 1 &&
      /auto|scroll/.test(getComputedStyle(element).overflowY) &&
      !element.closest('[aria-hidden=true]'),
  );
}

const MAX_PARTS = 9;

/** Shows an overflowing screen part by part from its top, then puts it back where it was. */
export async function scrollThrough(page, onPart) {
  const scroller = (await page.evaluateHandle(findScroller)).asElement();
  if (!scroller) return;
  const scrollTo = (top) =>
    scroller.evaluate(async (element, to) => {
      element.scrollTop = to;
      await new Promise(requestAnimationFrame);
      return to + element.clientHeight < element.scrollHeight - 1;
    }, top);
  const [start, height] = await scroller.evaluate((element) => [
    element.scrollTop,
    element.clientHeight,
  ]);
  for (let part = 1, hasMore = true; hasMore && part <= MAX_PARTS; part += 1) {
    // Parts overlap, so that no line is only ever seen cut in two.
    hasMore = await scrollTo((part - 1) * height * 0.9);
    await onPart(part);
  }
  await scrollTo(start);
}
