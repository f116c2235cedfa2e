/** The GeoJSON that a map draws, and which pin a tap means. */
import { distanceMi, EARTH_RADIUS_MI, type Point } from '@nearlands/contract';
import type { Feature, FeatureCollection, Position } from 'geojson';
import type { MapPin, MapViewProps } from '../types/map';

const RING_SEGMENTS = 96;
const RADIANS = Math.PI / 180;

export const toPosition = ({ lat, lng }: Point): [number, number] => [lng, lat];

export const fromPosition = ([lng = 0, lat = 0]: Position): Point => ({ lat, lng });

export function pinShapes(pins: MapPin[]): FeatureCollection {
  return {
    type: 'FeatureCollection',
    features: pins.map(pin => ({
      type: 'Feature',
      properties: { id: pin.id, color: pin.color, name: pin.name ?? '' },
      geometry: { type: 'Point', coordinates: toPosition(pin) },
    })),
  };
}

export function originShapes(origin: MapViewProps['origin']): FeatureCollection {
  if (!origin) return { type: 'FeatureCollection', features: [] };
  const ring = radiusRing(origin, origin.radiusMi).map(toPosition);
  const geometries: Feature['geometry'][] = [
    { type: 'Polygon', coordinates: [ring] },
    { type: 'Point', coordinates: toPosition(origin) },
  ];
  return {
    type: 'FeatureCollection',
    features: geometries.map(geometry => ({ type: 'Feature', properties: {}, geometry })),
  };
}

/** A closed ring. Its longitudes may pass ±180, so that it stays in one piece there. */
export function radiusRing(center: Point, radiusMi: number): Point[] {
  const arc = radiusMi / EARTH_RADIUS_MI;
  const sinLat = Math.sin(center.lat * RADIANS);
  const reach = Math.cos(center.lat * RADIANS) * Math.sin(arc);
  return Array.from({ length: RING_SEGMENTS + 1 }, (_, step) => {
    const bearing = (-2 * Math.PI * (step % RING_SEGMENTS)) / RING_SEGMENTS;
    const sinEdgeLat = sinLat * Math.cos(arc) + reach * Math.cos(bearing);
    const eastward = Math.atan2(reach * Math.sin(bearing), Math.cos(arc) - sinLat * sinEdgeLat);
    return { lat: Math.asin(sinEdgeLat) / RADIANS, lng: center.lng + eastward / RADIANS };
  });
}

/** A pin or a cluster as drawn. */
export interface Mark extends Point {
  feature: Feature;
  /** A cluster has none. */
  pinId?: string;
}

export function marksOf(features: Feature[]): Mark[] {
  return features.flatMap(feature => {
    if (feature.geometry.type !== 'Point') return [];
    const pinId = feature.properties?.id as string | undefined;
    return { ...fromPosition(feature.geometry.coordinates), feature, pinId };
  });
}

/** A fingertip can cover several marks. It means the nearest. */
export function nearestMark(features: Feature[], tap: Point): Mark | undefined {
  return marksOf(features).sort((a, b) => distanceMi(tap, a) - distanceMi(tap, b))[0];
}

/** No zoom parts pins that share a point, so each tap on them takes the next. */
export function nextPinAt(pins: MapPin[], tappedId: string, selectedId?: string): string {
  const tapped = pins.find(pin => pin.id === tappedId);
  const stack = pins.filter(pin => pin.lat === tapped?.lat && pin.lng === tapped.lng);
  const next = stack.findIndex(pin => pin.id === selectedId) + 1;
  return stack[next % stack.length]?.id ?? tappedId;
}
