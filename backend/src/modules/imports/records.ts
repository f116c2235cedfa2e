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

export function emptyDetails(): Details {
  return {
    overview: '',
    activities: [],
    phones: [],
    seasonality: '',
    weatherNote: '',
    lodging: [],
    partners: [],
    links: [],
    articles: [],
    nearby: [],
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

export function fingerprint(value: unknown): string {
  return hash('sha256', JSON.stringify(value), 'base64url').slice(0, 12);
}

export function fingerprintsOf(fields: Partial<Editable>): Fingerprints {
  return Object.fromEntries(
    Object.entries(fields).map(([field, value]) => [field, fingerprint(value)]),
  );
}
