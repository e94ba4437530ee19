import type { Locator, Page } from '@playwright/test';
import type Axe from 'axe-core';

import { MIN_TOUCH_SIZE } from '@/theme/tokens';

declare const axe: typeof Axe;

const CONTROL_SELECTOR = ['button', 'checkbox', 'link', 'radio', 'slider', 'switch', 'tab']
  .map((role) => `[role=${role}]`)
  .concat('input', 'textarea')
  .join();

function getControls(page: Page): Locator {
  return page.locator(`:is(${CONTROL_SELECTOR}):not([aria-hidden=true] *):visible`);
}

async function findAxeViolations(page: Page): Promise<string[]> {
  const isLoaded = await page.evaluate(() => 'axe' in globalThis);
  if (!isLoaded) await page.addScriptTag({ path: require.resolve('axe-core/axe.min.js') });
  return page.evaluate(async () => {
    const { violations } = await axe.run('#root', {
      resultTypes: ['violations'],
      // This rule counts a row's caption as part of its label. `findUnspokenLabels` replaces it.
      rules: { 'label-content-name-mismatch': { enabled: false } },
    });
    return violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) =>
        nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`),
      );
  });
}

function findSmallTargets(page: Page): Promise<string[]> {
  return getControls(page).evaluateAll(
    (controls: HTMLElement[], minSize) =>
      controls
        .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minSize)
        .map(
          ({ ariaLabel, textContent, offsetWidth, offsetHeight }) =>
            `target-size: "${ariaLabel ?? textContent}" is ${offsetWidth} × ${offsetHeight}`,
        ),
    MIN_TOUCH_SIZE,
  );
}

/** Voice control needs a control's first line of text in its accessible name (WCAG 2.5.3). */
function findUnspokenLabels(page: Page): Promise<string[]> {
  return getControls(page).evaluateAll((controls: HTMLElement[]) =>
    controls.flatMap(({ role, ariaLabel, innerText }) => {
      const normalize = (text: string) => text.replace(/\s/g, ' ').toLowerCase();
      const label = innerText.split('\n').find((line) => /[a-z]{2}/i.test(line));
      // The text in a chart's slider is its value.
      if (!ariaLabel || !label || role === 'slider') return [];
      if (normalize(ariaLabel).includes(normalize(label))) return [];
      return `label-in-name: "${ariaLabel}" lacks "${label}"`;
    }),
  );
}

/** Finds words and numbers that are split across lines, which could be misread. */
function findSplitWords(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const splitWords: string[] = [];
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    for (let node = walker.nextNode(); node; node = walker.nextNode()) {
      if (node.parentElement?.closest('[aria-hidden=true]')) continue;
      // A longer word, such as a chemical name, may be wider than the screen.
      for (const match of String(node.textContent).matchAll(/\b\w[\w.]{0,12}\w\b/g)) {
        const range = new Range();
        range.setStart(node, match.index);
        range.setEnd(node, match.index + match[0].length);
        if (range.getClientRects().length > 1) splitWords.push(`split-word: "${match[0]}"`);
      }
    }
    return splitWords;
  });
}

/** Describes each serious axe-core violation, undersized or misnamed control and split word. */
export async function findAccessibilityViolations(page: Page): Promise<string[]> {
  return [
    ...(await findAxeViolations(page)),
    ...(await findSmallTargets(page)),
    ...(await findUnspokenLabels(page)),
    ...(await findSplitWords(page)),
  ];
}
