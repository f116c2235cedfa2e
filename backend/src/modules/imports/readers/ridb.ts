/** Makes one record for each recreation area in a Recreation.gov (RIDB) export. */
import type { LandType } from '@nearlands/contract';
import { vocabularyWith, type Amenity } from '../cleaning/activities';
import { recordId } from '../cleaning/identity';
import { cleanName } from '../cleaning/names';
import { MAIN_PHONE_LABEL } from '../cleaning/phones';
import { rowCleaner } from '../cleaning/record';
import type { Row } from '../files/table';
import { RANK } from '../records';
import { loadSource } from '../store/sourceRecords';
import { readDegrees } from './coordinates';
import type { Reader } from './reader';
import { linksOf } from './ridbLinks';
import { openRidbExport } from './ridbTables';

const LAND_TYPES_BY_ORG_ID = new Map<string, LandType>([
  ['126', 'blm_site'],
  ['127', 'wildlife_refuge'],
  ['128', 'national_park'],
  ['130', 'usace_area'],
  ['131', 'national_forest'],
]);

/** Units whose old name, which RIDB may still use, shares nothing with today's. */
const RENAMED_UNITS = new Map([['Jefferson National Expansion Memorial', 'jeff']]);

/** Some exports hold the state under PostalCode, and the ZIP code under AddressStateCode. */
const STATE_COLUMNS = ['AddressStateCode', 'PostalCode'];

const vocabulary = vocabularyWith();

export const ridbReader: Reader = {
  extensions: ['.csv', '.tsv'],
  listsWholeSource: true,
  async *read(files, context) {
    const { areas, load } = openRidbExport(files, context.report);
    const addresses = await load('RecAreaAddresses');
    const organizations = await load('Organizations');
    const owners = await load('OrgEntities');
    const activityNames = await load('Activities');
    const activities = await load('EntityActivities');
    const linkTables = { website: await load('Links'), event: await load('Events') };
    const stored = await loadSource(context.trx, 'ridb');
    const clean = await rowCleaner('ridb', vocabulary, context);

    for await (const area of areas) {
      const { where, cell } = area;
      const key = cell('RecAreaID');
      const name = cleanName(cell('RecAreaName'));
      if (!key || /^false$/i.test(cell('Enabled'))) {
        const reason = key ? 'switched off in RIDB' : 'no RecAreaID';
        context.report.skipped.push({ where, name, reason });
        continue;
      }
      const id = recordId('ridb', key);
      const earlier = stored.get(id);
      const orgId = cell('ParentOrgID') || (owners?.get(key)?.[0]?.cell('OrgID') ?? '');
      const landType = landTypeOf(orgId, organizations?.get(orgId)?.[0]);
      const content = clean({
        id,
        where,
        name,
        landType,
        lat: readDegrees(cell('RecAreaLatitude')),
        lng: readDegrees(cell('RecAreaLongitude')),
        states: addresses?.get(key)?.flatMap(row => STATE_COLUMNS.map(row.cell)) ?? [],
        statesAreOffices: true,
        overview: cell('RecAreaDescription'),
        amenities: activities?.get(key)?.map(row => amenityOf(row, activityNames)),
        phones: [{ label: MAIN_PHONE_LABEL, number: cell('RecAreaPhone') }],
        links: linksOf(area, linkTables, earlier?.links ?? []),
      });
      if (!content) continue;
      // Activities stay as they were when their table is not among the files.
      if (!activities && earlier) content.activities = earlier.activities;

      const isUnit = landType === 'national_park';
      const unitCode = /^[a-z]{4}$/i.exec(cell('OrgRecAreaID'))?.[0] ?? RENAMED_UNITS.get(name);
      const sameAs = isUnit && unitCode ? recordId('nps', unitCode) : null;
      // The Park Service and the states publish their own data. Other agencies publish here.
      const rank = isUnit || landType === 'state_park' ? RANK.other : RANK.managingAgency;
      yield { source: 'ridb', id, rank, sameAs, where, content };
    }
  },
};

function landTypeOf(orgId: string, organization: Row | undefined): LandType {
  const isState = /^state$/i.test(organization?.cell('OrgJurisdictionType') ?? '');
  return LAND_TYPES_BY_ORG_ID.get(orgId) ?? (isState ? 'state_park' : 'other_federal');
}

/** Under a catch-all such as PLAYGROUND PARK SPECIALIZED SPORT SITE, the description says which. */
function amenityOf({ cell }: Row, names: Map<string, Row[]> | undefined): Amenity {
  const [number, description] = [cell('ActivityID'), cell('ActivityDescription')];
  const word = names?.get(number)?.[0]?.cell('ActivityName') ?? `ActivityID ${number}`;
  return !vocabulary(word) && vocabulary(description)
    ? { word: description }
    : { word, description };
}
