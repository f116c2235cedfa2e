/** Where a map's camera goes, in the Web Mercator terms that Mapbox and MapLibre share. */
import type { Point } from '@nearlands/contract';
import type { MapViewProps } from '../types/map';
import { radiusRing } from './mapShapes';

export interface MapCamera {
  center: Point;
  zoom: number;
}

export interface MapSize {
  width: number;
  height: number;
}

/** `east` is above 180 when the box crosses that meridian. */
export interface MapBounds {
  west: number;
  east: number;
  south: number;
  north: number;
}

type Scene = Pick<MapViewProps, 'pins' | 'origin' | 'bottomInset' | 'still'>;

const WORLD_SIZE_AT_ZOOM_0 = 512;
const MERCATOR_LIMIT = 85;
const RADIANS = Math.PI / 180;
const CLOSEST_FIT_ZOOM = 14;
/** Room for a pin and its name at each edge, and for the controls that float at the top. */
const SIDE_MARGIN = 60;
const EDGE_MARGIN = 52;
const CONTROLS_MARGIN = 80;
const MAINLAND: Point[] = [
  { lat: 25, lng: -124 },
  { lat: 49, lng: -67 },
];

const clamp = (value: number, low: number, high: number): number =>
  Math.max(low, Math.min(high, value));
const wrapLng = (lng: number): number => lng - 360 * Math.round(lng / 360);
const worldSize = (zoom: number): number => WORLD_SIZE_AT_ZOOM_0 * 2 ** zoom;

/** How far north of the equator a latitude is drawn, in world widths. */
const northing = (lat: number): number =>
  Math.asinh(Math.tan(clamp(lat, -MERCATOR_LIMIT, MERCATOR_LIMIT) * RADIANS)) / (2 * Math.PI);
const latitudeAt = (north: number): number => Math.atan(Math.sinh(north * 2 * Math.PI)) / RADIANS;

/** The narrowest box around the points: it leaves out the widest gap between their longitudes. */
export function boundsOf(points: Point[]): MapBounds {
  const lats = points.map(point => point.lat);
  const lngs = points.map(point => wrapLng(point.lng)).sort((a, b) => a - b);
  const { west, east } = lngs
    .map((lng, index) => ({ west: lng, east: lngs.at(index - 1)! + (index > 0 ? 360 : 0) }))
    .reduce((best, span) => (span.east - span.west < best.east - best.west ? span : best));
  return { west, east, south: Math.min(...lats), north: Math.max(...lats) };
}

/** Shows the pins and the origin. With no pins it shows the area that was searched. */
export function fitCamera(scene: Scene, size: MapSize, lonePointZoom: number): MapCamera {
  const { west, east, south, north } = boundsOf(pointsToFit(scene));
  const { left, right, top, bottom } = clearArea(scene, size);
  const fittingWorldSize = Math.min(
    (right - left) / ((east - west) / 360),
    (bottom - top) / (northing(north) - northing(south)),
  );
  const zoom = Number.isFinite(fittingWorldSize)
    ? clamp(Math.log2(fittingWorldSize / WORLD_SIZE_AT_ZOOM_0), 0, CLOSEST_FIT_ZOOM)
    : lonePointZoom;
  const center = {
    lat: latitudeAt((northing(north) + northing(south)) / 2),
    lng: (west + east) / 2,
  };
  return pan({ center, zoom }, 0, (size.height - top - bottom) / 2);
}

/** The least move that brings a point clear of the edges and what covers them, if it needs one. */
export function revealCamera(
  point: Point,
  camera: MapCamera,
  scene: Scene,
  size: MapSize,
): MapCamera | undefined {
  const { left, right, top, bottom } = clearArea(scene, size);
  const { x, y } = screenPoint(point, camera, size);
  const rightward = x - clamp(x, left, right);
  const downward = y - clamp(y, top, bottom);
  return Math.hypot(rightward, downward) < 1 ? undefined : pan(camera, rightward, downward);
}

/** Measured from the view's top left corner. */
export function screenPoint(
  point: Point,
  { center, zoom }: MapCamera,
  size: MapSize,
): { x: number; y: number } {
  return {
    x: size.width / 2 + (wrapLng(point.lng - center.lng) / 360) * worldSize(zoom),
    y: size.height / 2 - (northing(point.lat) - northing(center.lat)) * worldSize(zoom),
  };
}

function pointsToFit({ pins, origin }: Scene): Point[] {
  if (pins.length > 0) return origin ? [...pins, origin] : pins;
  return origin ? radiusRing(origin, origin.radiusMi) : MAINLAND;
}

function pan({ center, zoom }: MapCamera, rightward: number, downward: number): MapCamera {
  const lat = latitudeAt(northing(center.lat) - downward / worldSize(zoom));
  const lng = wrapLng(center.lng + (rightward / worldSize(zoom)) * 360);
  return { center: { lat, lng }, zoom };
}

/** On a small map the margins shrink, so that some room is always left. */
function clearArea(
  { bottomInset = 0, still }: Scene,
  { width, height }: MapSize,
): Record<'left' | 'right' | 'top' | 'bottom', number> {
  const uncovered = Math.max(height - bottomInset, height / 4);
  const edge = Math.min(EDGE_MARGIN, uncovered / 4);
  const side = Math.min(SIDE_MARGIN, width / 4);
  return {
    left: side,
    right: width - side,
    top: still ? edge : Math.min(CONTROLS_MARGIN, uncovered / 2),
    bottom: uncovered - edge,
  };
}
