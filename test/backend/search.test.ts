/** GET /places agrees exactly with a brute-force haversine. */
import { ACTIVITY_CODES, distanceMi, LAND_TYPES } from '@nearlands/contract';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { activitiesOf, makePlace } from '../support/places';
import { searchByBruteForce } from '../support/standInBackend';
import { call, startWithPlaces } from './support/servers';

// `spread` is in degrees. The smallest ones put many places on one spot, to make ties.
const REGIONS = [
  { name: 'Denver', lat: 39.74, lng: -104.99, spread: 4, count: 2500 },
  { name: 'the Aleutians', lat: 51.6, lng: 180, spread: 3, count: 1500 },
  { name: 'one spot', lat: 30, lng: -90, spread: 0, count: 1100 },
  { name: 'Guam', lat: 13.44, lng: 144.79, spread: 0.003, count: 200 },
  { name: 'American Samoa', lat: -14.28, lng: -170.7, spread: 1, count: 200 },
  { name: 'the far north', lat: 88, lng: -156, spread: 2, count: 200 },
];
const CODES = ['auto_touring', 'camping', 'hiking', 'winter_sports'];
const NO_FILTERS = { activities: [], mode: 'any', landTypes: [], radiusMi: 250, offset: 0 };

function pointsIn({ lat, lng, spread }) {
  const shift = fc.noBias(fc.integer({ min: -spread * 1000, max: spread * 1000 }));
  return fc.tuple(shift, shift).map(([north, east]) => ({
    lat: lat + north / 1000,
    lng: lng + east / 1000 - (lng + east / 1000 > 180 ? 360 : 0),
  }));
}

const places = REGIONS.flatMap((region, seed) => {
  const parts = fc.tuple(
    pointsIn(region),
    fc.subarray(CODES),
    fc.constantFrom(...LAND_TYPES),
    fc.constantFrom('a-', 'A-', 'a_', 'B.', 'b~', 'a'),
  );
  return fc
    .sample(parts, { seed, numRuns: region.count })
    .map(([point, codes, landType, start], n) =>
      makePlace({
        id: `${start}${n}-${seed}`,
        ...point,
        landType,
        activities: activitiesOf(...codes),
      }),
    );
});

let server;
beforeAll(async () => {
  server = await startWithPlaces(places);
});
afterAll(() => server.close());

const outline = page => ({ ...page, places: page.places.map(place => place.id) });
const search = async query =>
  outline((await call(server, `/places?${new URLSearchParams(query)}`)).body);

async function expectAgreement(query) {
  expect(await search(query)).toEqual(outline(searchByBruteForce(places, query)));
}

test('any search', async () => {
  const origins = fc.oneof(...REGIONS.map(pointsIn), fc.constant({ lat: 90, lng: 20 }));
  const filters = fc.record({
    activities: fc.subarray([...CODES, 'tennis'], { maxLength: 3 }),
    mode: fc.constantFrom('any', 'all'),
    landTypes: fc.oneof(fc.constant([]), fc.subarray([...LAND_TYPES])),
    radiusMi: fc.constantFrom(0.01, 10, 25, 50, 100, 166.6, 250),
    offset: fc.oneof(fc.constant(0), fc.nat(90), fc.nat(1100)),
  });
  await fc.assert(
    fc.asyncProperty(origins, filters, (origin, rest) => expectAgreement({ ...origin, ...rest })),
    { seed: 1, numRuns: 600 },
  );
});

test('a place exactly on the radius is in, and one a hair beyond it is out', async () => {
  const origin = { lat: 39.74, lng: -104.99 };
  const distances = places.map(place => distanceMi(origin, place)).sort((a, b) => a - b);
  for (const rank of [1, 29, 30, 31, 500, 999, 1000]) {
    const radiusMi = distances[rank - 1];
    expect((await search({ ...origin, radiusMi })).total).toBe(rank);
    await expectAgreement({ ...origin, ...NO_FILTERS, radiusMi: radiusMi - 1e-11 });
  }
});

test.each(REGIONS.slice(0, 3))(
  'pages around $name reach the cap with no gap or repeat',
  async ({ lat, lng }) => {
    const ids = [];
    for (let offset = 0; offset !== null;) {
      await expectAgreement({ lat, lng, ...NO_FILTERS, offset });
      const page = await search({ lat, lng, radiusMi: 250, offset });
      ids.push(...page.places);
      offset = page.nextOffset;
    }
    expect([ids.length, new Set(ids).size]).toEqual([1000, 1000]);
  },
);

test('a search in the Aleutians finds places on both sides of 180°', async () => {
  const { body } = await call(server, '/places?lat=51.6&lng=179.99');
  expect(new Set(body.places.map(place => Math.sign(place.lng)))).toEqual(new Set([1, -1]));
});

test('the defaults are 50 mi, Any and the first page', async () => {
  const query = { lat: 39.74, lng: -104.99, activities: ['hiking', 'camping'] };
  const expected = outline(searchByBruteForce(places, { ...NO_FILTERS, ...query, radiusMi: 50 }));
  expect(await search(query)).toEqual(expected);
  expect(await search('lat=39.74&lng=-104.99&activities=hiking&activities=camping&mode=')).toEqual(
    expected,
  );
});

test('PostgreSQL orders ids as JavaScript does', async () => {
  const rows = await server.db.selectFrom('places').select('id').orderBy('id').execute();
  expect(rows.map(row => row.id)).toEqual(places.map(place => place.id).sort());
});

test("the codes fit the index's 32 bits", () => {
  expect(Math.max(ACTIVITY_CODES.length, LAND_TYPES.length)).toBeLessThanOrEqual(32);
});
