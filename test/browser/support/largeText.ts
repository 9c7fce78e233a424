import type { Page } from '@playwright/test';

/** Doubles the font size and line height of the text that is on the page. Icons keep their size. */
export function doubleTextSize(page: Page): Promise<void> {
  return page.evaluate(() => {
    const textElements = [...document.querySelectorAll<HTMLElement>('.preview-phone *')].filter(
      (element) =>
        element.matches('input, textarea, span, [dir]') &&
        !element.hasAttribute('data-is-doubled') &&
        !getComputedStyle(element).fontFamily.includes('Ionicons'),
    );
    // Every size is read before any is written, because nested text inherits its size.
    const sizes = textElements.map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontSize: parseFloat(fontSize), lineHeight: parseFloat(lineHeight) };
    });
    for (const { element, fontSize, lineHeight } of sizes) {
      element.toggleAttribute('data-is-doubled');
      element.style.fontSize = `${fontSize * 2}px`;
      element.style.lineHeight = `${lineHeight * 2}px`;
    }
  });
}

/** Lists the texts and controls that are cut off at the left or right, outside a horizontal list. */
export function listHorizontalOverflows(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    function isClipped(element: Element): boolean {
      const { left, right } = element.getBoundingClientRect();
      for (let ancestor = element.parentElement; ancestor; ancestor = ancestor.parentElement) {
        const { overflowX } = getComputedStyle(ancestor);
        if (overflowX === 'auto') return false;
        const bounds = ancestor.getBoundingClientRect();
        const isBoundary = overflowX === 'hidden' || ancestor.matches('button, body');
        if (isBoundary && (left < bounds.left - 1 || right > bounds.right + 1)) return true;
      }
      return false;
    }

    const isTruncated = (element: Element) =>
      element.matches('[dir]:not(input)') && element.scrollWidth > element.clientWidth + 1;

    return [...document.querySelectorAll('.preview-phone :is([dir], [role], input, textarea)')]
      .filter(
        (element) => element.checkVisibility() && (isClipped(element) || isTruncated(element)),
      )
      .map((element) => element.ariaLabel ?? element.textContent);
  });
}
