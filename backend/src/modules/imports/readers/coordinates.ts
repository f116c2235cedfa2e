/** Finds a row's point in its cells or its geometry. */
import type { Point } from '@nearlands/contract';
import { wktToGeoJSON } from '@terraformer/wkt';
import polylabel from 'polylabel';
import { z } from 'zod';

const positionSchema = z.tuple([z.number(), z.number()], z.unknown());
const lineSchema = z.array(positionSchema).min(1);
const polygonSchema = z.array(lineSchema).min(1);
const shapeSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('Point'), coordinates: positionSchema }),
  z.object({ type: z.literal(['MultiPoint', 'LineString']), coordinates: lineSchema }),
  z.object({ type: z.literal('MultiLineString'), coordinates: polygonSchema }),
  z.object({ type: z.literal('Polygon'), coordinates: polygonSchema }),
  z.object({ type: z.literal('MultiPolygon'), coordinates: z.array(polygonSchema).min(1) }),
]);

type Line = z.infer<typeof lineSchema>;

export const NO_POINT: Point = { lat: NaN, lng: NaN };

const NUMBER = String.raw`(\d+(?:[.,]\d*)?(?:e[+-]?\d+)?)`;
const DEGREES = new RegExp(
  `^'?([NSEW+-]?) ?${NUMBER} ?[°º]?(?:(?<=\\D) ?${NUMBER} ?['′](?: ?${NUMBER} ?["″])?)? ?([NSEW]?)$`,
  'i',
);
const GROUPED_THOUSANDS = /^-?\d{1,3}(?:(?:,\d{3}){2,}(?:\.\d+)?|,\d{3}\.\d+)$/;

/** Reads -109.55, -109,55, (109.55), 109.55° W and 109°33'00"W alike. NaN for anything else. */
export function readDegrees(cell: string): number {
  const text = cell.trim().replace(/^[−–](.*)|^\((.*)\)$/, '-$1$2');
  if (GROUPED_THOUSANDS.test(text)) return Number(text.replaceAll(',', ''));
  const [, before = '', whole, minutes = '0', seconds = '0', after = ''] = DEGREES.exec(text) ?? [];
  if (!whole) return NaN;
  const read = (part: string): number => Number(part.replace(',', '.'));
  const degrees = read(whole) + read(minutes) / 60 + read(seconds) / 3600;
  return /[-SW]/i.test(before + after) ? -degrees : degrees;
}

export function pointOfWkt(text: string): Point {
  try {
    return pointOfGeometry(wktToGeoJSON(text.toUpperCase().replace(/^SRID=\d+;/, '')));
  } catch {
    return NO_POINT;
  }
}

/** A point on the place itself: well inside its largest outline, or halfway along its line. */
export function pointOfGeometry(geometry: unknown): Point {
  const shape = shapeSchema.safeParse(geometry).data;
  switch (shape?.type) {
    case 'Point':
      return middleOf([shape.coordinates]);
    case 'MultiPoint':
    case 'LineString':
      return middleOf(shape.coordinates);
    case 'MultiLineString':
      return middleOf(shape.coordinates.flat());
    case 'Polygon':
      return deepestInside([shape.coordinates]);
    case 'MultiPolygon':
      return deepestInside(shape.coordinates);
    default:
      return NO_POINT;
  }
}

/** Feet or meters on a state plane or web map, which no slip in degrees comes near. */
export function isProjected({ lat, lng }: Point): boolean {
  return Math.abs(lat) > 1000 || Math.abs(lng) > 1000;
}

function middleOf(line: Line): Point {
  const [lng = NaN, lat = NaN] = line[Math.floor(line.length / 2)] ?? [];
  return { lat, lng };
}

function deepestInside(polygons: Line[][]): Point {
  const [lng = NaN, lat = NaN] = polygons
    .map(rings => polylabel(rings as [number, number][][], extentOf(rings[0] ?? []) / 1000))
    .reduce((best, pole) => (pole.distance > best.distance ? pole : best));
  return { lat: Number(lat.toFixed(6)), lng: Number(lng.toFixed(6)) };
}

/** The search's precision follows the outline's size, so its cost does not. */
function extentOf(ring: Line): number {
  const [x0 = 0, y0 = 0] = ring[0] ?? [];
  return ring.reduce((most, [x, y]) => Math.max(most, Math.abs(x - x0), Math.abs(y - y0)), 0);
}
