/** The app's own client gets the same answers from the stand-in as from the real server. */
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { createBackendClient } from '../../src/services/backendClient';
import { makeFeedback, startWithPlaces } from '../backend/support/servers';
import { activitiesOf, makePlace } from '../support/places';
import { startStandInBackend } from '../support/standInBackend';

const ORIGIN = { lat: 38, lng: -109 };

// Nearest first, 0.69 mi apart. Every second has hiking, and every third camping.
const places = Array.from({ length: 70 }, (_, number) =>
  makePlace({
    id: `test-${number}`,
    name: `Quillback Mesa ${number}`,
    landType: number % 10 === 0 ? 'state_park' : 'local_park',
    lat: ORIGIN.lat + number / 100,
    lng: ORIGIN.lng,
    activities: [
      ...(number % 2 === 0 ? activitiesOf('hiking') : []),
      ...(number % 3 === 0 ? activitiesOf('camping') : []),
    ],
    overview: 'A "quoted" line,\nthen Kīlauea 🌋 and a \\ backslash.',
    phones: [{ label: 'Office', number: '435-555-0100' }],
    nearby: [{ name: 'The first', placeId: 'test-0', ...ORIGIN }],
  }),
);

const BACKENDS = {
  'the stand-in': async () => {
    const server = await startStandInBackend(places);
    return { ...server, stored: async () => server.feedback };
  },
  'the real server': async () => {
    const server = await startWithPlaces(places);
    const columns = ['id', 'category', 'message', 'place_id as placeId'];
    return { ...server, stored: () => server.db.selectFrom('feedback').select(columns).execute() };
  },
};

describe.each(Object.keys(BACKENDS))('%s', name => {
  let server;
  let client;
  beforeAll(async () => {
    server = await BACKENDS[name]();
    client = createBackendClient(server.url);
  });
  afterAll(() => server.close());

  const filters = { activities: [], mode: 'any', landTypes: [], radiusMi: 50, offset: 0 };
  const search = changes => client.searchPlaces({ ...ORIGIN, ...filters, ...changes });
  const numbersIn = page => page.places.map(place => Number(place.id.slice(5)));

  test('pages whole places by distance', async () => {
    expect(await search()).toEqual({ places: places.slice(0, 30), total: 70, nextOffset: 30 });
    expect(await search({ offset: 60 })).toEqual({
      places: places.slice(60),
      total: 70,
      nextOffset: null,
    });
    expect(await search({ offset: 5000 })).toEqual({ places: [], total: 70, nextOffset: null });
  });

  test('filters by radius, activities and land type', async () => {
    const both = { activities: ['hiking', 'camping'], radiusMi: 5 };
    expect(numbersIn(await search(both))).toEqual([0, 2, 3, 4, 6]);
    expect(numbersIn(await search({ ...both, mode: 'all' }))).toEqual([0, 6]);
    const landTypes = ['state_park', 'blm_site'];
    expect(numbersIn(await search({ landTypes, radiusMi: 25 }))).toEqual([0, 10, 20, 30]);
    expect(await search({ lat: 0 })).toEqual({ places: [], total: 0, nextOffset: null });
  });

  test('gives a place, or says that it is not listed', async () => {
    expect(await client.getPlace('test-7')).toEqual(places[7]);
    expect(await client.getPlace('test-gone')).toBeNull();
  });

  test('suggests at most 8, and nothing under 2 characters', async () => {
    expect(await client.suggestLocations('quillback mesa 69')).toEqual([
      { label: 'Quillback Mesa 69, UT', lat: places[69].lat, lng: -109 },
    ]);
    expect(await client.suggestLocations('Quillback')).toHaveLength(8);
    expect(await client.suggestLocations(' q ')).toEqual([]);
  });

  test('stores feedback once, and keeps the first content of an id', async () => {
    const feedback = makeFeedback({ placeId: 'test-gone' });
    await client.sendFeedback(feedback);
    await client.sendFeedback(feedback);
    await expect(client.sendFeedback({ ...feedback, category: 'bug' })).rejects.toMatchObject({
      fault: 'refused',
      status: 422,
    });
    expect(await server.stored()).toEqual([feedback]);
  });

  test.each([
    ['a radius over 250', () => search({ radiusMi: 251 })],
    ['an unknown activity', () => search({ activities: ['napping'] })],
    ['a text over 200 characters', () => client.suggestLocations('a'.repeat(201))],
    ['a short message', () => client.sendFeedback(makeFeedback({ message: 'Too short' }))],
  ])('refuses %s', async (_what, send) => {
    await expect(send()).rejects.toMatchObject({ fault: 'refused', status: 400 });
  });
});
