/** The shapes that a place takes on its way from a file to being published. */
import { hash } from 'node:crypto';
import type { Place } from '@nearlands/contract';

/** What a source can say of a place. Here `nearby` holds outside attractions only. */
export type Content = Omit<Place, 'id' | 'updatedAt'>;
export type Identity = Pick<Content, 'name' | 'landType' | 'state' | 'lat' | 'lng'>;
export type Details = Omit<Content, keyof Identity>;

/** What an editor can change: the content, and which of our places are listed as nearby. */
export type Editable = Content & { neighbors: string[] };
export type Fingerprints = Partial<Record<keyof Editable, string>>;

export interface Edit {
  fields: Partial<Editable>;
  removed: boolean;
}

/** The lower number wins. These are stored, so they must keep their values. */
export const RANK = { editor: 0, managingAgency: 1, other: 2, starter: 3, superseded: 4 } as const;

export const BUILT_IN_SOURCES = ['editor', 'nps', 'ridb', 'starter'];

const DIGEST_LENGTH = 12;
const MAX_PLACE_CHARACTERS = 200_000;

export interface SourceRecord {
  source: string;
  /** The id that the place gets if this is its first record. */
  id: string;
  rank: number;
  /** The id of another source's record, where this source names it. */
  sameAs: string | null;
  content: Content;
}

/** A record as a reader hands it on. */
export interface ReadRecord extends SourceRecord {
  /** The file and row that it came from. */
  where: string;
  /** The files only add to a stored record, and do not list the place itself. */
  unlisted?: boolean;
}

/** A stored record without its details, small enough to hold for every place at once. */
export interface Heading extends Omit<SourceRecord, 'content'>, Identity {
  placeId: string;
  arrival: number;
}

/** Every field in its published order, empty where the details leave it out. */
export function contentOf(identity: Identity, details: Partial<Details>): Content {
  return {
    name: identity.name,
    landType: identity.landType,
    state: identity.state,
    lat: identity.lat,
    lng: identity.lng,
    overview: details.overview ?? '',
    activities: details.activities ?? [],
    phones: details.phones ?? [],
    seasonality: details.seasonality ?? '',
    weatherNote: details.weatherNote ?? '',
    lodging: details.lodging ?? [],
    partners: details.partners ?? [],
    links: details.links ?? [],
    articles: details.articles ?? [],
    nearby: splitNearby(details.nearby ?? []).nearby,
  };
}

export function editableOf({ id: _id, updatedAt: _at, nearby, ...content }: Place): Editable {
  return { ...content, ...splitNearby(nearby) };
}

export function splitNearby(nearby: Place['nearby']): Pick<Editable, 'nearby' | 'neighbors'> {
  return {
    nearby: nearby.filter(item => !item.placeId),
    neighbors: nearby.flatMap(item => item.placeId ?? []),
  };
}

/** Phones download and store places whole, a page of them at a time. */
export function assertFitsOnPhone(fields: Partial<Editable>, where: string): void {
  if (JSON.stringify(fields).length <= MAX_PLACE_CHARACTERS) return;
  throw new Error(
    `${where} is over the limit of ${MAX_PLACE_CHARACTERS} characters for one place.`,
  );
}

export function digest(text: string): string {
  return hash('sha256', text, 'base64url').slice(0, DIGEST_LENGTH);
}

/** A short value stands for itself. */
export function fingerprint(value: unknown): string {
  const json = JSON.stringify(value);
  return json.length < DIGEST_LENGTH ? json : digest(json);
}

export function fingerprintsOf(fields: Partial<Editable>): Fingerprints {
  return Object.fromEntries(
    Object.entries(fields).map(([field, value]) => [field, fingerprint(value)]),
  );
}
