/** One real place appears once, under its first id, and each field comes from the best source. */
import { expect, test } from 'vitest';
import { area, csv, npsPark, ORG, shortPlace, STATE_MAPPING } from './support/fixtures';
import { createWorkbench } from './support/workbench';

const bench = createWorkbench();

const ridb = (...areas: object[]) => bench.ridb({ RecAreas: csv(areas) });
const stateParks = (...rows: string[]) =>
  bench.mapped(`Name,State,Lat,Lng\n${rows.join('\n')}\n`, STATE_MAPPING);

test.each([
  ['nps ridb starter', 'nps-yell'],
  ['nps starter ridb', 'nps-yell'],
  ['ridb nps starter', 'ridb-1'],
  ['ridb starter nps', 'ridb-1'],
  ['starter nps ridb', 'starter-yellowstone'],
  ['starter ridb nps', 'starter-yellowstone'],
])('sources in the order %s give one place, %s', async (order, id) => {
  const name = 'Yellowstone National Park';
  const sources = {
    nps: () => bench.nps([npsPark({ activities: [{ name: 'Hiking' }] })]),
    ridb: () =>
      ridb(
        area(1, ORG.nps, name, 44.99, -110.69, {
          RecAreaDescription: 'Older text.',
          RecAreaPhone: '307-344-2001',
        }),
      ),
    starter: () =>
      bench.starter([
        shortPlace('starter-yellowstone', {
          name,
          landType: 'national_park',
          state: 'WY',
          lat: 44.46,
          lng: -110.83,
          overview: 'Starter text.',
          weatherNote: 'Cold nights.',
          activities: [{ code: 'hiking', description: 'Boardwalks.' }, 'golfing'],
          phones: [{ label: 'Desk', number: '307-344-2999' }],
          links: [
            { title: 'Home', url: 'https://old.example/', kind: 'website' },
            { title: 'Calendar', url: 'https://old.example/events', kind: 'event' },
          ],
        }),
      ]),
  };
  for (const source of order.split(' ')) await sources[source]();

  const places = await bench.places();
  expect(places).toMatchObject([
    {
      id,
      lat: 44.6,
      lng: -110.55,
      overview: 'Geysers and bison.',
      weatherNote: 'Cold nights.',
      activities: [{ code: 'hiking', description: 'Boardwalks.' }],
      phones: [{ number: '(307) 344-2001' }],
      links: [{ title: 'Official website' }, { title: 'Calendar' }],
    },
  ]);
  for (const source of order.split(' ')) await sources[source]();
  expect(await bench.places()).toEqual(places);
});

test.each([
  [
    'its unit code',
    'Another Name Entirely',
    'Juniper National Park',
    37.2,
    { OrgRecAreaID: 'JUNI' },
  ],
  [
    'its name, far away',
    'JUNIPER NATIONAL PARK & PRESERVE',
    'Juniper National Park and Preserve',
    46,
    {},
  ],
  ['an old designation', 'Juniper National Monument', 'Juniper National Park', 39, {}],
  [
    'lost accents',
    'Tumaca Pinon National Historical Park',
    'Tumacá Piñon National Historical Park',
    39,
    {},
  ],
  ['garbled letters', 'Pi?on Ch...vez National Monument', 'Piñon Chávez National Monument', 39, {}],
  [
    'a name that has grown',
    'Fort Elm National Monument',
    'Fort Elm and Fort Oak National Historical Park',
    38.51,
    {},
  ],
])(
  "RIDB's row of a unit matches by %s, in either order",
  async (_, ridbName, fullName, lat, rest) => {
    const imports = [
      () =>
        bench.nps([
          npsPark({
            parkCode: 'juni',
            fullName,
            states: 'UT',
            latitude: '38.5',
            longitude: '-110',
          }),
        ]),
      () => ridb(area(1, ORG.nps, ridbName, lat, -110, rest)),
    ];
    for (const order of [imports, imports.toReversed()]) {
      await bench.clear();
      for (const run of order) await run();
      expect(await bench.places()).toMatchObject([{ name: fullName, lat: 38.5 }]);
    }
  },
);

test('different places that share a name, or most of one, stay apart', async () => {
  const unit = (parkCode: string, fullName: string) =>
    npsPark({ parkCode, fullName, states: 'UT', latitude: '38.5', longitude: '-110' });
  await bench.nps([
    unit('aaaa', 'Elm Creek National Monument'),
    unit('bbbb', 'Elm Creek National Preserve'),
  ]);
  await ridb(
    area(1, ORG.usace, 'Sardis Lake', 34.4, -89.8),
    area(2, ORG.usace, 'Sardis Lake', 34.6, -95.4),
    area(3, ORG.nps, 'Elm Creek National Heritage Area', 38.7, -110),
    area(4, ORG.forest, 'Elm Creek National Forest', 38.5, -110),
    area(5, ORG.fws, 'Elm Creek National Wildlife Refuge', 38.5, -110),
    area(6, ORG.fws, 'Elm Creek Wilderness', 38.5, -110),
  );
  await stateParks(
    'Elm Creek State Park,UT,38.5,-110',
    'Bear Lake State Park,UT,41.95,-111.4',
    'Bear Lake State Park,ID,42.1,-111.3',
  );
  await bench.mapped('Id,Name,Lat,Lng\n1,Lions Park,38.5,-109.5\n2,Lions Park,38.55,-109.5\n');
  await bench.editor([
    shortPlace('a', { name: 'Twin Park' }),
    shortPlace('b', { name: 'Twin Park' }),
  ]);
  expect(await bench.ids()).toHaveLength(15);
});

test('a row joins the unit with its exact name, and does not tie two units together', async () => {
  await bench.nps([
    npsPark({ parkCode: 'aaaa', fullName: 'Elm National Monument' }),
    npsPark({ parkCode: 'bbbb', fullName: 'Elm National Preserve', latitude: '44.7' }),
  ]);
  await ridb(area(1, ORG.nps, 'Elm National Preserve', 44.6, -110.55));
  expect(await bench.ids()).toEqual(['nps-aaaa', 'nps-bbbb']);
  expect((await bench.place('ridb-1')).id).toBe('nps-bbbb');
});

test('state and city rows land on the starter places', async () => {
  await bench.starter([
    shortPlace('starter-pass', {
      name: 'Juniper Pass State Park',
      landType: 'state_park',
      activities: ['hiking'],
    }),
    shortPlace('starter-lake', { name: "Saint Ann's Lake Park" }),
  ]);
  await stateParks(
    'Juniper Pass,UT,38.6,-109.6',
    'Juniper Pass Reservoir State Park,UT,38.6,-109.5',
  );
  await bench.mapped('Id,Name,Lat,Lng\n1,St. Anns Lake Park,38.58,-109.55\n');
  expect(await bench.places()).toMatchObject([
    { id: 'starter-lake', name: 'St. Anns Lake Park', lat: 38.58 },
    { id: 'starter-pass', name: 'Juniper Pass State Park', activities: [{ code: 'hiking' }] },
  ]);
});

test('a place keeps its id, and follows its source, when the source gives it a new key', async () => {
  await bench.mapped('Id,Name,Lat,Lng\n1,Elm Park,38.57,-109.55\n');
  const report = await bench.mapped('Id,Name,Lat,Lng\n900,Elm Park,38.571,-109.55\n');
  expect(report).toMatchObject({ added: 0, changed: 1, missing: [] });
  expect(await bench.places()).toMatchObject([{ id: 'town-1', lat: 38.571 }]);
});

test('two places that turn out to be one join under the older id, with their corrections', async () => {
  await bench.mapped('Id,Name,Lat,Lng\n1,Elm Park,38.57,-109.55\n2,Elmm Park,38.571,-109.55\n');
  await bench.editor({ id: 'town-2', overview: 'Corrected.' });
  const report = await bench.mapped(
    'Id,Name,Lat,Lng\n1,Elm Park,38.57,-109.55\n2,Elm Park,38.571,-109.55\n',
  );
  expect(report.notes).toEqual([
    expect.stringContaining('town-2 turned out to be the same place as town-1'),
  ]);
  expect(await bench.places()).toMatchObject([
    { id: 'town-1', overview: 'Corrected.', nearby: [] },
  ]);
});
