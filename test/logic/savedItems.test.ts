/** Favorites and saved searches: their limits, Undo, and rechecking with the server. */
import { describe, expect, test } from 'vitest';
import {
  favoriteRowsShown,
  recheckStarted,
  recheckStopped,
} from '../../src/store/favorites/recheck';
import { selectFavorites } from '../../src/store/favorites/slice';
import { addFavorite, removeFavorite, saveNote, starPlace } from '../../src/store/favorites/thunks';
import { readCachedPlace } from '../../src/store/places';
import { selectSavedSearches } from '../../src/store/savedSearches/slice';
import {
  deleteSavedSearch,
  saveSearch,
  storeSavedSearch,
} from '../../src/store/savedSearches/thunks';
import { NETWORKS } from './support/network';
import { createPhone, DAY, MINUTE, moveClock } from './support/phone';
import { DENVER, placesInALine } from './support/places';

async function phoneWithFavorites(count: number) {
  const places = placesInALine(count + 1);
  const phone = await createPhone(places).launch();
  for (const place of places.slice(0, count)) await phone.run(starPlace(place), 1);
  phone.network.requests = [];
  return { phone, places, favorites: () => selectFavorites(phone.state()) };
}

describe('favorites', () => {
  test('stop at 500, with a message', async () => {
    const { phone, places, favorites } = await phoneWithFavorites(500);
    await phone.run(starPlace(places[500]));
    expect(favorites()).toHaveLength(500);
    expect(phone.notices()).toEqual([
      'You have 500 favorites, which is the limit. Remove one to add another.',
    ]);
  });

  test('take a note of up to 500 characters, which Undo brings back in its place', async () => {
    const { phone, favorites } = await phoneWithFavorites(3);
    expect(await phone.run(saveNote('p1', 'a'.repeat(501)))).toBe('Keep it to 500 characters.');
    expect(await phone.run(saveNote('p1', '🌲'.repeat(500)))).toBeUndefined();
    const before = favorites();
    await phone.run(removeFavorite('p1'));
    expect(favorites().map(favorite => favorite.placeId)).toEqual(['p2', 'p0']);
    await phone.run(addFavorite(phone.state().notices[0].undo.favorite));
    await phone.launch();
    expect(favorites()).toEqual(before);
    expect(before[1].note).toBe('🌲'.repeat(500));
  });

  test('get their note back when starred again while Undo is offered', async () => {
    const { phone, places, favorites } = await phoneWithFavorites(1);
    await phone.run(saveNote('p0', 'Go in May'));
    await phone.run(removeFavorite('p0'));
    await phone.run(starPlace(places[0]));
    expect(favorites()).toMatchObject([{ placeId: 'p0', note: 'Go in May' }]);
  });

  test('do not change on screen when the write fails', async () => {
    const { phone, places, favorites } = await phoneWithFavorites(1);
    phone.device.capacityBytes = 0;
    await phone.run(starPlace(places[1]));
    expect(await phone.run(saveNote('p0', 'Go in May'))).toBe(phone.notices()[0]);
    expect(favorites()).toMatchObject([{ placeId: 'p0', note: '' }]);
  });
});

describe('rechecking favorites', () => {
  test('asks about visible rows first, four at a time, and renews the offline copies', async () => {
    const { phone } = await phoneWithFavorites(50);
    moveClock(6 * DAY);
    phone.dispatch(favoriteRowsShown(['p7', 'p6']));
    await phone.run(recheckStarted(), MINUTE);
    const asked = phone.network.requests.map(request => request.url);
    expect(asked.slice(0, 3)).toEqual(['/places/p7', '/places/p6', '/places/p49']);
    expect([asked.length, phone.network.mostAtOnce]).toEqual([50, 4]);
    moveClock(6 * DAY);
    expect(await phone.run(readCachedPlace('p0'))).toMatchObject({ id: 'p0' });
  });

  test('on a quick return asks only about rows that come into view, and stops on leaving', async () => {
    const { phone } = await phoneWithFavorites(30);
    await phone.run(recheckStarted(), MINUTE);
    phone.network.requests = [];
    await phone.run(recheckStarted());
    await phone.run(favoriteRowsShown(['p3']));
    phone.dispatch(recheckStopped());
    await phone.run(favoriteRowsShown(['p4']));
    expect(phone.network.requests).toMatchObject([{ url: '/places/p3' }]);
  });

  test('marks a removed place, keeps that offline, and follows its return under a new name', async () => {
    const { phone, places, favorites } = await phoneWithFavorites(1);
    phone.network.places = [];
    await phone.run(recheckStarted());
    expect(await phone.run(readCachedPlace('p0'))).toBeUndefined();
    await phone.launch();
    expect(favorites()).toMatchObject([{ unlisted: true }]);
    phone.network.places = [{ ...places[0], name: 'Reopened Park' }];
    await phone.run(recheckStarted());
    expect(favorites()).toMatchObject([{ unlisted: false, name: 'Reopened Park' }]);
  });

  test.each(['proxyNotFound', 'loginPage', 'serverError', 'unreachable', 'hung'])(
    'never takes a %s network for "No longer listed"',
    async network => {
      const { phone, favorites } = await phoneWithFavorites(1);
      phone.network.behave = NETWORKS[network];
      await phone.run(recheckStarted(), MINUTE);
      expect(phone.network.requests).toHaveLength(1);
      expect(favorites()).toMatchObject([{ unlisted: false }]);
    },
  );
});

describe('saved searches', () => {
  const SEARCH = {
    origin: DENVER,
    activities: ['dog_run'],
    mode: 'any',
    radiusMi: 10,
    landTypes: [],
  };

  test.each([
    ['  ', 'Give this search a name.'],
    ['a'.repeat(61), 'Keep it to 60 characters.'],
    [' cañon DAYS ', 'You already have a search named “Cañon days”.'],
    ['CAN\u0303ON days', 'You already have a search named “Cañon days”.'],
    [` ${'a'.repeat(60)} `, undefined],
  ])('check the name %j on save and on rename', async (name, problem) => {
    for (const isRename of [false, true]) {
      const phone = await createPhone().launch();
      await phone.run(saveSearch(SEARCH, ' Cañon days '));
      await phone.run(saveSearch(SEARCH, 'Other'));
      const [other] = selectSavedSearches(phone.state());
      expect(
        await phone.run(isRename ? storeSavedSearch({ ...other, name }) : saveSearch(SEARCH, name)),
      ).toBe(problem);
    }
  });

  test('stop at 100, where one can still be renamed, deleted and restored', async () => {
    const phone = await createPhone().launch();
    for (let count = 1; count <= 100; count++)
      await phone.run(saveSearch(SEARCH, `Search ${count}`), 1);
    expect(await phone.run(saveSearch(SEARCH, 'One more'))).toMatch(/^You have 100 saved searches/);
    const renamed = { ...selectSavedSearches(phone.state())[0], name: 'SEARCH 100' };
    await phone.run(storeSavedSearch(renamed));
    await phone.run(deleteSavedSearch(renamed.id));
    expect(selectSavedSearches(phone.state())).toHaveLength(99);
    await phone.run(storeSavedSearch(phone.state().notices.at(-1).undo.savedSearch));
    await phone.launch();
    expect(selectSavedSearches(phone.state())[0]).toEqual(renamed);
  });
});
