/** Redraws both phone projects' icons and launch images: `npx tsx dev/icons/render.ts`. */
import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import { chromium } from 'playwright-core';
import { emblem } from './emblem';

type Picture = [path: string, drawing: keyof typeof emblem, pixels: number];

const IOS = join(import.meta.dirname, '../../ios/Nearlands/Images.xcassets');
const ANDROID = join(import.meta.dirname, '../../android/app/src/main/res');
const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const LAUNCH_POINTS = 160;

const PICTURES: Picture[] = [
  [`${IOS}/AppIcon.appiconset/AppIcon.png`, 'square', 1024],
  ...[2, 3].map((scale): Picture => [
    `${IOS}/LaunchEmblem.imageset/LaunchEmblem@${scale}x.png`,
    'round',
    LAUNCH_POINTS * scale,
  ]),
  ...Object.entries(ANDROID_SCALES).flatMap(([density, scale]): Picture[] => [
    [`${ANDROID}/drawable-${density}/launch_emblem.png`, 'round', LAUNCH_POINTS * scale],
    [`${ANDROID}/mipmap-${density}/ic_launcher.png`, 'round', 48 * scale],
    ...(['background', 'foreground', 'monochrome'] as const).map((layer): Picture => [
      `${ANDROID}/mipmap-${density}/ic_launcher_${layer}.png`,
      layer,
      108 * scale,
    ]),
  ]),
];

const browser = await chromium.launch({
  executablePath:
    process.env.CHROMIUM_PATH || execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim(),
});
try {
  const page = await browser.newPage();
  for (const [path, drawing, pixels] of PICTURES) {
    await page.setViewportSize({ width: pixels, height: pixels });
    await page.setContent(emblem[drawing]);
    // The App Store refuses an icon that has an alpha channel.
    await page.screenshot({ path, omitBackground: drawing !== 'square' });
  }
} finally {
  await browser.close();
}
