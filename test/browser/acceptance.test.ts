/** The twelve acceptance checks, in Chromium, against the real server and PostgreSQL. */
import { distanceMi } from '@nearlands/contract';
import { expect, test } from 'vitest';
import { POSITIONS } from '../../dev/device/state';
import * as app from './support/app';
import { expectGone, expectShown, setUpFlows } from './support/flow';

const { stack, newPhone } = setUpFlows();
const ARCHES = 'Arches National Park';

async function phoneAt(position) {
  const phone = await newPhone({ position });
  await app.allowLocation(phone.page);
  return phone;
}

test('1. a fresh install lists places nearest first', async () => {
  const { page } = await phoneAt({ lat: 44.43, lng: -110.59 });
  await expect.poll(() => app.rows(page).count()).toBeGreaterThan(10);
  const results = await app.readResults(page);
  const distances = results.map(result => result.distance);
  expect(results[0].name).toBe('Yellowstone National Park');
  expect(distances).toEqual(distances.toSorted((a, b) => a - b));
  await expectShown(app.heading(page, 'Near me'));
});

test('2. All narrows Any, to places that list both activities', async () => {
  const { page } = await phoneAt(POSITIONS.moab);
  const count = async () => parseInt(await page.getByTestId('result-count').innerText());
  await app.searching(page, 'camping', () => app.chooseActivities(page, 'Hiking', 'Camping'));
  const withAny = await count();
  await app.searching(page, 'mode=all', () => app.choose(page, 'All'));
  const withAll = await count();
  expect(withAll).toBeLessThan(withAny);

  await expect.poll(() => app.rows(page).count()).toBe(withAll);
  for (const { name } of await app.readResults(page)) {
    await app.openPlace(page, name);
    await expectShown(app.text(page, 'Hiking'));
    await expectShown(app.text(page, 'Camping'));
    await app.tap(page, 'Back');
  }
});

test('3. the picker counts 30 selected, and 0 after Clear', async () => {
  const { page } = await phoneAt(POSITIONS.moab);
  await app.tap(page, 'Activities');
  await expectShown(app.text(page, '0 selected'));
  for (const tile of await page.getByRole('checkbox').all()) await tile.click();
  await expectShown(app.text(page, '30 selected'));
  await app.tap(page, 'Clear');
  await expectShown(app.text(page, '0 selected'));
});

test('4. with location denied, an entered place becomes the origin', async () => {
  const { page } = await newPhone();
  await app.tap(page, 'Allow');
  await expectShown(app.text(page, 'Location is off'));
  await expectShown(app.button(page, 'Open settings'));
  await app.enterLocation(page, 'Moab, UT');
  await expectShown(app.rows(page).filter({ hasText: ARCHES }));
});

test('5. a search with no results widens to 25 mi', async () => {
  const { page } = await phoneAt(POSITIONS.yellowstone);
  await app.chooseRadius(page, '10 mi');
  await expectShown(app.heading(page, 'No places within 10 mi'));
  await app.searching(page, 'radiusMi=25', () => app.tap(page, 'Widen to 25 mi'));
  await expectShown(app.button(page, 'Radius, 25 mi'));
  expect((await app.readResults(page))[0].name).toBe('Yellowstone National Park');
});

test('6. a place without lodging has no such section, and its phone opens the dialer', async () => {
  const { page } = await phoneAt(POSITIONS.moab);
  await app.openPlace(page, 'Portal Trail');
  await expectShown(app.button(page, /^Report a problem/));
  await expectGone(app.heading(page, /Lodging/));
  await app.tap(page, /^\(435\) 259-2100/);
  await expectShown(app.text(app.control(page, 'dialog', 'Phone'), '(435) 259-2100'));
});

test('7. a favorite keeps its note across a relaunch, and is deleted by a swipe', async () => {
  const { page, relaunch } = await phoneAt(POSITIONS.moab);
  await app.starPlace(page, ARCHES);
  await app.openTab(page, 'Favorites');
  await app.tap(page, `Edit note for ${ARCHES}`);
  await app.saveText(page, 'Note', 'Go in May');
  await expectGone(app.sheet(page));
  await relaunch();
  await app.openTab(page, 'Favorites');
  await expectShown(app.text(page, 'Go in May'));
  await app.swipeLeft(page, app.rows(page, 'favorite'));
  await app.tap(page, `Delete ${ARCHES}`);
  await expectShown(app.heading(page, 'Star a place to keep it here'));
});

test('8. a saved search restores its filters, and its name is taken in any case', async () => {
  const { page } = await phoneAt(POSITIONS.moab);
  await app.enterLocation(page, 'Denver, CO');
  await app.chooseActivities(page, 'Dog run');
  await app.tap(page, 'Save search');
  await app.saveText(page, 'Name', 'Dog days');
  await app.tap(page, 'Remove Dog run');
  await app.choose(page, 'All');
  await app.chooseRadius(page, '100 mi');
  await app.enterLocation(page, 'Moab, UT');

  await app.openTab(page, 'Saved');
  await app.tap(page, /^Dog days/);
  await expectShown(app.heading(page, 'Denver, CO'));
  await expectShown(app.button(page, 'Remove Dog run'));
  await expectShown(app.button(page, 'Radius, 50 mi'));
  expect(await app.control(page, 'radio', 'Any').isChecked()).toBe(true);

  await app.tap(page, 'Save search');
  await app.saveText(page, 'Name', 'dog days');
  await expectShown(app.text(page, 'You already have a search named “Dog days”.'));
});

test('9. in airplane mode a cached detail opens, and a new search says so', async () => {
  const { page, setOffline, relaunch } = await phoneAt(POSITIONS.moab);
  await app.openPlace(page, ARCHES);
  await setOffline(true);
  await relaunch();
  await app.openPlace(page, ARCHES);
  await expectShown(app.text(page, /2,000 sandstone arches/));
  await expectShown(app.text(page, 'Offline – showing saved data'));
  await app.tap(page, 'Back');
  await app.tap(page, 'Add Hiking');
  await expectShown(app.heading(page, "You're offline"));
  await expectShown(app.button(page, 'Retry'));
});

test('10. feedback written offline is queued, and sent on reconnect', async () => {
  const { page, setOffline } = await phoneAt(POSITIONS.moab);
  const message = 'No signal at the trailhead 🌵 <b>at all</b>';
  await setOffline(true);
  await app.openFeedback(page);
  const item = await app.sendFeedback(page, message, 'Idea');
  await expectShown(app.text(item, 'Queued'));
  await expectShown(app.control(page, 'tab', 'Unsent feedback: 1. More'));
  await setOffline(false);
  await expectShown(app.text(item, 'Sent'));
  await expectShown(app.text(page.getByRole('status'), 'Feedback sent. Thank you!'));
  expect(await stack.db.selectFrom('feedback').selectAll().execute()).toMatchObject([
    { category: 'idea', message },
  ]);
});

test('11. kilometers reach the list, the radius and the widen button', async () => {
  const { lat, lng } = POSITIONS.yellowstone;
  const { page } = await phoneAt({ lat, lng });
  await app.openTab(page, 'More');
  await app.tap(page, /^Settings/);
  await app.choose(page, 'km');
  await app.openTab(page, 'Find');
  await expectShown(app.button(page, 'Radius, 80 km'));

  const { places } = await (await fetch(`${stack.apiUrl}/places?lat=${lat}&lng=${lng}`)).json();
  const inKm = places.map(place => ({
    name: place.name,
    distance: Math.round(distanceMi({ lat, lng }, place) * 1.609344),
    unit: 'km',
  }));
  expect((await app.readResults(page)).slice(0, 5)).toEqual(inKm.slice(0, 5));
  await app.chooseRadius(page, '16 km');
  await expectShown(app.button(page, 'Widen to 40 km'));
});

test('12. "Tell a friend" opens the share sheet with the app text', async () => {
  const { page } = await phoneAt(POSITIONS.moab);
  await app.openTab(page, 'More');
  await app.tap(page, /^Settings/);
  await app.tap(page, 'Tell a friend');
  await expectShown(
    app.text(app.control(page, 'dialog', 'Share'), /^Try Nearlands\. It finds US parks/),
  );
});
