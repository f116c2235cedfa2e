/** Bounds, the fit to results, and keeping a selected pin in view. */
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { boundsOf, fitCamera, revealCamera, screenPoint } from '../../src/rules/mapCamera';
import { radiusRing } from '../../src/rules/mapShapes';

const SIZE = { width: 390, height: 520 };
const LONE_ZOOM = 11;
const MOAB = { lat: 38.573, lng: -109.55 };
const ATTU = { lat: 53, lng: 173 };
const ADAK = { lat: 52, lng: -177 };

function expectInView(point, camera, { width, height }, bottomInset = 0) {
  const { x, y } = screenPoint(point, camera, { width, height });
  expect(Math.min(x, y, width - x, height - bottomInset - y)).toBeGreaterThan(15);
}

test('points land where Web Mercator puts them', () => {
  const world = { center: { lat: 0, lng: 0 }, zoom: 0 };
  const { x, y } = screenPoint({ lat: 66.51326, lng: -90 }, world, { width: 512, height: 512 });
  expect([x, y]).toEqual([128, expect.closeTo(128, 3)]);
});

test('bounds take the short way round', () => {
  expect(boundsOf([ADAK, ATTU])).toEqual({ west: 173, east: 183, south: 52, north: 53 });
  expect(boundsOf([MOAB, ADAK])).toMatchObject({ west: -177, east: -109.55 });
  expect(boundsOf([MOAB, MOAB])).toMatchObject({ west: -109.55, east: -109.55 });
});

test('a fit across 180° shows the Aleutians, not the world', () => {
  const camera = fitCamera({ pins: [ADAK, ATTU] }, SIZE, LONE_ZOOM);
  expect(camera.center.lng).toBe(178);
  expect(camera.zoom).toBeGreaterThan(4);
});

test('a fit shows the origin and every pin, clear of what covers the map', () => {
  const offset = fc.integer({ min: -3600, max: 3600 }).map(thousandths => thousandths / 1000);
  const scenes = fc.record({
    origin: fc.constantFrom(MOAB, ADAK, { lat: 52, lng: 179.9 }, { lat: -14.3, lng: -170.7 }),
    offsets: fc.array(fc.tuple(offset, offset), { minLength: 1 }),
    width: fc.integer({ min: 280, max: 800 }),
    height: fc.integer({ min: 260, max: 900 }),
    bottomInset: fc.integer({ min: 0, max: 170 }),
  });
  fc.assert(
    fc.property(scenes, ({ origin, offsets, bottomInset, ...size }) => {
      const pins = offsets.map(([north, east]) => ({
        lat: origin.lat + north,
        lng: ((origin.lng + east + 540) % 360) - 180,
      }));
      const camera = fitCamera({ pins, origin, bottomInset }, size, LONE_ZOOM);
      expect(Math.abs(camera.center.lng)).toBeLessThanOrEqual(180);
      for (const point of [origin, ...pins]) expectInView(point, camera, size, bottomInset);
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('a still map centers its one place', () => {
  expect(fitCamera({ pins: [MOAB], still: true }, SIZE, LONE_ZOOM)).toEqual({
    center: { lat: expect.closeTo(MOAB.lat, 9), lng: MOAB.lng },
    zoom: LONE_ZOOM,
  });
});

test('a place next door does not zoom past its streets', () => {
  const pins = [{ ...MOAB, lat: MOAB.lat + 0.00001 }];
  expect(fitCamera({ pins, origin: MOAB }, SIZE, LONE_ZOOM).zoom).toBe(14);
});

test('with no pins the fit shows the area searched, or else the mainland', () => {
  const camera = fitCamera({ pins: [], origin: { ...ADAK, radiusMi: 250 } }, SIZE, LONE_ZOOM);
  for (const point of radiusRing(ADAK, 250)) expectInView(point, camera, SIZE);
  expectInView(MOAB, fitCamera({ pins: [] }, SIZE, LONE_ZOOM), SIZE);
});

test('the camera moves only for a pin that the preview card would cover, and keeps its zoom', () => {
  const camera = { center: { ...MOAB, lat: MOAB.lat + 0.15 }, zoom: 9 };
  expect(revealCamera(MOAB, camera, {}, SIZE)).toBeUndefined();

  const moved = revealCamera(MOAB, camera, { bottomInset: 160 }, SIZE);
  expect(moved).toMatchObject({ center: { lng: MOAB.lng }, zoom: 9 });
  expectInView(MOAB, moved, SIZE, 160);
});
