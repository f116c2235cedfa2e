/** What published places are made from: each source's record, and what editors did. */
import type { LandType } from '@nearlands/contract';
import { sql, type Generated, type JSONColumnType, type Migration } from 'kysely';
import type { Content, Edit, Fingerprints } from './records';

/** One source's account of one place. The columns before `content` are what matching needs. */
interface SourceRecordsTable {
  source: string;
  id: string;
  place_id: string;
  arrival: Generated<number>;
  rank: number;
  same_as: string | null;
  name: string;
  land_type: LandType;
  state: string;
  lat: number;
  lng: number;
  fingerprint: string;
  content: JSONColumnType<Content>;
}

interface PlaceEditsTable {
  place_id: string;
  fields: JSONColumnType<Edit['fields']>;
  removed: boolean;
}

/** A replaced version of a place, as a fingerprint of each field, for reading older exports. */
interface PlaceVersionsTable {
  place_id: string;
  updated_at: string;
  fingerprints: JSONColumnType<Fingerprints>;
}

export interface ImportTables {
  source_records: SourceRecordsTable;
  place_edits: PlaceEditsTable;
  place_versions: PlaceVersionsTable;
}

export const importsMigration: Migration = {
  async up(db) {
    await sql`
      create table source_records (
        source text collate "C" not null,
        id text collate "C" not null,
        place_id text collate "C" not null,
        arrival integer generated always as identity,
        rank smallint not null,
        same_as text,
        name text not null,
        land_type text not null,
        state text not null,
        lat double precision not null,
        lng double precision not null,
        fingerprint text not null,
        content json not null,
        primary key (id, source)
      ) with (toast_tuple_target = 8160);
      create index source_records_by_place on source_records (place_id);

      create table place_edits (
        place_id text collate "C" primary key,
        fields json not null,
        removed boolean not null
      );

      create table place_versions (
        place_id text collate "C" not null,
        updated_at text not null,
        fingerprints json not null,
        primary key (place_id, updated_at)
      );
    `.execute(db);
  },
};
