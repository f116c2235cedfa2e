/** The published places, and the revision that tells servers when they change. */
import { sql, type Migration } from 'kysely';

export const placesMigration: Migration = {
  async up(db) {
    // "C" orders ids as JavaScript does. `json`, unlike `jsonb`, keeps the text that is served,
    // and the toast target keeps that text in its row, where it is read without decompressing.
    await sql`
      create table places (
        id text collate "C" primary key,
        name text not null,
        land_type text not null,
        state text not null,
        lat double precision not null check (lat between -90 and 90),
        lng double precision not null check (lng between -180 and 180),
        activities text[] not null,
        body json not null
      ) with (toast_tuple_target = 8160);

      create table places_revision (revision bigint primary key);
      insert into places_revision values (0);

      create function bump_places_revision() returns trigger language plpgsql as $$
      begin
        update places_revision set revision = revision + 1;
        return null;
      end $$;

      create trigger places_changed after insert or update or delete or truncate on places
        for each statement execute function bump_places_revision();
    `.execute(db);
  },
};
