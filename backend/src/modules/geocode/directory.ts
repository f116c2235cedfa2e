/** Locations filed under the first two letters of their keys, held in columns to stay small. */
import { MIN_SUGGEST_LENGTH, type Point } from '@nearlands/contract';
import { NumberColumn, TextColumn } from '../../columns';

/** A town, a ZIP code in a town, or, with an id, one of our places. */
export interface Location extends Point {
  name: string;
  state: string;
  zip?: string;
  id?: string;
}

/** One key of one location. */
export interface Entry {
  key: string;
  /** A town's population, or the population that ranks alike. */
  size: number;
  directory: Directory;
  row: number;
  /** The key of its whole label, once that has been worked out. */
  identity?: string;
}

export function labelOf({ name, state, zip }: Location): string {
  return zip ? `${name}, ${state} ${zip}` : `${name}, ${state}`;
}

export function locationOf({ directory, row }: Entry): Location {
  return directory.location(row);
}

export function largerFirst(a: Entry, b: Entry): number {
  return b.size - a.size || a.key.length - b.key.length;
}

type StoredLocation = [
  name: string,
  state: string,
  lat: number,
  lng: number,
  zip: string,
  id: string,
];

export class Directory {
  private readonly locations = new TextColumn();
  private readonly shelves = new Map<string, Shelf>();
  private count = 0;

  add({ name, state, lat, lng, zip = '', id = '' }: Location, keys: string[], size: number): void {
    const row = this.count++;
    this.locations.push(JSON.stringify([name, state, lat, lng, zip, id] satisfies StoredLocation));
    for (const key of keys) {
      const start = key.slice(0, MIN_SUGGEST_LENGTH);
      if (!this.shelves.has(start)) this.shelves.set(start, new Shelf());
      this.shelves.get(start)!.add({ key, size, directory: this, row });
    }
  }

  /** The entries whose first two letters are the key's, larger first. */
  entriesLike(key: string): Entry[] {
    return this.shelves.get(key.slice(0, MIN_SUGGEST_LENGTH))?.entries(this) ?? [];
  }

  location(row: number): Location {
    const [name, state, lat, lng, zip, id] = JSON.parse(this.locations.at(row)) as StoredLocation;
    return { name, state, lat, lng, zip, id };
  }
}

class Shelf {
  /** Each is followed by a space, which no key holds. */
  private keys = new TextColumn();
  private sizes = new NumberColumn();
  private rows = new NumberColumn();
  private sorted = false;

  add({ key, size, row }: Entry): void {
    this.keys.push(`${key} `);
    this.sizes.push(size);
    this.rows.push(row);
    this.sorted = false;
  }

  /** Sorting on first use keeps that work out of the time that an edit takes to show. */
  entries(directory: Directory): Entry[] {
    const { keys, sizes, rows } = this;
    const entries = keys
      .joined()
      .split(' ', rows.length)
      .map((key, at) => ({ key, size: sizes.at(at), directory, row: rows.at(at) }));
    if (this.sorted) return entries;

    this.keys = new TextColumn();
    this.sizes = new NumberColumn();
    this.rows = new NumberColumn();
    for (const entry of entries.sort(largerFirst)) this.add(entry);
    this.sorted = true;
    return entries;
  }
}
