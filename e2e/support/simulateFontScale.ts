import type { Page } from '@playwright/test';

/** The part of a React fiber that leads to the props of the component that drew an element. */
interface Fiber {
  return: Fiber | null;
  memoizedProps: { maxFontSizeMultiplier?: number } | null;
}

/** Runs in the page. Icon glyphs have no `maxFontSizeMultiplier` and keep their size. */
function scaleTextElements(fontScale: number): void {
  const scaledElements = new WeakSet<Element>();

  function findMaxScale(element: Element): number | undefined {
    const entry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'));
    for (let fiber = entry?.[1] as Fiber | null; fiber; fiber = fiber.return) {
      const maxScale = fiber.memoizedProps?.maxFontSizeMultiplier;
      if (maxScale !== undefined) return maxScale;
    }
    return undefined;
  }

  new MutationObserver(() => {
    const elements = document.querySelectorAll<HTMLElement>('[dir=auto], [dir=auto] span');
    const sizes = [...elements]
      .filter((element) => !scaledElements.has(element))
      .map((element) => {
        const { fontSize, lineHeight } = getComputedStyle(element);
        return { element, fontSize, lineHeight };
      });
    for (const { element, fontSize, lineHeight } of sizes) {
      const scale = Math.min(fontScale, findMaxScale(element) ?? 1);
      element.style.fontSize = `calc(${fontSize} * ${scale})`;
      element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
      scaledElements.add(element);
    }
  }).observe(document, { childList: true, subtree: true });
}

/**
 * Imitates a phone's text size setting, which react-native-web lacks: it reports a constant
 * `fontScale` and ignores `maxFontSizeMultiplier`. Call it before the page loads.
 */
export async function simulateFontScale(page: Page, fontScale: number): Promise<void> {
  await page.route('**/*.js', async (route) => {
    const response = await route.fetch();
    const body = (await response.text()).replaceAll('fontScale:1,', `fontScale:${fontScale},`);
    await route.fulfill({ response, body });
  });
  await page.addInitScript(scaleTextElements, fontScale);
}
