/** Which state a point lies in or near, by the Census Bureau's outlines. */
import { createRequire } from 'node:module';
import { distanceMi, STATE_NAMES, type Point } from '@nearlands/contract';
import type { FeatureCollection, MultiPolygon, Polygon, Position } from 'geojson';
import { feature } from 'topojson-client';
import whichPolygon from 'which-polygon';
import { groupBy } from '../lists';
import { indexByPoint, type FindNearest } from '../nearest';
import { plainWords } from './text';

type BorderPoint = Point & { state: string };
type Shapes = FeatureCollection<Polygon | MultiPolygon, { name: string }>;

interface Outlines {
  shapeAt: whichPolygon.Query<{ name: string }>;
  anyBorder: FindNearest<BorderPoint>;
  borders: Map<string, FindNearest<BorderPoint>>;
}

const BORDER_STEP_DEGREES = 0.05;
const HALF_THE_EARTH_MI = 12_400;

const spelling = (text: string): string => plainWords(text).join('');
const CODES = new Map([
  ...Object.entries(STATE_NAMES).flatMap(([code, name]): [string, string][] => [
    [spelling(code), code],
    [spelling(name), code],
  ]),
  [spelling('Virgin Islands'), 'VI'],
  [spelling('United States Virgin Islands'), 'VI'],
  [spelling('Commonwealth of the Northern Mariana Islands'), 'MP'],
]);

let loaded: Outlines | undefined;

/** The postal code for a state's code or name. */
export function stateCode(text: string): string | undefined {
  return CODES.get(spelling(text));
}

export function stateAt({ lat, lng }: Point): string | undefined {
  const shape = outlines().shapeAt([lng, lat]);
  return shape ? stateCode(shape.name) : undefined;
}

export function nearestState(point: Point, withinMi: number): string | undefined {
  return outlines().anyBorder(point, 1, withinMi)[0]?.state;
}

export function milesToBorder(point: Point, state: string): number {
  const [nearest] = outlines().borders.get(state)?.(point, 1, HALF_THE_EARTH_MI) ?? [];
  return nearest ? distanceMi(point, nearest) : HALF_THE_EARTH_MI;
}

function outlines(): Outlines {
  if (loaded) return loaded;
  // The counties file draws the states in more detail than the states file does.
  const atlas = createRequire(import.meta.url)('us-atlas/counties-10m.json') as Parameters<
    typeof feature
  >[0];
  const shapes = feature(atlas, 'states') as unknown as Shapes;
  const points = shapes.features.flatMap(({ geometry, properties }) => {
    const state = stateCode(properties.name) ?? '';
    const rings = geometry.type === 'Polygon' ? geometry.coordinates : geometry.coordinates.flat();
    return rings.flatMap(pointsAlong).map(point => ({ ...point, state }));
  });
  const byState = [...groupBy(points, point => point.state)];
  loaded = {
    shapeAt: whichPolygon(shapes),
    anyBorder: indexByPoint(points),
    borders: new Map(byState.map(([state, border]) => [state, indexByPoint(border)])),
  };
  return loaded;
}

/** A straight border has few corners, so the points between them are filled in. */
function pointsAlong(ring: Position[]): Point[] {
  return ring.flatMap(([lng = 0, lat = 0], index) => {
    const [nextLng = lng, nextLat = lat] = ring[index + 1] ?? [];
    const steps = Math.ceil(Math.hypot(nextLng - lng, nextLat - lat) / BORDER_STEP_DEGREES) || 1;
    return Array.from({ length: steps }, (_, step) => ({
      lat: lat + ((nextLat - lat) * step) / steps,
      lng: lng + ((nextLng - lng) * step) / steps,
    }));
  });
}
