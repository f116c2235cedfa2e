/** The storage adapter, around the number of keys that an older Android's SQLite takes. */
import './support/libraryMocks';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { openStorage } from '../../src/services/native/storage';

test.each([0, 1, 900, 901, 2500])('%i records are written, read and removed', async count => {
  const name = `records-${count}`;
  const [reads, writes, removals] = ['getMany', 'setMany', 'removeMany'].map(method =>
    jest.spyOn(createAsyncStorage(name), method),
  );
  const keys = Array.from({ length: count }, (_, index) => `place/${index}`);
  const entries = Object.fromEntries(keys.map(key => [key, `"${key}"`]));
  const storage = openStorage(name);

  await storage.setMany({ ...entries, other: '1' });
  expect(await storage.getMany(keys)).toEqual(entries);
  await storage.removeMany(keys);
  expect(await storage.getAllKeys()).toEqual(['other']);

  expect(writes).toHaveBeenCalledTimes(1);
  const sizes = [...reads.mock.calls, ...removals.mock.calls].map(([batch]) => batch.length);
  expect(Math.max(...sizes)).toBeLessThanOrEqual(999);
});
