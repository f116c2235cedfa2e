/** What users stored opens whole, and what cannot be read is never lost. */
import { expect, test } from 'vitest';
import { launch } from '../../src/store/launch';
import { changeSettings } from '../../src/store/settings';
import version1 from './snapshots/phoneStorageV1.json';
import { createPhone } from './support/phone';

function phoneWithVersion1() {
  const phone = createPhone();
  phone.device.connected = false;
  for (const store of ['user', 'cache']) {
    for (const [key, record] of Object.entries(version1[store]))
      phone.device[store].set(key, JSON.stringify(record));
  }
  return phone;
}

const valuesOf = (kind: string, store = 'user') =>
  Object.entries(version1[store])
    .filter(([key]) => key.startsWith(`${kind}/`))
    .map(([, record]) => record.value);

test('version 1 opens whole', async () => {
  const { favorites, savedSearches, feedback, filters, settings, search } = (
    await phoneWithVersion1().launch()
  ).state();
  expect(Object.values(favorites.entities)).toEqual(valuesOf('favorite'));
  expect(Object.values(savedSearches.entities)).toEqual(valuesOf('savedSearch'));
  expect([...Object.values(feedback.entities), feedback.draft]).toEqual(valuesOf('feedback'));
  expect([feedback.pause, filters, settings]).toEqual(
    ['feedbackPause', 'filters', 'settings'].flatMap(kind => valuesOf(kind)),
  );
  expect(search.results.places).toEqual(valuesOf('place', 'cache'));
});

test('a failed read is not taken for an empty store, and can be retried', async () => {
  const phone = phoneWithVersion1();
  const before = new Map(phone.device.user);
  phone.device.readsFail = true;
  await phone.launch();
  expect(phone.state().lifecycle.launch).toBe('failed');
  expect(phone.device.user).toEqual(before);
  phone.device.readsFail = false;
  await phone.run(launch());
  expect(phone.state().favorites.ids).toHaveLength(2);
});

test('a damaged favorite costs only itself, and is counted', async () => {
  const phone = phoneWithVersion1();
  phone.device.user.set('favorite/nps-arch', '{"version":1,"value":{"name":7}}');
  await phone.launch();
  expect(phone.state().favorites).toMatchObject({ ids: ['ridb-14497'], unreadableCount: 1 });
});

test("a later version's record is moved aside, not overwritten", async () => {
  const phone = createPhone();
  const later = '{"version":2,"value":{"unit":"mi","onboarded":true}}';
  phone.device.user.set('settings/current', later);
  await phone.launch();
  await phone.run(changeSettings({ unit: 'km' }));
  await phone.launch();
  expect(phone.state().settings.unit).toBe('km');
  expect([...phone.device.user.values()]).toContain(later);
});
