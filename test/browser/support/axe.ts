/** Checks the page's accessibility with axe. */
import axe from 'axe-core';
import type { Page } from 'playwright-core';

/** One line for each element that breaks a rule. `selector` narrows the check to part of the page. */
export async function axeViolations(page: Page, selector = 'html'): Promise<string[]> {
  await page.evaluate(`if (!window.axe) { ${axe.source} }`);
  const { violations }: axe.AxeResults = await page.evaluate(async within => {
    // A color that is still fading in would be read as low contrast.
    const ending = document
      .getAnimations()
      .filter(animation => animation.effect?.getComputedTiming().endTime !== Infinity);
    await Promise.allSettled(ending.map(animation => animation.finished));
    return window.axe.run(within, { resultTypes: ['violations'], iframes: false });
  }, selector);
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(node => `${id}: ${node.failureSummary} ${node.html}`.replace(/\s+/g, ' ')),
  );
}
