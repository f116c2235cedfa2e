/** The one path by which an agency's row is cleaned and checked. */
import { MAX_PLACE_ID_LENGTH } from '@nearlands/contract';
import { z } from 'zod';
import { uniqueBy } from '../lists';
import { fingerprint, type Details, type Identity } from '../records';
import type { Report } from '../report';
import { mapActivities, type Amenity, type Vocabulary } from './activities';
import { locate, type StatedLocation } from './location';
import { cleanName, isPlaceholder } from './names';
import { cleanPhones } from './phones';
import { plainWords, readableLine, readableText } from './text';

export type StatedIdentity = Pick<Identity, 'name' | 'landType'> & StatedLocation;
export type RawDetails = Partial<Omit<Details, 'activities' | 'partners'>> & {
  amenities?: Amenity[];
};

export const NO_PUBLIC_ACCESS = /\bno public access\b|\b(?:closed|not open) to (?:the )?public\b/i;

const httpsSchema = z.url({ protocol: /^https$/, normalize: true });

/** `<source>-<key>`, with the key made safe for a URL. */
export function recordId(source: string, key: string): string {
  const id = [source, ...plainWords(key)].join('-');
  if (id.length <= MAX_PLACE_ID_LENGTH && /^[\w-]+$/.test(id)) return id;
  const suffix = `-${fingerprint(id)}`;
  return id.replace(/[^\w-]/g, '').slice(0, MAX_PLACE_ID_LENGTH - suffix.length) + suffix;
}

/** Undefined when the record may not be published. The report then says why. */
export function checkIdentity(
  stated: StatedIdentity,
  where: string,
  report: Report,
): Identity | undefined {
  const { name, landType } = stated;
  const outcome = nameProblem(name) ?? locate(stated);
  if (!('problem' in outcome)) return { name, landType, ...outcome };
  report.skipped.push({ where, name, reason: outcome.problem });
  return undefined;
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

function nameProblem(name: string): { problem: string } | undefined {
  if (!name) return { problem: 'no name' };
  if (isPlaceholder(name)) return { problem: 'a placeholder name' };
  return NO_PUBLIC_ACCESS.test(name) ? { problem: 'no public access' } : undefined;
}
