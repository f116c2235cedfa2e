/** Reads the map's pins and clusters, and taps them where they are drawn. */
import { distanceMi, type Point } from '@nearlands/contract';
import type { Page } from 'playwright-core';

export interface DrawnMark extends Point {
  /** A cluster has none. */
  pinId?: string;
  count: number;
  x: number;
  y: number;
}

const mapAtRest = (page: Page) => page.locator('[data-marks]:visible').last();

/** Waits for the map to come to rest, and gives what is in view. */
export async function drawnMarks(page: Page): Promise<DrawnMark[]> {
  // Lets a move that the last tap asked for begin.
  await page.evaluate('new Promise(requestAnimationFrame)');
  return JSON.parse(await mapAtRest(page).getAttribute('data-marks'));
}

/** Taps a place's pin, after tapping open the clusters that hide it. */
export async function tapPin(page: Page, place: Point & { id: string }): Promise<void> {
  const marks = await drawnMarks(page);
  const [nearestCluster] = marks
    .filter(mark => !mark.pinId)
    .sort((a, b) => distanceMi(place, a) - distanceMi(place, b));
  const target = marks.find(mark => mark.pinId === place.id) ?? nearestCluster;
  if (!target) throw new Error(`The map does not show ${place.id}.`);

  await mapAtRest(page).click({ position: { x: target.x, y: target.y } });
  if (target.pinId) return;
  await page.waitForFunction(
    before => !document.querySelector(`[data-marks="${CSS.escape(before)}"]`),
    JSON.stringify(marks),
  );
  await tapPin(page, place);
}
