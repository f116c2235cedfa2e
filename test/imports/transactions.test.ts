/** Imports are all or nothing, take turns, and never hold up a reader. */
import { expect, test } from 'vitest';
import { editorReader } from '../../backend/src/modules/imports/readers/placeJson';
import { runImport } from '../../backend/src/modules/imports/runImport';
import { area, csv, npsPark, ORG, shortPlace } from './support/fixtures';
import { createWorkbench } from './support/workbench';

const bench = createWorkbench();

const revision = () => bench.db.selectFrom('places_revision').select('revision').execute();

function signal() {
  let give = () => {};
  const given = new Promise<void>(resolve => (give = resolve));
  return { give, given };
}

test('a dry run reports what an import would, and saves nothing', async () => {
  await bench.editor([shortPlace('a'), shortPlace('b')]);
  const before = [await bench.places(), await revision()];
  const file = [{ id: 'a', overview: 'New.' }, shortPlace('c'), shortPlace('d', { lat: null })];

  const rehearsed = await bench.editor(file, { dryRun: true });
  expect([await bench.places(), await revision()]).toEqual(before);
  expect(await bench.editor(file)).toEqual(rehearsed);
  expect(rehearsed).toMatchObject({ added: 1, changed: 1, skipped: [{ id: 'd' }] });
});

test('an import that changes nothing does not make the servers reload', async () => {
  await bench.nps([npsPark()]);
  const before = await revision();
  await bench.nps([npsPark()]);
  expect(await revision()).toEqual(before);
});

test('a second import waits for the first, and readers do not', async () => {
  await bench.editor(shortPlace('a'));
  const [started, mayFinish, waiting] = [signal(), signal(), signal()];
  const first = runImport(bench.db, [bench.save('first.json', shortPlace('b'))], {
    ...editorReader,
    async *read(files, context) {
      yield* editorReader.read(files, context);
      started.give();
      await mayFinish.given;
    },
  });
  await started.given;
  const second = bench.editor({ id: 'b', overview: 'Second.' }, { onWait: waiting.give });
  await waiting.given;
  expect(await bench.ids()).toEqual(['a']);

  mayFinish.give();
  expect(await Promise.all([first, second])).toMatchObject([{ added: 1 }, { changed: 1 }]);
});

test('two sources imported at once still give one place', async () => {
  await Promise.all([
    bench.nps([npsPark()]),
    bench.ridb({ RecAreas: csv([area(1, ORG.nps, 'Yellowstone National Park', 44.99, -110.69)]) }),
  ]);
  expect(await bench.places()).toMatchObject([{ lat: 44.6 }]);
});
