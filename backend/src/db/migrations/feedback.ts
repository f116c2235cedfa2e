/** The publisher's inbox. */
import { sql, type Migration } from 'kysely';

export const feedbackMigration: Migration = {
  async up(db) {
    // place_id is no foreign key: a report may be about a place that has since been removed.
    await sql`
      create table feedback (
        id uuid primary key,
        category text not null,
        message text not null,
        place_id text collate "C",
        received_at timestamptz not null default now(),
        done_at timestamptz
      );
      create index feedback_by_arrival on feedback (received_at, id);
    `.execute(db);
  },
};
