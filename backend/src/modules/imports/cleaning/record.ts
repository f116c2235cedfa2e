/** The one path by which an agency's row is cleaned and checked. */
import { z } from 'zod';
import { uniqueBy } from '../lists';
import type { ReadContext } from '../readers/reader';
import { contentOf, type Content, type Details } from '../records';
import { emptyReport, type Report } from '../report';
import { loadEditorIdentities } from '../store/sourceRecords';
import { overviewDeniesAccess } from './access';
import { mapActivities, type Amenity, type Vocabulary } from './activities';
import { checkIdentity, type StatedIdentity } from './identity';
import { cleanName } from './names';
import { cleanPhones } from './phones';
import { readableLine, readableText } from './text';

export type RawDetails = Partial<Omit<Details, 'activities' | 'partners'>> & {
  amenities?: Amenity[];
};
export type RawRow = StatedIdentity & RawDetails;

const httpsSchema = z.url({ protocol: /^https$/, normalize: true });

/**
 * The function that it returns gives a row's content, or reports why the row is skipped. A row
 * with a bad point or name passes once an editor has added a place under the row's id.
 */
export async function rowCleaner(
  source: string,
  vocabulary: Vocabulary,
  { trx, report }: ReadContext,
): Promise<(row: RawRow) => Content | undefined> {
  const vouchedFor = await loadEditorIdentities(trx, source);
  return row => {
    const vouched = vouchedFor.get(row.id);
    const identity = checkIdentity(row, vouched ? emptyReport() : report) ?? vouched;
    if (!identity) return undefined;
    const content = contentOf(identity, cleanDetails(row, vocabulary, report));
    if (vouched || !overviewDeniesAccess(content)) return content;
    report.skipped.push({
      where: row.where,
      id: row.id,
      name: row.name,
      reason: 'no public access',
    });
    return undefined;
  };
}

export function cleanDetails(raw: RawDetails, vocabulary: Vocabulary, report: Report): Details {
  // The app hides other links, and one kept here would mask a lower source's working link.
  const https = (url = ''): string | undefined => {
    if (/^\s*https:/i.test(url)) return httpsSchema.safeParse(url).data;
    if (url.trim()) report.linksLeftOut += 1;
    return undefined;
  };
  const titledLinks = <Link extends { title: string; url: string }>(links: Link[] = []): Link[] =>
    uniqueBy(
      links.flatMap(link => {
        const url = https(link.url);
        return url ? { ...link, title: readableLine(link.title) || new URL(url).host, url } : [];
      }),
      link => `${link.title} ${link.url}`,
    );
  const named = <Item extends { name: string }>(items: Item[] = []): Item[] =>
    uniqueBy(
      items.map(item => ({ ...item, name: cleanName(item.name) })).filter(item => item.name),
      item => item.name,
    );

  return {
    overview: readableText(raw.overview ?? ''),
    activities: mapActivities(raw.amenities ?? [], vocabulary, report),
    phones: uniqueBy((raw.phones ?? []).flatMap(cleanPhones), phone => phone.number),
    seasonality: readableText(raw.seasonality ?? ''),
    weatherNote: readableText(raw.weatherNote ?? ''),
    lodging: named(raw.lodging).map(item => ({
      ...item,
      detail: readableText(item.detail),
      url: https(item.url),
    })),
    partners: [],
    links: titledLinks(raw.links),
    articles: titledLinks(raw.articles),
    nearby: named(raw.nearby),
  };
}
