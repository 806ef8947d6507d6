import type { Page } from '@playwright/test';

const LARGE_FONT_SCALE = 2;

interface Fiber {
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
  return: Fiber | null;
}

/** Runs in the page. It scales text as a phone does, and returns a function that undoes it. */
function applyFontScale(fontScale: number): () => void {
  const originalSizes = new Map<HTMLElement, string>();

  // react-native-web drops both props, so only React's tree has them.
  function getMultiplier(element: HTMLElement): number {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber$')) ?? '';
    let fiber = Reflect.get(element, fiberKey) as Fiber | null;
    for (; fiber; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return Math.min(fontScale, maxFontSizeMultiplier);
    }
    return fontScale;
  }

  function scaleNewElements(): void {
    const texts = [...document.querySelectorAll<HTMLElement>('[dir], [dir] span, input, textarea')]
      .filter((element) => !originalSizes.has(element))
      .map((element) => ({ element, fontSize: parseFloat(getComputedStyle(element).fontSize) }));
    for (const { element, fontSize } of texts) {
      originalSizes.set(element, element.style.fontSize);
      element.style.fontSize = `${fontSize * getMultiplier(element)}px`;
    }
  }

  function reportFontScale(value: number): void {
    globalThis.e2eFontScale = value;
    window.visualViewport?.dispatchEvent(new Event('resize'));
  }

  const observer = new MutationObserver(scaleNewElements);
  observer.observe(document.body, { childList: true, subtree: true });
  scaleNewElements();
  reportFontScale(fontScale);
  return () => {
    observer.disconnect();
    originalSizes.forEach((fontSize, element) => (element.style.fontSize = fontSize));
    reportFontScale(1);
  };
}

/**
 * Runs `action` at a 200% font scale. Scaling is linear, as on iOS and before Android 14; later
 * Android versions enlarge big text less.
 */
export async function runWithLargeText(page: Page, action: () => Promise<void>): Promise<void> {
  const restore = await page.evaluateHandle(applyFontScale, LARGE_FONT_SCALE);
  await action();
  await restore.evaluate((restoreFontScale) => restoreFontScale());
}
