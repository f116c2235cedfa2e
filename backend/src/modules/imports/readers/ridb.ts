/** Makes one record for each recreation area in a Recreation.gov (RIDB) export. */
import type { LandType, Place } from '@nearlands/contract';
import { vocabularyWith } from '../cleaning/activities';
import { cleanName } from '../cleaning/names';
import { MAIN_PHONE_LABEL } from '../cleaning/phones';
import { checkIdentity, cleanDetails, recordId, type RawDetails } from '../cleaning/record';
import type { Row } from '../files/table';
import { RANK } from '../records';
import { loadSource } from '../store/sourceRecords';
import { readDegrees } from './coordinates';
import type { Reader } from './reader';
import { openRidbExport } from './ridbTables';

type Link = Place['links'][number];

const LAND_TYPES_BY_ORG_ID = new Map<string, LandType>([
  ['126', 'blm_site'],
  ['127', 'wildlife_refuge'],
  ['128', 'national_park'],
  ['130', 'usace_area'],
  ['131', 'national_forest'],
]);

/** Units whose old name, which RIDB may still use, shares nothing with today's. */
const RENAMED_UNITS = new Map([['Jefferson National Expansion Memorial', 'jeff']]);

const AREA_LINKS = { Reservations: 'RecAreaReservationURL', 'Area map': 'RecAreaMapURL' };

export const ridbReader: Reader = {
  extensions: ['.csv', '.tsv'],
  listsWholeSource: true,
  async *read(files, { trx, report }) {
    const { areas, load } = openRidbExport(files, report);
    const addresses = await load('RecAreaAddresses');
    const organizations = await load('Organizations');
    const owners = await load('OrgEntities');
    const activityNames = await load('Activities');
    const activities = await load('EntityActivities');
    const websites = await load('Links');
    const events = await load('Events');
    const stored = await loadSource(trx, 'ridb');
    const vocabulary = vocabularyWith();

    for await (const { where, cell } of areas) {
      const key = cell('RecAreaID');
      const name = cleanName(cell('RecAreaName'));
      if (!key || /^false$/i.test(cell('Enabled'))) {
        report.skipped.push({ where, name, reason: key ? 'switched off in RIDB' : 'no RecAreaID' });
        continue;
      }
      const own = (table?: Map<string, Row[]>): Row[] => table?.get(key) ?? [];
      const orgId = cell('ParentOrgID') || (own(owners)[0]?.cell('OrgID') ?? '');
      const stated = {
        name,
        landType: landTypeOf(orgId, organizations?.get(orgId)?.[0]),
        lat: readDegrees(cell('RecAreaLatitude')),
        lng: readDegrees(cell('RecAreaLongitude')),
        // Some exports hold the state under PostalCode, and the ZIP code under AddressStateCode.
        states: own(addresses).flatMap(row => [
          row.cell('AddressStateCode'),
          row.cell('PostalCode'),
        ]),
        statesAreOffices: true,
      };
      const identity = checkIdentity(stated, where, report);
      if (!identity) continue;

      const id = recordId('ridb', key);
      const earlier = stored.get(id);
      const earlierLinks = (kind: Link['kind']): Link[] =>
        earlier?.links.filter(link => link.kind === kind && !(link.title in AREA_LINKS)) ?? [];
      // What came from a table that is not among these files stays as it was.
      const raw: RawDetails = {
        overview: cell('RecAreaDescription'),
        amenities: own(activities).map(row => ({
          word:
            activityNames?.get(row.cell('ActivityID'))?.[0]?.cell('ActivityName') ??
            `ActivityID ${row.cell('ActivityID')}`,
          description: row.cell('ActivityDescription'),
        })),
        phones: [{ label: MAIN_PHONE_LABEL, number: cell('RecAreaPhone') }],
        links: [
          ...(websites
            ? own(websites).map(row =>
                website(row.cell('Title') || row.cell('LinkType'), row.cell('URL')),
              )
            : earlierLinks('website')),
          ...Object.entries(AREA_LINKS).map(([title, column]) => website(title, cell(column))),
          ...(events ? own(events).filter(isComing).map(eventLink) : earlierLinks('event')),
        ],
      };
      const content = { ...identity, ...cleanDetails(raw, vocabulary, report) };
      if (!activities && earlier) content.activities = earlier.activities;

      const isUnit = identity.landType === 'national_park';
      const unitCode = /^[a-z]{4}$/i.exec(cell('OrgRecAreaID'))?.[0] ?? RENAMED_UNITS.get(name);
      const sameAs = isUnit && unitCode ? recordId('nps', unitCode) : null;
      // The Park Service and the states publish their own data. Other agencies publish here.
      const rank = isUnit || identity.landType === 'state_park' ? RANK.other : RANK.managingAgency;
      yield { source: 'ridb', id, rank, sameAs, where, content };
    }
  },
};

function landTypeOf(orgId: string, organization: Row | undefined): LandType {
  const isState = /^state$/i.test(organization?.cell('OrgJurisdictionType') ?? '');
  return LAND_TYPES_BY_ORG_ID.get(orgId) ?? (isState ? 'state_park' : 'other_federal');
}

function website(title: string, url: string): Link {
  return { title, url, kind: 'website' };
}

function eventLink({ cell }: Row): Link {
  const urls = [cell('EventURLAddress'), cell('SponsorURLAddress')];
  const url = urls.find(each => /^https:/i.test(each)) ?? urls.find(Boolean) ?? '';
  return { title: cell('EventName'), url, kind: 'event' };
}

/** An event counts until its last day is over in every US time zone. */
function isComing({ cell }: Row): boolean {
  const cutoff = Date.now() - 36 * 60 * 60 * 1000;
  return [cell('EventEndDate'), cell('EventStartDate')].some(day => Date.parse(day) >= cutoff);
}
