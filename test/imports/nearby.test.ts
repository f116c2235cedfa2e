/** Each place lists its nearest few places, whatever is added, moved, renamed or removed. */
import { distanceMi } from '@nearlands/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { removePlaces, revertPlaces } from '../../backend/src/modules/imports';
import { shortPlace } from './support/fixtures';
import { createWorkbench } from './support/workbench';

const bench = createWorkbench();

const inLine = (...ids: string[]) =>
  ids.map((id, index) => shortPlace(id, { lat: 38 + index / 100 }));
const nearbyOf = async (id: string) =>
  (await bench.place(id)).nearby.map(each => each.placeId ?? each.name);

test('after any series of changes the lists agree with a search of every place', async () => {
  const point = fc.record({
    lat: fc.noBias(fc.integer({ min: 37_100, max: 40_900 })).map(value => value / 1000),
    lng: fc.noBias(fc.integer({ min: -113_900, max: -109_100 })).map(value => value / 1000),
  });
  const step = fc.tuple(
    fc.constantFrom('add', 'move', 'rename', 'remove', 'revert'),
    fc.nat(14),
    point,
  );
  await bench.editor(
    fc.sample(point, { seed: 1, numRuns: 15 }).map((at, index) => shortPlace(`p${index}`, at)),
  );

  for (const [turn, [action, number, at]] of fc.sample(step, { seed: 2, numRuns: 40 }).entries()) {
    const id = `p${number}`;
    await {
      add: () => bench.editor(shortPlace(`new${turn}`, at)),
      move: () => bench.editor({ id, ...at }),
      rename: () => bench.editor({ id, name: `Renamed ${turn}` }),
      remove: () => removePlaces(bench.db, [id]),
      revert: () => revertPlaces(bench.db, [id]),
    }[action]();

    const places = await bench.places();
    for (const place of places) {
      const nearest = places
        .filter(other => other !== place && distanceMi(place, other) <= 100)
        .sort((a, b) => distanceMi(place, a) - distanceMi(place, b))
        .slice(0, 4);
      expect(place.nearby).toEqual(
        nearest.map(({ id: placeId, name, lat, lng }) => ({ name, placeId, lat, lng })),
      );
    }
  }
});

test('a place whose list is not touched keeps its updatedAt', async () => {
  await bench.editor(inLine('a', 'b', 'c', 'd', 'e', 'f', 'g'));
  const before = await bench.place('a');
  expect(await bench.editor({ id: 'g', name: 'Renamed' })).toMatchObject({
    changed: 1,
    neighborsUpdated: 2,
  });
  expect(await bench.place('a')).toEqual(before);
});

test('adding an outside attraction leaves the nearest places to follow the data', async () => {
  await bench.editor(inLine('a', 'b'));
  const exported = await bench.place('a');
  await bench.editor({
    ...exported,
    nearby: [...exported.nearby, { name: 'Museum', lat: 38, lng: -109.5 }],
  });
  await bench.editor(shortPlace('c', { lat: 38.001 }));
  expect(await nearbyOf('a')).toEqual(['Museum', 'c', 'b']);
});

test("an editor's own pick of places stays, less any that are removed", async () => {
  await bench.editor([...inLine('a', 'b', 'c'), shortPlace('far', { lat: 41.5, lng: -113 })]);
  const exported = await bench.place('a');
  await bench.editor({
    ...exported,
    nearby: [exported.nearby[1], { name: '', placeId: 'far', lat: 0, lng: 0 }],
  });
  await bench.editor(shortPlace('d', { lat: 38.001 }));
  expect(await nearbyOf('a')).toEqual(['c', 'far']);
  await removePlaces(bench.db, ['far']);
  expect(await nearbyOf('a')).toEqual(['c']);
});
