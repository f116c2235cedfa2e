/** What the cache serves without a connection, and how it keeps to its limits. */
import { describe, expect, test } from 'vitest';
import { createOfflineCache } from '../../src/services/offlineCache';
import { starPlace } from '../../src/store/favorites/thunks';
import { clearHistory } from '../../src/store/history';
import { readCachedPlace } from '../../src/store/places';
import { saveSearch } from '../../src/store/savedSearches/thunks';
import { selectShowsSavedResults } from '../../src/store/search/selectors';
import {
  applySearch,
  changeFilters,
  loadNextPage,
  refreshSearch,
  searchFrom,
} from '../../src/store/search/thunks';
import { NETWORKS } from './support/network';
import { createPhone, DAY, MINUTE, moveClock, pass, SECOND } from './support/phone';
import { DENVER, milesNorth, PLACES, placesInALine } from './support/places';

describe('cached searches', () => {
  test('serve every page and every place for 7 days, after a relaunch too', async () => {
    const places = placesInALine(45);
    const phone = await createPhone(places).launch();
    await phone.run(loadNextPage());
    phone.device.connected = false;
    moveClock(7 * DAY - MINUTE);
    await phone.launch();
    expect(phone.resultIds()).toHaveLength(45);
    expect(selectShowsSavedResults(phone.state())).toBe(true);
    expect(await phone.run(readCachedPlace('p44'))).toEqual(places[44]);

    moveClock(2 * MINUTE);
    await phone.launch();
    expect(phone.state().search).toMatchObject({
      status: 'failed',
      results: null,
      lastSearch: null,
    });
    expect(await phone.run(readCachedPlace('p44'))).toBeUndefined();
  });

  test.each(['hung', 'loginPage', 'serverError'])(
    'serve at once when connected to a %s network',
    async network => {
      const phone = await createPhone(PLACES).launch();
      phone.network.behave = NETWORKS[network];
      await phone.launch(1);
      expect(phone.resultIds()).toHaveLength(3);
      await pass(11 * SECOND);
      expect(selectShowsSavedResults(phone.state())).toBe(true);
    },
  );

  test('match whatever order the activities were chosen in', async () => {
    const phone = await createPhone(PLACES).launch();
    await phone.run(changeFilters({ activities: ['hiking', 'camping'], mode: 'all' }));
    phone.device.setConnected(false);
    await phone.run(changeFilters({ activities: ['camping', 'hiking'] }));
    expect(phone.resultIds()).toEqual(['north']);
    await phone.run(changeFilters({ mode: 'any' }));
    expect(phone.resultIds()).toBeUndefined();
  });

  test('"Near me" serves within a mile, ordered from the present position', async () => {
    const phone = await createPhone(PLACES).launch();
    Object.assign(phone.device, { connected: false, position: milesNorth(0.9) });
    await phone.launch();
    const { search, earlierPositionAt } = phone.state().search.results;
    expect(phone.resultIds()).toEqual(['north', 'south', 'far']);
    expect([search.origin.lat, earlierPositionAt]).toEqual([38.586, undefined]);
  });

  test.each([
    ['further away', milesNorth(1.1)],
    ['with no fix', null],
  ])('"Near me" is labeled as from an earlier position %s', async (_name, position) => {
    const phone = await createPhone(PLACES).launch();
    const foundAt = Date.now();
    moveClock(DAY);
    Object.assign(phone.device, { connected: false, position });
    await phone.launch(11 * SECOND);
    const { search, earlierPositionAt } = phone.state().search.results;
    expect(phone.resultIds()).toEqual(['south', 'north', 'far']);
    expect(search.origin.lat).toBe(38.573);
    expect(Math.abs(foundAt - earlierPositionAt)).toBeLessThan(SECOND);
  });
});

describe('a search that is not cached', () => {
  test('offers the last results, and recovers by itself on reconnect', async () => {
    const phone = await createPhone(PLACES).launch();
    await phone.run(searchFrom(DENVER));
    phone.device.setConnected(false);
    await phone.run(changeFilters({ radiusMi: 10 }));
    expect(phone.state().search).toMatchObject({ status: 'failed', results: null });
    await phone.run(applySearch(phone.state().search.lastSearch));
    expect([phone.resultIds(), phone.state().filters.radiusMi]).toEqual([['denver'], 50]);

    await phone.run(changeFilters({ radiusMi: 25 }));
    phone.device.setConnected(true);
    await pass(SECOND);
    expect(phone.state().search).toMatchObject({
      status: 'answered',
      results: { search: { radiusMi: 25 } },
    });
  });

  test('Retry makes a real request, and an answer clears the banner', async () => {
    const phone = await createPhone(PLACES).launch();
    phone.device.setConnected(false);
    expect(selectShowsSavedResults(phone.state())).toBe(true);
    phone.radioLies = true;
    await phone.run(refreshSearch());
    expect(selectShowsSavedResults(phone.state())).toBe(false);
  });
});

describe('the cache', () => {
  async function filledCache(places, favoriteIds: string[] = []) {
    const { device } = createPhone();
    const cache = createOfflineCache(device.services().cacheStorage, () => favoriteIds);
    for (let start = 0; start < places.length; start += 100)
      await cache.savePlaces(places.slice(start, start + 100));
    return { device, cache };
  }

  test('stays under 20 MB, dropping the oldest first and favorites last', async () => {
    const { device, cache } = await filledCache(
      placesInALine(1000, { overview: '山'.repeat(10_000) }),
      ['p1'],
    );
    expect(device.cacheBytes()).toBeLessThan(20e6);
    expect(device.cacheBytes()).toBeGreaterThan(17e6);
    expect(await cache.readPlaces(['p0', 'p1', 'p2', 'p999'])).toMatchObject([
      { id: 'p1' },
      { id: 'p999' },
    ]);
  });

  test('keeps its index far under the 2 MB that Android can read, however small the places', async () => {
    const { device } = await filledCache(
      placesInALine(10_000).map(place => ({ ...place, lat: 0, id: place.id.padEnd(100, 'x') })),
    );
    expect(device.cache.get('index/all').length).toBeLessThan(700_000);
  });

  test('starts afresh when its index is damaged', async () => {
    const phone = await createPhone(PLACES).launch();
    await phone.run(searchFrom(DENVER));
    phone.device.cache.set('index/all', '[[');
    await phone.launch();
    expect([...phone.device.cache.keys()].filter(key => key.startsWith('place/'))).toEqual([
      'place/denver',
    ]);
  });

  test('gives way when user data needs room', async () => {
    const places = placesInALine(30, { overview: 'a'.repeat(5000) });
    const phone = await createPhone(places).launch();
    await phone.run(starPlace(places[0]));
    phone.device.capacityBytes = phone.device.usedBytes();
    expect(await phone.send('There is room for this after all.')).toBeUndefined();
    expect(phone.feedback()).toMatchObject([{ status: 'sent' }]);
    expect(['p0', 'p1', 'p29'].map(id => phone.device.cache.has(`place/${id}`))).toEqual([
      true,
      false,
      true,
    ]);
  });

  test('"Clear history" empties it, and leaves favorites, saved searches, filters and settings', async () => {
    const phone = await createPhone(PLACES).launch();
    await phone.run(starPlace(PLACES[0]));
    await phone.run(saveSearch(phone.state().search.results.search, 'Here'));
    const userData = new Map(phone.device.user);
    await phone.send('This one is sent, so it goes.');
    await phone.run(clearHistory());
    expect(phone.device.cache.size).toBe(0);
    expect(phone.device.user).toEqual(userData);
  });
});
