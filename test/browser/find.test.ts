/** Find beyond the acceptance checks: entry, permission, advice, long lists and the map. */
import { expect, test } from 'vitest';
import { POSITIONS } from '../../dev/device/state';
import { activitiesOf, makePlace } from '../support/places';
import { drawnMarks, tapPin } from './support';
import * as app from './support/app';
import { expectGone, expectShown, setUpFlows } from './support/flow';

const { moab } = POSITIONS;
const PLACES = Array.from({ length: 1100 }, (_, index) =>
  makePlace({
    id: `p${index}`,
    name: `Park ${index}`,
    lat: moab.lat + index / 2000,
    lng: moab.lng,
    landType: index % 10 ? 'local_park' : 'blm_site',
    activities: activitiesOf(index % 100 ? 'tennis' : 'hiking'),
  }),
);
const { newPhone } = setUpFlows(PLACES);

test('"Not now" focuses the box, Enter takes the best match, and a grant in settings is noticed', async () => {
  const { page, setPosition } = await newPhone();
  await app.tap(page, 'Not now');
  await expectShown(app.field(page, 'Location').and(page.locator(':focus')));
  await page.keyboard.type('ft collins\n');
  await expectShown(app.heading(page, 'Fort Collins, CO'));

  await app.openTab(page, 'More');
  await app.tap(page, /^Settings/);
  await app.tap(page, /^Not allowed/);
  await app.choose(page, 'While using the app');
  await setPosition(moab);
  await app.tap(page, 'Done');
  await expectShown(app.button(page, /^Allowed while using the app/));
  await app.openTab(page, 'Find');
  await expectShown(app.heading(page, 'Near me'));
  await expectGone(app.text(page, 'Location is off'));
});

test('at 250 mi it advises Any, and an empty search can report a missing place', async () => {
  const { page } = await newPhone({ position: moab });
  await app.allowLocation(page);
  await app.chooseActivities(page, 'Hiking', 'Caving');
  await app.choose(page, 'All');
  await app.chooseRadius(page, '250 mi');
  await expectShown(app.heading(page, 'No places within 250 mi'));
  await expectGone(app.button(page, /^Widen/));
  await app.tap(page, 'Tell us about a missing place');
  expect(await app.control(page, 'radio', 'Data correction').isChecked()).toBe(true);
  await app.tap(page, 'Back');

  await app.tap(page, 'Switch to Any');
  await expectShown(app.text(page, '11 places, nearest first'));
  await app.tap(page, 'Show all places nearby');
  await expectShown(app.text(page, '1000+ places, nearest first'));
});

test('a long list pages to its 1000th row, past a failed page, with under 100 rows mounted', async () => {
  const { page } = await newPhone({ position: moab, expectsHttpErrors: true });
  await page.route(/offset=60/, route => route.fulfill({ status: 500, json: {} }), { times: 1 });
  await app.allowLocation(page);
  await app.scrollResultsUntil(page, "Couldn't load more places.");
  await app.tap(page, 'Retry');
  const maxRowCount = await app.scrollResultsUntil(page, 'Park 999');
  await expectShown(app.text(page, /^These are the nearest 1000/));
  expect(maxRowCount).toBeLessThan(100);
});

test('the map pins every loaded result, shows more, and previews a tapped pin', async () => {
  const { page, relaunch } = await newPhone({ position: moab });
  const pinCount = async () => (await drawnMarks(page)).reduce((sum, mark) => sum + mark.count, 0);
  await app.allowLocation(page);
  await app.choose(page, 'Map');
  await app.tap(page, 'All land types');
  await app.control(page, 'checkbox', 'BLM land').click();
  await app.tap(page, 'Done');
  await expectShown(app.button(page, '30 of 110, show more'));
  await relaunch();
  await expect.poll(pinCount).toBe(30);
  await app.tap(page, '30 of 110, show more');
  await expect.poll(pinCount).toBe(60);

  await tapPin(page, PLACES[400]);
  await app.tap(page, 'View place');
  await expectShown(app.heading(page, 'Park 400'));
});
