/** `npm run screenshots`: every screen and state at two phone sizes, and the README's pictures. */
import { Argument, program } from 'commander';
import { buildApp } from '../browser/support';
import { PHONE_SIZES, TOURS, walkTour } from './tours';

const IN_README = ['find-list', 'find-map-preview', 'place-top', 'feedback-history'];
const MOTION_ENDS_MS = 500;

const tourNames = TOURS.map(tour => tour.name);
const [wanted] = program
  .name('npm run screenshots --')
  .description('Writes a picture of each screen and state to screenshots/.')
  .addArgument(new Argument('[tours...]').choices(tourNames).default(tourNames, 'all'))
  .parse().processedArgs;

async function capture() {
  const { appDir, remove } = await buildApp({ production: true });
  for (const tour of TOURS.filter(({ name }) => wanted.includes(name))) {
    const sizes = Object.entries(PHONE_SIZES).map(([size, options], index) =>
      walkTour(tour, appDir, { ...options, deviceScaleFactor: 2 }, async ({ page }, state) => {
        await page.waitForTimeout(MOTION_ENDS_MS);
        await page.screenshot({ path: `screenshots/${size}/${state}.png` });
        if (index === 0 && IN_README.includes(state))
          await page.screenshot({ path: `docs/images/${state}.png` });
      }),
    );
    await Promise.all(sizes);
    console.log(`Captured ${tour.name}`);
  }
  await remove();
}

void capture();
