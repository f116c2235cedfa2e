/** Importing a state's or city's file through a mapping. */
import { readdirSync } from 'node:fs';
import { expect, test } from 'vitest';
import { readMapping } from '../../backend/src/modules/imports/readers/mapping';
import { STATE_MAPPING, TOWN_MAPPING } from './support/fixtures';
import { codesOf, createWorkbench } from './support/workbench';

const bench = createWorkbench();

const collection = (...geometries: unknown[]) => ({
  type: 'FeatureCollection',
  features: geometries.map((geometry, index) => ({
    type: 'Feature',
    geometry,
    properties: { ID: index + 1, NAME: `Grove ${index + 1}`, USES: ['Fishing', 'Golf'] },
  })),
});
const SHAPES = { columns: { key: 'Id', name: 'Name' }, amenities: { column: 'Uses' } };
const square = (x: number, y: number, half: number) => [
  [x - half, y - half],
  [x + half, y - half],
  [x + half, y + half],
  [x - half, y + half],
  [x - half, y - half],
];

test('yes/no and count columns', async () => {
  const report = await bench.mapped(
    `Id,Name,Lat,Lng,TENNISCOURTS,Playground,Pool,Fishing,Golf,Skate Park,Oval,Bocce,Phone,Site,Open
1,Elm Park,38.57,-109.55,2,Y,0,Yes - Bank only,Unknown,planned,x,Yes,NA,https://town.example/elm,6 a.m. - 10 p.m.
`,
    {
      columns: { ...TOWN_MAPPING.columns, phone: 'Phone', website: 'Site', hours: 'Open' },
      amenities: {
        yesNoColumns: [
          'TENNISCOURTS',
          'Playground',
          'Pool',
          'Fishing',
          'Golf',
          'Skate Park',
          'Oval',
          'Bocce',
        ],
      },
      activities: { running_track: 'Oval' },
    },
  );
  const place = await bench.place('town-1');
  expect(codesOf(place)).toEqual(['fishing', 'playgrounds', 'running_track', 'tennis']);
  expect(place.activities.map(each => each.description)).toEqual(['Bank only', '', '', '']);
  expect(place).toMatchObject({
    overview: '',
    phones: [],
    seasonality: 'Hours: 6 a.m. - 10 p.m.',
    links: [{ url: 'https://town.example/elm' }],
  });
  expect([...report.unmappedWords.keys()]).toEqual([
    'Skate Park with the value "planned"',
    'Bocce',
  ]);
});

test('one row for each amenity, in any order', async () => {
  const report = await bench.mapped(
    `Id,Name,Lat,Lng,Feature
1,Elm Park,,,Play Area
2,Oak Park,38.6,-109.5,NO Beach Access
1,Elm Park,38.57,-109.55,Basketball (Half)
3,Lost Park,near 38,,Soccer
3,Lost Park,near 38,,Fishing
2,Ash Park,38.6,-109.5,Fishing
`,
    { amenities: { column: 'Feature' } },
  );
  expect((await bench.places()).map(codesOf)).toEqual([['basketball', 'playgrounds'], []]);
  expect(report.skipped).toMatchObject([
    { name: 'Ash Park', reason: expect.stringContaining('the same Id as Oak Park') },
    { where: expect.stringMatching(/row 5$/), reason: 'no usable point in "near 38"' },
  ]);
});

test('a list in one cell, rows to leave out, and a land type by rule', async () => {
  const report = await bench.mapped(
    `Id,Name,Lat,Lng,Kind,Uses
1,Elm Rec Area,38.57,-109.55,State land,"Dog Park, Benches; Picnic Tables"
2,Oak Park,38.6,-109.5,FUTURE,Playground
3,Peak Tract,38.6,-109.5,Park,Conservation Area. No Public Access.
4,Unknown Park,38.6,-109.5,Park,
`,
    {
      amenities: { column: 'Uses', separators: [',', ';'] },
      leaveOut: [{ column: 'Kind', is: ['Future', 'Closed'] }],
      landTypeWhen: [{ column: 'Kind', contains: 'state', landType: 'state_park' }],
      replaceInNames: { Rec: 'Recreation' },
    },
  );
  expect(await bench.places()).toMatchObject([
    {
      name: 'Elm Recreation Area',
      landType: 'state_park',
      activities: [{ code: 'dog_run' }, { code: 'picnicking' }],
    },
  ]);
  expect(report.skipped.map(each => each.reason)).toEqual([
    'left out by the mapping, as Kind is "FUTURE"',
    'no public access',
    'a placeholder name',
  ]);
});

test('points from WKT', async () => {
  const report = await bench.mapped(
    `Id,Name,Shape
1,Elm Park,POINT (-109.55 38.57)
2,Oak Park,"SRID=4326;MultiPolygon (((-110 39, -109.8 39, -109.8 39.2, -110 39.2, -110 39)))"
3,Ash Park,POINT (
`,
    { columns: { key: 'Id', name: 'Name', wkt: 'Shape' } },
  );
  expect(await bench.places()).toMatchObject([
    { lat: 38.57, lng: -109.55 },
    { lat: 39.1, lng: -109.9 },
  ]);
  expect(report.skipped).toMatchObject([{ name: 'Ash Park' }]);
});

test('a GeoJSON outline gives a point on the land itself', async () => {
  const report = await bench.mapped(
    collection(
      { type: 'Point', coordinates: [-109.55, 38.57, 1200] },
      {
        type: 'MultiPolygon',
        coordinates: [[square(-110, 39, 0.001)], [square(-111, 39.5, 0.01)]],
      },
      { type: 'Polygon', coordinates: [square(-112, 39, 0.01), square(-112, 39, 0.008)] },
      null,
    ),
    SHAPES,
    'parks.geojson',
  );
  const [point, twoParts, ring] = await bench.places();
  expect(point).toMatchObject({
    lat: 38.57,
    lng: -109.55,
    activities: [{ code: 'fishing' }, { code: 'golfing' }],
  });
  expect(twoParts).toMatchObject({ lat: 39.5, lng: -111 });
  expect(Math.max(Math.abs(ring.lat - 39), Math.abs(ring.lng + 112))).toBeCloseTo(0.009, 3);
  expect(report.skipped).toMatchObject([{ where: expect.stringMatching(/feature 4$/) }]);
});

test('projected coordinates are refused, but one mistyped point is only skipped', async () => {
  const projected = collection({ type: 'Polygon', coordinates: [square(2124290, 783394, 100)] });
  await expect(bench.mapped(projected, SHAPES, 'parks.geojson')).rejects.toThrow(
    /projected.*WGS 84/,
  );
  await expect(bench.mapped('Id,Name,Lat,Lng\n1,Elm Park,783394.8,2124290.1\n')).rejects.toThrow(
    /row 2.*projected/,
  );
  expect(await bench.ids()).toEqual([]);

  const oneSlip = 'Id,Name,Lat,Lng\n1,Elm Park,38.57,-10955\n2,Oak Park,38.6,-109.5\n';
  expect(await bench.mapped(oneSlip)).toMatchObject({ added: 1, skipped: [{ name: 'Elm Park' }] });
});

test('without a key, parcels of one park are one place and far namesakes are two', async () => {
  const header = 'Name,State,Lat,Lng\n';
  const first =
    'Silver Lake State Park,UT,38.5,-109.5\nSILVER LAKE STATE PARK,Utah,38.53,-109.52\n';
  await bench.mapped(header + first, STATE_MAPPING);
  expect(await bench.ids()).toEqual(['states-silver-lake-state-park-ut']);

  const later = `${header}Silver Lake State Park,UT,41.5,-112\nSilver Lake State Park,UT,38.51,-109.5\n`;
  expect(await bench.mapped(later, STATE_MAPPING)).toMatchObject({
    added: 1,
    changed: 1,
    missing: [],
  });
  expect(await bench.place('states-silver-lake-state-park-ut')).toMatchObject({ lat: 38.51 });
  expect(await bench.mapped(later, STATE_MAPPING)).toMatchObject({ unchanged: 2, missing: [] });
});

test.each([
  [{ landType: 'city_park' }, /mapping\.json: landType: .*local_park/],
  [{ colums: {} }, /Unrecognized key: "colums"/],
  [{ source: 'nps' }, /source: is taken/],
  [{ activities: { swimming: ['Pool'] } }, /activities.*swimming/],
  [{ leaveOut: [{ column: 'Name' }] }, /needs "is" or "contains"/],
  [{ columns: { name: 'Name' } }, /need "lat" and "lng", or "wkt"/],
  [{ amenities: { column: 'Uses' } }, /parks\.csv has no column "Uses"/],
])('the mapping %j is refused', async (mapping, message) => {
  await expect(
    bench.mapped('Id,Name,Lat,Lng\n1,Elm Park,38.57,-109.55\n', mapping),
  ).rejects.toThrow(message);
});

test.each(readdirSync('backend/mappings'))('the shipped mapping %s is valid', async name => {
  expect(`${(await readMapping(`backend/mappings/${name}`)).source}.json`).toBe(name);
});

test.each([
  { surnameFirst: true, name: 'Roosevelt (Theodore) Park', expected: 'Theodore Roosevelt Park' },
  { surnameFirst: true, name: 'Greenway (North End)', expected: 'Greenway (North End)' },
  { surnameFirst: true, name: 'Mill Creek (Upper) Trail', expected: 'Mill Creek (Upper) Trail' },
  { surnameFirst: undefined, name: 'Elm (East) Park', expected: 'Elm (East) Park' },
])(
  'with surnameFirst $surnameFirst, $name is published as $expected',
  async ({ surnameFirst, name, expected }) => {
    await bench.mapped(`Id,Name,Lat,Lng\n1,${name},38.57,-109.55\n`, { surnameFirst });
    expect(await bench.place('town-1')).toMatchObject({ name: expected });
  },
);
