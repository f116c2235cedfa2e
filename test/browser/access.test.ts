/** Every screen and state passes axe, fits a small phone and has thumb-sized controls. */
import { expect, inject, test } from 'vitest';
import { PHONE_SIZES, TOURS, walkTour } from '../screenshots/tours';
import { axeViolations } from './support';
import { isFromTheApp } from './support/flow';

/** Runs in the page. */
function layoutFaults() {
  const controls = document.querySelectorAll(
    '[role=button], [role=radio], [role=checkbox], [role=tab]',
  );
  const tooSmall = [...controls].filter(
    ({ offsetWidth, offsetHeight }) => offsetWidth > 0 && Math.min(offsetWidth, offsetHeight) < 44,
  );
  const tooWide = [document.documentElement].filter(root => root.scrollWidth > innerWidth);
  return [...tooSmall, ...tooWide].map(element => element.outerHTML.slice(0, 200));
}

test.each(TOURS)('$name', async tour => {
  const faults: string[] = [];
  const logged = await walkTour(
    tour,
    inject('appDir'),
    PHONE_SIZES['320x568'],
    async ({ page }, state) => {
      const found = [...(await axeViolations(page)), ...(await page.evaluate(layoutFaults))];
      faults.push(...found.map(fault => `${state}: ${fault}`));
    },
  );
  expect(faults).toEqual([]);
  expect(logged.filter(isFromTheApp)).toEqual([]);
});
