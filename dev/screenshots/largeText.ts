import type { Page } from '@playwright/test';

interface TextFiber {
  return: TextFiber | null;
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
}

/** Runs in the page. react-native-web drops the scaling props, so they are read from React's tree. */
function observeTextElements(fontScale: number): void {
  const scaledElements = new WeakSet<Element>();

  function getElementScale(element: Element): number {
    let fiber: TextFiber | null = Object.entries(element).find(([key]) =>
      key.startsWith('__reactFiber'),
    )?.[1];
    for (; fiber; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return Math.min(maxFontSizeMultiplier, fontScale);
    }
    return fontScale;
  }

  new MutationObserver(() => {
    for (const element of document.querySelectorAll<HTMLElement>('[dir="auto"]')) {
      if (scaledElements.has(element)) continue;
      scaledElements.add(element);
      const { fontSize, lineHeight } = getComputedStyle(element);
      const scale = getElementScale(element);
      element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
      element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
    }
  }).observe(document, { childList: true, subtree: true });
}

/** Approximates the phone's text-size setting, which a browser does not have. */
export async function emulateFontScale(page: Page, fontScale: number): Promise<void> {
  await page.addInitScript(observeTextElements, fontScale);
}
