import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

const LATIN_IN_EVERY_LANGUAGE =
  /\b(BidTayaar|PAN|GST|GeM|MSME|EMD|CRAC|MRP|IFSC|CIN|DSC|LLP|CA|OTP|SC\/ST|WhatsApp|Google|txt|DELETE|BT-\w+)\b|\((Micro|Small|Medium|Above MSME limits)\)|[\w.@-]+\.(in|com)\b/g;

export function englishIn(text) {
  return text.replace(LATIN_IN_EVERY_LANGUAGE, '').match(/[a-z]{2,}/gi) ?? [];
}

/** Fails on a raw key or placeholder and, outside English, on any English word, spoken labels included. */
export async function expectWording(page, language, stop) {
  const text = await page.evaluate(() =>
    [
      document.body.innerText,
      ...Array.from(document.querySelectorAll('[aria-label]'), (each) => each.ariaLabel),
    ].join('\n'),
  );
  expect
    .soft(text.replace(LATIN_IN_EVERY_LANGUAGE, ''), stop)
    .not.toMatch(/\{\{|[a-z]{3}\.[a-zA-Z]{2}|undefined|NaN/);
  if (language !== 'en') expect.soft(englishIn(text.replaceAll('English', '')), stop).toEqual([]);
}

export async function expectAccessible(page, stop) {
  const { violations } = await new AxeBuilder({ page })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'])
    .setLegacyMode()
    .analyze();
  expect
    .soft(
      violations.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`),
      stop,
    )
    .toEqual([]);
}

/** Fails on text that leaves its box or the screen, a word broken across lines, or a control under 48 points. */
export async function expectTidyLayout(page, stop, { mayBreakWords = false } = {}) {
  const faults = await page.evaluate((allowBreaks) => {
    const found = [];
    const isShown = (element) =>
      element.checkVisibility({ opacityProperty: true }) && !element.closest('[aria-hidden="true"]');

    for (const control of document.querySelectorAll(
      'button, input, select, textarea, [role=checkbox], [role=radio], [role=tab], [role=switch]',
    )) {
      const { width, height } = control.getBoundingClientRect();
      if (isShown(control) && Math.min(width, height) < 47.5)
        found.push(`small: ${control.ariaLabel ?? control.innerText}`);
    }

    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    const range = document.createRange();
    while (walker.nextNode()) {
      const node = walker.currentNode;
      const element = node.parentElement;
      if (!isShown(element) || getComputedStyle(element).textOverflow === 'ellipsis') continue;
      const box = (
        element.closest('button, [role=tab], [role=radio]') ?? element.parentElement
      ).getBoundingClientRect();
      if (element.getBoundingClientRect().bottom > box.bottom + 1) found.push(`too tall: ${node.data}`);
      for (const { 0: word, index } of node.data.matchAll(/[\p{L}\p{M}\p{N}\p{Cf}]+/gu)) {
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        const { left, right } = range.getBoundingClientRect();
        if (left < Math.max(0, box.left) - 1 || right > Math.min(innerWidth, box.right) + 1)
          found.push(`too wide: ${node.data}`);
        const tops = Array.from(range.getClientRects(), (rect) => rect.top);
        if (!allowBreaks && Math.max(...tops) - Math.min(...tops) > 8) found.push(`broken: ${word}`);
      }
    }
    return found;
  }, mayBreakWords);
  expect.soft(faults, stop).toEqual([]);
}

/** Doubles text as a phone's setting would, as far as each text allows. */
export function doubleTextSize(page) {
  return page.addInitScript(() => {
    new MutationObserver(() => {
      for (const element of document.querySelectorAll('[dir=auto]:not([data-scaled])')) {
        const { fontSize, lineHeight } = getComputedStyle(element);
        element.dataset.scaled = 'yes';
        // The browser build drops these two props, so they are read from the Text that drew the element.
        let fiber = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'))[1];
        while (fiber.return && !fiber.type?.displayName?.startsWith('Text')) fiber = fiber.return;
        const { allowFontScaling = true, maxFontSizeMultiplier = 2 } = fiber.memoizedProps ?? {};
        const scale = allowFontScaling ? maxFontSizeMultiplier : 1;
        element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
        element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
      }
    }).observe(document, { childList: true, subtree: true });
  });
}

/** With SCREENSHOTS set to a folder, saves the screen as it stands and again at its full height. */
export async function photograph(page, name) {
  const folder = process.env.SCREENSHOTS;
  if (!folder) return;
  await page.screenshot({ path: `${folder}/${name}.png` });
  const size = page.viewportSize();
  const hidden = await page.evaluate(() =>
    Math.max(
      ...Array.from(document.querySelectorAll('div:not([aria-hidden="true"] *)'), (each) =>
        getComputedStyle(each).overflowY === 'auto' ? each.scrollHeight - each.clientHeight : 0,
      ),
    ),
  );
  await page.setViewportSize({ ...size, height: size.height + hidden });
  await page.screenshot({ path: `${folder}/full/${name}.png` });
  await page.setViewportSize(size);
}
