/** Find's rules while online: the origin, the permission, filters and paging. */
import { describe, expect, test } from 'vitest';
import { finishOnboarding, resume } from '../../src/store/launch';
import { fetchPlaces } from '../../src/store/places';
import {
  applySearch,
  changeFilters,
  loadNextPage,
  refreshSearch,
  searchFrom,
  searchNearMe,
  toggleActivity,
} from '../../src/store/search/thunks';
import { makePlace } from '../support/places';
import { NETWORKS } from './support/network';
import { createPhone, MINUTE, pass, SECOND } from './support/phone';
import { DENVER, milesNorth, PLACES, placesInALine } from './support/places';

describe('the origin', () => {
  test('no position is taken before onboarding allows it', async () => {
    const phone = createPhone(PLACES);
    phone.device.user.clear();
    await phone.launch();
    await phone.run(finishOnboarding({ useLocation: false }));
    expect(phone.network.requests).toEqual([]);
    expect(phone.state().search.status).toBe('noOrigin');
  });

  test('a fix is rounded to 3 decimals before it is sent or stored', async () => {
    const phone = createPhone(PLACES);
    phone.device.position = { lat: 38.5734567, lng: -109.5498765 };
    await phone.launch();
    expect(phone.network.requests[0].params).toMatchObject({ lat: 38.573, lng: -109.55 });
    expect([...phone.device.user, ...phone.device.cache].join()).not.toMatch(/38\.5734|109\.5498/);
  });

  test('"Near me" takes a new fix on launch, on refresh and from a saved search', async () => {
    const phone = await createPhone(PLACES).launch();
    const saved = phone.state().search.results.search;
    phone.device.position = milesNorth(40);
    await phone.launch();
    expect(phone.resultIds()).toEqual(['far', 'north', 'south']);
    phone.device.position = milesNorth(3);
    await phone.run(refreshSearch());
    expect(phone.resultIds()).toEqual(['north', 'south', 'far']);
    phone.device.position = DENVER;
    await phone.run(applySearch(saved));
    expect(phone.resultIds()).toEqual(['denver']);
  });

  test.each([
    { elapsedMinutes: 14, expectedIds: ['south', 'north', 'far'] },
    { elapsedMinutes: 16, expectedIds: ['denver'] },
  ])(
    'a fix expires after 15 minutes: resuming after $elapsedMinutes lists $expectedIds',
    async ({ elapsedMinutes, expectedIds }) => {
      const phone = await createPhone(PLACES).launch();
      phone.device.position = DENVER;
      await pass(elapsedMinutes * MINUTE);
      await phone.run(resume());
      expect(phone.resultIds()).toEqual(expectedIds);
    },
  );

  test('an expired fix does not replace an entered origin', async () => {
    const phone = await createPhone(PLACES).launch();
    await phone.run(searchFrom(DENVER), 16 * MINUTE);
    await phone.run(resume());
    expect(phone.state().filters.origin).toEqual(DENVER);
  });

  test('gives up on a fix after 10 s', async () => {
    const phone = createPhone(PLACES);
    phone.device.position = null;
    await phone.launch(9.9 * SECOND);
    expect(phone.state().search.status).toBe('loading');
    await pass(0.2 * SECOND);
    expect(phone.state()).toMatchObject({
      location: { fix: 'failed' },
      search: { status: 'noOrigin', results: null },
    });
  });

  test('a late fix does not replace a place entered meanwhile', async () => {
    const phone = createPhone(PLACES);
    phone.device.fixMs = 5 * SECOND;
    await phone.launch();
    await phone.run(searchFrom(DENVER), 20 * SECOND);
    expect(phone.resultIds()).toEqual(['denver']);
    await phone.run(searchNearMe(), 6 * SECOND);
    expect(phone.state().filters.origin.label).toBe('Near me');
  });

  test('a change of permission in system settings is noticed on return', async () => {
    const phone = createPhone(PLACES);
    phone.device.permission = 'blocked';
    await phone.launch();
    expect(phone.resultIds()).toBeUndefined();
    phone.device.permission = 'granted';
    await phone.run(resume());
    expect(phone.resultIds()).toEqual(['south', 'north', 'far']);
    phone.device.permission = 'blocked';
    await phone.run(resume());
    expect(phone.state().search).toMatchObject({ status: 'noOrigin', results: null });
  });
});

describe('filters', () => {
  test('quick taps build on each other, and survive a relaunch', async () => {
    const phone = await createPhone(PLACES).launch();
    phone.device.writeMs = 30;
    phone.dispatch(toggleActivity('hiking'));
    phone.dispatch(toggleActivity('camping'));
    await phone.run(changeFilters({ mode: 'all' }));
    await phone.launch();
    expect(phone.state().filters).toMatchObject({ activities: ['hiking', 'camping'], mode: 'all' });
    expect(phone.resultIds()).toEqual(['north']);
  });

  test('old rows stay while a search loads, and a slow old answer never replaces a newer one', async () => {
    const phone = await createPhone(PLACES).launch();
    phone.network.latencyMs = 3 * SECOND;
    await phone.run(changeFilters({ activities: ['hiking'] }));
    expect(phone.state().search.status).toBe('loading');
    expect(phone.resultIds()).toHaveLength(3);
    phone.network.latencyMs = 10;
    await phone.run(changeFilters({ activities: ['camping'] }), 20 * SECOND);
    expect(phone.resultIds()).toEqual(['north', 'far']);
  });

  test('a full disk is reported, and searching goes on', async () => {
    const phone = await createPhone(PLACES).launch();
    phone.device.capacityBytes = 0;
    await phone.run(changeFilters({ radiusMi: 10 }));
    expect(phone.resultIds()).toEqual(['south', 'north']);
    expect(phone.notices()).toEqual([expect.stringMatching(/^Couldn't save on this phone/)]);
  });

  test.each(['hung', 'rejecting', 'serverError', 'loginPage', 'unreachable'])(
    'a new search on a %s network fails with no rows',
    async network => {
      const phone = await createPhone(PLACES).launch();
      phone.network.behave = NETWORKS[network];
      await phone.run(changeFilters({ radiusMi: 10 }), 10.1 * SECOND);
      expect(phone.state().search).toMatchObject({ status: 'failed', results: null });
    },
  );
});

describe('paging', () => {
  test('reaches the 1000th place with no gap or repeat, one request a page', async () => {
    const places = placesInALine(1100);
    const phone = await createPhone(places).launch();
    for (let page = 0; page < 40; page++) {
      phone.dispatch(loadNextPage());
      await phone.run(loadNextPage());
    }
    expect(phone.resultIds()).toEqual(places.slice(0, 1000).map(place => place.id));
    expect(phone.network.requests).toHaveLength(34);
  });

  test('a failed page keeps the rows, and can be retried', async () => {
    const phone = await createPhone(placesInALine(45)).launch();
    phone.network.behave = NETWORKS.serverError;
    await phone.run(loadNextPage());
    expect(phone.state().search.nextPage).toBe('failed');
    expect(phone.resultIds()).toHaveLength(30);
    phone.network.behave = NETWORKS.healthy;
    await phone.run(loadNextPage());
    expect(phone.resultIds()).toHaveLength(45);
  });

  test("an old search's page never joins a new search", async () => {
    const phone = await createPhone([...placesInALine(45), ...PLACES]).launch();
    phone.network.latencyMs = SECOND;
    await phone.run(loadNextPage(), 1);
    phone.network.latencyMs = 10;
    await phone.run(searchFrom(DENVER), 5 * SECOND);
    expect(phone.resultIds()).toEqual(['denver']);
  });

  test('a place added between pages repeats no row', async () => {
    const places = placesInALine(45);
    const phone = await createPhone(places).launch();
    phone.network.places = [makePlace({ id: 'new' }), ...places];
    await phone.run(loadNextPage());
    expect(phone.resultIds()).toEqual(places.map(place => place.id));
  });

  test('a place found to be removed leaves the list, and the next page skips no row', async () => {
    const places = placesInALine(45);
    const phone = await createPhone(places).launch();
    phone.network.places = places.slice(1);
    await phone.run(fetchPlaces(['p0'], new AbortController().signal));
    await phone.run(loadNextPage());
    expect(phone.resultIds()).toEqual(places.slice(1).map(place => place.id));
  });
});
