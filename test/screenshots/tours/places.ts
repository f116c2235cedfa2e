/** Place Detail, Favorites and Saved searches, with a long name and a bare place among them. */
import { deletePlaces } from '../../../backend/src/modules/places/writes';
import { POSITIONS } from '../../../dev/device/state';
import { drawnMarks } from '../../browser/support';
import * as app from '../../browser/support/app';
import { activitiesOf, makePlace } from '../../support/places';
import type { Tour } from './types';

const ARCHES = 'Arches National Park';
const FAR_FROM_STARTER_PLACES = { lat: 41.9, lng: -117.9 };

const bare = makePlace({ id: 'tour-bare', name: 'Dry Lake', state: 'NV', lat: 41.95, lng: -117.9 });
const wordy = makePlace({
  id: 'tour-wordy',
  name: 'Upper Quinn River and Santa Rosa Foothills National Wildlife Refuge Complex',
  landType: 'wildlife_refuge',
  state: 'NV',
  lat: 41.7,
  lng: -117.7,
  overview: 'Wet meadows and sagebrush flats run for miles along the river. '.repeat(12),
  activities: activitiesOf(
    'historic_cultural',
    'off_highway_vehicle',
    'wildlife_watching',
    'hunting',
    'playgrounds',
  ),
  phones: [{ label: 'Campground', number: '1-877-444-CAMP' }],
});

export const TOUR_PLACES = [bare, wordy];

export const detail: Tour = {
  name: 'place',
  phone: { position: POSITIONS.moab },
  async walk({ page, setOffline }, stopAt) {
    await app.allowLocation(page);
    await app.openPlace(page, ARCHES);
    await app.tap(page, 'Add to favorites');
    await stopAt('top');
    for (const [action, state] of [
      ['Share', 'share'],
      ['Call', 'dialer'],
      ['Directions', 'directions'],
    ]) {
      await app.tap(page, action);
      await app.sheet(page).waitFor();
      if (state === 'directions') await app.sheet(page).locator('[data-marks]').waitFor();
      await stopAt(state);
      await page.keyboard.press('Escape');
    }
    for (const [section, state] of [
      ['Map', 'map'],
      ['Lodging and concessions', 'links'],
      ['Nearby attractions', 'nearby'],
    ]) {
      const top = await app
        .heading(page, section)
        .evaluate(
          title => title.parentElement.offsetTop + title.parentElement.parentElement.offsetTop,
        );
      await app.scrollTo(page.getByTestId('place-page'), top - 120);
      await drawnMarks(page);
      await stopAt(state);
    }
    await app.tap(page, /^Corona Arch [\d.]+ mi/);
    await app.sheet(page).locator('[data-marks]').waitFor();
    await stopAt('attraction');
    await app.tap(page, 'Done');

    await app
      .button(page, /nps\.gov$/)
      .first()
      .click();
    await app.button(page, 'Close').waitFor();
    await stopAt('browser');
    await app.tap(page, 'Close');
    await setOffline(true);
    await app
      .button(page, /nps\.gov$/)
      .first()
      .click();
    await app.heading(page, "This page didn't load").waitFor();
    await stopAt('browser-error');
    await app.tap(page, 'Close');
    await app.scrollTo(page.getByTestId('place-page'), 0);
    await stopAt('offline');
  },
};

export const kept: Tour = {
  name: 'kept',
  phone: { position: FAR_FROM_STARTER_PLACES },
  async walk({ page, setOffline, relaunch }, stopAt, { db }) {
    await app.allowLocation(page);
    await stopAt('long-name-row');
    await app.openTab(page, 'Favorites');
    await stopAt('favorites-empty');
    await app.openTab(page, 'Saved');
    await stopAt('saved-empty');
    await app.openTab(page, 'Find');
    for (const [place, state] of [
      [bare, 'bare-place'],
      [wordy, 'long-name-place'],
    ] as const) {
      await app.openPlace(page, place.name);
      await app.tap(page, 'Add to favorites');
      await drawnMarks(page);
      await stopAt(state);
      await app.tap(page, 'Back');
    }
    await app.tap(page, 'Save search');
    await app.saveText(page, 'Name', 'Anything at all that is close enough for a short afternoon');
    await app.enterLocation(page, 'Moab, UT');
    await app.starPlace(page, ARCHES);
    await app.chooseActivities(page, 'Hiking', 'Camping');
    await app.tap(page, 'Save search');
    await app.saveText(page, 'Name', ' ');
    await app.text(page, 'Give this search a name.').waitFor();
    await stopAt('save-search');
    await app.saveText(page, 'Name', 'Red rock weekend');
    await app.openTab(page, 'Saved');
    await stopAt('saved');
    await app.waitForNoticesToClose(page);

    await deletePlaces(db, [bare.id]);
    await app.openTab(page, 'Favorites');
    await app.text(page, 'No longer listed').waitFor();
    await app.tap(page, `Edit note for ${ARCHES}`);
    await app.control(app.sheet(page), 'textbox', 'Note').fill('Go in May');
    await stopAt('note');
    await app.tap(page, 'Cancel');
    await stopAt('note-discard');
    await app.tap(page, 'Keep editing');
    await app.tap(page, 'Save');
    await app.sheet(page).waitFor({ state: 'detached' });
    await stopAt('favorites');
    await app.openPlace(page, bare.name, 'favorite');
    await app.heading(page, 'No longer listed').waitFor();
    await stopAt('unlisted-place');
    await app.tap(page, 'Back');
    await app.swipeLeft(page, app.rows(page, 'favorite').nth(1));
    await stopAt('favorites-swiped');
    await app.tap(page, /^Delete Upper/);
    await app.button(page, 'Undo').waitFor();
    await stopAt('favorites-undo');

    await setOffline(true);
    await app.openTab(page, 'More');
    await app.tap(page, /^Settings/);
    await app.tap(page, /^Clear history/);
    await app.tap(page, 'Clear');
    await app.text(page, 'History cleared').waitFor();
    await relaunch();
    await app.openTab(page, 'Favorites');
    await app.openPlace(page, ARCHES, 'favorite');
    await app.heading(page, "You're offline").waitFor();
    await stopAt('favorite-without-copy');
  },
};
