/** Points on the Earth and the one distance rule. */
import { z } from 'zod';

export const EARTH_RADIUS_MI = 3958.8;
const RADIANS_PER_DEGREE = Math.PI / 180;

export const pointSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});

export type Point = z.infer<typeof pointSchema>;

/** Haversine distance in miles. */
export function distanceMi(from: Point, to: Point): number {
  const sinHalfLat = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const sinHalfLng = Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2);
  const cosLats = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const haversine = sinHalfLat * sinHalfLat + cosLats * sinHalfLng * sinHalfLng;
  return 2 * EARTH_RADIUS_MI * Math.asin(Math.min(1, Math.sqrt(haversine)));
}
