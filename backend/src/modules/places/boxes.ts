/** The boxes of longitude and latitude that cover a circle on the Earth. */
import { EARTH_RADIUS_MI, type Point } from '@nearlands/contract';

type Box = [west: number, south: number, east: number, north: number];

const DEGREES_PER_RADIAN = 180 / Math.PI;

/** One box, or two where the circle crosses 180°. */
export function boxesAround({ lat, lng }: Point, radiusMi: number): Box[] {
  const angle = radiusMi / EARTH_RADIUS_MI;
  const south = lat - angle * DEGREES_PER_RADIAN;
  const north = lat + angle * DEGREES_PER_RADIAN;
  if (south <= -90 || north >= 90) return [[-180, south, 180, north]];

  const sine = Math.min(1, Math.sin(angle) / Math.cos(lat / DEGREES_PER_RADIAN));
  const halfWidth = Math.asin(sine) * DEGREES_PER_RADIAN;
  return [lng - 360, lng, lng + 360]
    .filter(middle => Math.abs(middle) - halfWidth <= 180)
    .map(middle => [middle - halfWidth, south, middle + halfWidth, north]);
}

/** No point in the box is farther than this: the way along the point's parallel, then a meridian. */
export function farthestMi({ lat, lng }: Point, [west, south, east, north]: Box): number {
  const across = Math.max(lng - west, east - lng) * Math.cos(lat / DEGREES_PER_RADIAN);
  const along = Math.max(lat - south, north - lat);
  return ((across + along) / DEGREES_PER_RADIAN) * EARTH_RADIUS_MI;
}
