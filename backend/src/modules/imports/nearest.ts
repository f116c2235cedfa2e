/** Finds the items nearest to a point. */
import type { Point } from '@nearlands/contract';
import { around } from 'geokdbush';
import KDBush from 'kdbush';

const KM_PER_MI = 1.609344;
/** Smaller than the library's default, since each search wants only a few items. */
const LEAF_SIZE = 16;

export type FindNearest<Item> = (to: Point, count: number, withinMi: number) => Item[];

export function indexByPoint<Item extends Point>(items: readonly Item[]): FindNearest<Item> {
  const index = new KDBush(items.length, LEAF_SIZE);
  for (const { lat, lng } of items) index.add(lng, lat);
  index.finish();
  return ({ lat, lng }, count, withinMi) =>
    around(index, lng, lat, count, withinMi * KM_PER_MI).map(position => items[position] as Item);
}
