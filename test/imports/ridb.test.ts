/** Importing the Recreation.gov export. */
import { expect, test } from 'vitest';
import { area, csv, ORG, shortPlace } from './support/fixtures';
import { createWorkbench } from './support/workbench';

const bench = createWorkbench();

const forest = area(7, ORG.forest, ' JUNIPER NATIONAL FOREST ', 38.5, -109.25, {
  RecAreaDescription: '<p>Aspens &amp; peaks.</p>\r',
  RecAreaPhone: '435-259-2001 or 435-259-2002',
  RecAreaReservationURL: 'http://forest.example/book',
});
const fullExport = {
  RecAreas: csv([forest]),
  Activities:
    'ActivityID,ActivityName\n6,BOATING\n9,CAMPING\n14,HIKING\n37,PLAYGROUND PARK SPECIALIZED SPORT SITE\n104,PHOTOGRAPHY\n',
  EntityActivities: `ActivityID,ActivityDescription,EntityID,EntityType
9,Camping,7,Rec Area
14,<p>Fifty miles of trail.</p>,7,Rec Area
37,Playground,7,Rec Area
104,,7,Rec Area
6,,7,Facility
`,
  Links:
    'EntityID,EntityType,LinkType,Title,URL\n7,RecArea,Official Web Site,,https://forest.example/\n',
  Events: `EntityID,EntityType,EventName,EventURLAddress,EventStartDate,EventEndDate
7,Asset,Star Party,https://forest.example/stars,2019-07-02,2999-07-02
7,Asset,Old Fair,https://forest.example/fair,2019-07-02,2019-07-03
7,Asset,Undated,https://forest.example/when,0001-01-01,0001-01-01
`,
  Campsites: 'CampsiteID\n1\n',
};

test('an area takes its activities, phones, links and coming events from the tables', async () => {
  const report = await bench.ridb(fullExport);
  expect(await bench.place('ridb-7')).toMatchObject({
    name: 'Juniper National Forest',
    landType: 'national_forest',
    state: 'UT',
    overview: 'Aspens & peaks.',
    activities: [
      { code: 'camping', description: '' },
      { code: 'hiking', description: 'Fifty miles of trail.' },
      { code: 'playgrounds', description: '' },
    ],
    phones: [{ number: '(435) 259-2001' }, { number: '(435) 259-2002' }],
    links: [
      { title: 'Official Web Site', url: 'https://forest.example/', kind: 'website' },
      { title: 'Star Party', url: 'https://forest.example/stars', kind: 'event' },
    ],
  });
  expect([...report.unmappedWords.keys()]).toEqual(['PHOTOGRAPHY']);
  expect(report).toMatchObject({
    linksLeftOut: 1,
    notes: [expect.stringContaining('Campsites_API_v1.csv')],
  });
});

test('leaving tables out of a later import loses nothing', async () => {
  await bench.ridb(fullExport);
  expect(await bench.ridb({ RecAreas: fullExport.RecAreas })).toMatchObject({
    changed: 0,
    unchanged: 1,
  });
});

test('the agency gives the land type', async () => {
  const orgs = [ORG.blm, ORG.fws, ORG.nps, ORG.reclamation, ORG.usace, 244];
  await bench.ridb({
    RecAreas: csv([
      ...orgs.map(org => area(org, org, `Area ${org}`, 38.5, -109.5)),
      area(9, 0, 'Area 9', 38.5, -109.5, { ParentOrgID: '' }),
    ]),
    Organizations: 'OrgID,OrgJurisdictionType\n129,Federal\n244,State\n',
    OrgEntities: 'EntityID,OrgID,EntityType\n9,126,Campground\n9,131,Rec Area\n',
  });
  expect((await bench.places()).map(place => place.landType)).toEqual([
    'blm_site',
    'wildlife_refuge',
    'national_park',
    'other_federal',
    'usace_area',
    'state_park',
    'national_forest',
  ]);
});

test('each row that is not published is reported with its file, row and reason', async () => {
  const report = await bench.ridb({
    RecAreas: csv([
      area(1, ORG.usace, 'No Point Lake', '', -86.5),
      area(2, ORG.usace, 'Zero Lake', 0, 0),
      area(3, ORG.usace, 'Far Lake', 38.2, -80.9),
      area(4, ORG.fws, 'Tern Refuge', 41.2, -70.8, {
        RecAreaDescription: 'The refuge is closed to the public.',
      }),
      area(5, ORG.blm, 'Retired Site', 38.5, -109.5, { Enabled: 'false' }),
      area(6, ORG.fws, 'Reef Refuge', 13.6, 144.86),
    ]),
    RecAreaAddresses: 'RecAreaID,PostalCode,AddressStateCode\n3,NH,03431\n6,96929,GU\n',
  });
  expect(await bench.places()).toMatchObject([{ id: 'ridb-6', state: 'GU' }]);
  expect(report.skipped.map(({ where, reason }) => `${where}: ${reason}`)).toEqual([
    expect.stringMatching(/RecAreas_API_v1\.csv, row 2: no usable point$/),
    expect.stringContaining('row 3: no usable point (0, 0)'),
    expect.stringMatching(/row 4: .* is in WV, \d+ miles from its stated state, NH/),
    expect.stringContaining('row 5: no public access'),
    expect.stringContaining('row 6: switched off'),
  ]);
});

test("an editor's point lets a skipped row in, with the agency's details", async () => {
  const tables = { RecAreas: csv([{ ...forest, RecAreaLatitude: '' }]) };
  expect((await bench.ridb(tables)).skipped).toMatchObject([{ id: 'ridb-7' }]);
  await bench.editor(
    shortPlace('ridb-7', { name: 'Juniper National Forest', landType: 'national_forest' }),
  );
  expect(await bench.ridb(tables)).toMatchObject({ changed: 1, skipped: [] });
  expect(await bench.places()).toMatchObject([
    { id: 'ridb-7', lat: 38.57, overview: 'Aspens & peaks.' },
  ]);
});

test('an export without a table that the others need is refused', async () => {
  const { RecAreas, Activities, EntityActivities } = fullExport;
  await expect(bench.ridb({ Activities })).rejects.toThrow('RecAreas_API_v1.csv is not among');
  await expect(bench.ridb({ RecAreas, EntityActivities })).rejects.toThrow(
    'Activities_API_v1.csv is not among',
  );
});
