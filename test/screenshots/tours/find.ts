/** Onboarding, Find and the Activity Picker. */
import { POSITIONS } from '../../../dev/device/state';
import { drawnMarks, tapPin } from '../../browser/support';
import * as app from '../../browser/support/app';
import type { Tour } from './types';

export const find: Tour = {
  name: 'find',
  phone: { position: POSITIONS.yellowstone },
  async walk({ page, setOffline }, stopAt, { apiUrl }) {
    await app.button(page, 'Allow').waitFor();
    await stopAt('onboarding');
    await page.route(/lat=44.*radiusMi=50/, () => {});
    await app.tap(page, 'Allow');
    await app.control(page, 'progressbar', 'Finding places').waitFor();
    await stopAt('loading');
    await app.chooseRadius(page, '100 mi');
    await app.searchDone(page);
    await stopAt('near-me');

    await app.field(page, 'Location').fill('Moa');
    await app.button(page, 'Moab, UT').waitFor();
    await stopAt('suggestions');
    await app.field(page, 'Location').fill('Qzxq');
    await app.text(page, 'No match in the US').waitFor();
    await stopAt('suggestions-none');
    await app.enterLocation(page, 'Moab, UT');

    await app.tap(page, 'Activities');
    await app.control(page, 'checkbox', 'Hiking').click();
    await app.control(page, 'checkbox', 'Camping').click();
    await app.text(page, '2 selected').waitFor();
    await stopAt('activities');
    await app.control(page, 'checkbox', 'Boating').click({ delay: 1200 });
    await app.sheet(page).waitFor();
    await stopAt('activity-description');
    await app.tap(page, 'Got it');
    await app.tap(page, 'What each activity covers');
    await app.sheet(page).waitFor();
    await stopAt('activity-guide');
    await app.tap(page, 'Got it');
    await app.tap(page, 'Done');

    await app.tap(page, /^Radius/);
    await app.sheet(page).waitFor();
    await stopAt('radius');
    await app.choose(page, '50 mi');
    await app.tap(page, 'All land types');
    await app.control(app.sheet(page), 'checkbox', 'BLM land').click();
    await stopAt('land-types');
    await app.tap(page, 'Clear');
    await app.tap(page, 'Done');
    await app.searchDone(page);
    await stopAt('list');
    await app.scrollResultsUntil(page, 'Green River State Park');
    await app.button(page, 'Show all places nearby').scrollIntoViewIfNeeded();
    await stopAt('list-end');

    await app.choose(page, 'Map');
    await drawnMarks(page);
    await stopAt('map');
    await tapPin(page, await (await fetch(`${apiUrl}/places/nps-arch`)).json());
    await app.button(page, 'View place').waitFor();
    await stopAt('map-preview');
    await app.choose(page, 'List');

    await setOffline(true);
    await app.text(page, 'Offline – showing saved data').waitFor();
    await stopAt('offline-saved');
    await app.chooseRadius(page, '10 mi');
    await app.heading(page, "You're offline").waitFor();
    await stopAt('offline');
  },
};

export const denied: Tour = {
  name: 'find-without-location',
  async walk({ page }, stopAt) {
    await app.tap(page, 'Allow');
    await app.heading(page, 'Choose where to look').waitFor();
    await stopAt('denied');
    await app.enterLocation(page, 'Adak, AK');
    await app.button(page, 'Widen to 100 mi').waitFor();
    await stopAt('widen');
    await app.chooseActivities(page, 'Historic and cultural touring', 'Off-highway vehicle use');
    await app.choose(page, 'All');
    await app.chooseRadius(page, '250 mi');
    await app.button(page, 'Switch to Any').waitFor();
    await stopAt('loosen');
  },
};

export const noFix: Tour = {
  name: 'find-without-fix',
  phone: { position: POSITIONS.denver },
  async walk({ page, context, setOffline, relaunch }, stopAt) {
    await app.allowLocation(page);
    await context.setGeolocation(null);
    await setOffline(true);
    await relaunch();
    await app.text(page, "Couldn't find your position").waitFor();
    await stopAt('earlier-position');
    await app.tap(page, 'Add Hiking');
    await app.heading(page, "Couldn't find your position").waitFor();
    await stopAt('no-position');
  },
};
