/** The shapes that a map draws, and which pin a tap means. */
import { distanceMi } from '@nearlands/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  nearestMark,
  nextPinAt,
  originShapes,
  pinShapes,
  radiusRing,
} from '../../src/rules/mapShapes';

const pin = (id, lat, lng) => ({ id, lat, lng, color: '#E3B56B' });

test('a pin is a point, longitude first, with its id, color and name', () => {
  expect(pinShapes([{ ...pin('nps-arch', 38.6, -109.6), name: 'Arches' }]).features).toEqual([
    {
      type: 'Feature',
      properties: { id: 'nps-arch', color: '#E3B56B', name: 'Arches' },
      geometry: { type: 'Point', coordinates: [-109.6, 38.6] },
    },
  ]);
});

test('the origin is a dot in a ring, and without one nothing is drawn', () => {
  const { features } = originShapes({ lat: 38.6, lng: -109.6, radiusMi: 50 });
  expect(features.map(feature => feature.geometry.type)).toEqual(['Polygon', 'Point']);
  expect(originShapes(undefined).features).toEqual([]);
});

test('the ring is closed, lies at the radius all round, and does not jump at 180°', () => {
  const centers = fc.record({
    lat: fc.double({ min: -15, max: 72, noNaN: true }),
    lng: fc.oneof(fc.integer({ min: -180, max: 180 }), fc.constantFrom(179.9, -179.9)),
  });
  fc.assert(
    fc.property(centers, fc.constantFrom(10, 25, 50, 100, 250), (center, radiusMi) => {
      const ring = radiusRing(center, radiusMi);
      expect(ring.at(-1)).toEqual(ring[0]);
      for (const point of ring) {
        expect(distanceMi(center, point)).toBeCloseTo(radiusMi, 6);
        expect(Math.abs(point.lng - center.lng)).toBeLessThan(15);
      }
    }),
    { seed: 1, numRuns: 50 },
  );
});

test('a tap that covers several marks means the nearest', () => {
  const { features } = pinShapes([pin('far', 52, 179.9), pin('near', 52, -179.99)]);
  expect(nearestMark(features, { lat: 52, lng: 179.99 })?.pinId).toBe('near');
  expect(nearestMark([], { lat: 52, lng: 179.99 })).toBeUndefined();
});

test('taps go round the pins that share a point', () => {
  const pins = [pin('a', 40, -105), pin('apart', 41, -105), pin('b', 40, -105), pin('c', 40, -105)];
  const next = [undefined, 'a', 'b', 'c', 'apart'].map(selected => nextPinAt(pins, 'c', selected));
  expect(next).toEqual(['a', 'b', 'c', 'a', 'a']);
  expect(nextPinAt(pins, 'apart', 'apart')).toBe('apart');
});
