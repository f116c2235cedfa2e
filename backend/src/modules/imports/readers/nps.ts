/** Makes one record for each National Park Service unit, from its own page and those about it. */
import { vocabularyWith } from '../cleaning/activities';
import { recordId } from '../cleaning/identity';
import { cleanName } from '../cleaning/names';
import { MAIN_PHONE_LABEL } from '../cleaning/phones';
import { cleanDetails, rowCleaner, type RawRow } from '../cleaning/record';
import { uniqueBy } from '../lists';
import { RANK } from '../records';
import { loadSource } from '../store/sourceRecords';
import { extrasByUnit, withExtras } from './npsExtras';
import { readNpsPages, type Park } from './npsPages';
import type { Reader } from './reader';

const vocabulary = vocabularyWith();

export const npsReader: Reader = {
  extensions: ['.json'],
  listsWholeSource: true,
  async *read(files, context) {
    const { trx, report } = context;
    const pages = await readNpsPages(files, report);
    const stored = await loadSource(trx, 'nps');
    const clean = await rowCleaner('nps', vocabulary, context);
    const units = pages.parks.items.map(rowOf).flatMap(row => {
      const content = clean(row);
      return content ? { id: row.id, where: row.where, content } : [];
    });
    const listed = new Set(units.map(unit => unit.id));
    const extras = extrasByUnit(pages, id => listed.has(id) || stored.has(id), report);

    // Campgrounds and the like may come without the page of the unit that they belong to.
    for (const [id, content] of stored) {
      if (!listed.has(id) && extras.has(id))
        units.push({ id, where: 'an earlier import', content });
    }
    for (const { id, where, content } of units) {
      const added = cleanDetails(extras.get(id) ?? {}, vocabulary, report);
      const whole = withExtras(content, added, stored.get(id), pages);
      yield {
        source: 'nps',
        id,
        rank: RANK.managingAgency,
        sameAs: null,
        where,
        content: whole,
        unlisted: !listed.has(id),
      };
    }
  },
};

function rowOf(park: Park): RawRow {
  return {
    id: recordId('nps', park.parkCode),
    where: park.where,
    name: cleanName(park.fullName),
    landType: 'national_park',
    states: park.states.split(','),
    lat: park.latitude,
    lng: park.longitude,
    overview: park.description,
    amenities: park.activities.map(activity => ({ word: activity.name })),
    phones: park.contacts?.phoneNumbers.map(({ phoneNumber, extension, description, type }) => ({
      label: /^(voice)?$/i.test(type) ? description || MAIN_PHONE_LABEL : type,
      number: extension ? `${phoneNumber} ext. ${extension}` : phoneNumber,
    })),
    seasonality: hoursOf(park),
    weatherNote: park.weatherInfo,
    links: [{ title: 'Official website', url: park.url, kind: 'website' }],
  };
}

/** Where a unit has hours for several parts, each goes under the part's name. */
function hoursOf({ operatingHours }: Park): string {
  const hours = uniqueBy(
    operatingHours.filter(each => each.description),
    each => each.description,
  );
  return hours
    .map(({ name, description }) => (hours.length > 1 ? `${name}\n${description}` : description))
    .join('\n\n');
}
