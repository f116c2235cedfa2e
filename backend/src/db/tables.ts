/** The database's tables, as Kysely sees them. */
import type { ActivityCode, FeedbackCategory, LandType, Place } from '@nearlands/contract';
import type { Generated, JSONColumnType } from 'kysely';
import type { ImportTables } from '../modules/imports/tables';

/** The published places. The columns before `body` repeat what searches need of it. */
interface PlacesTable {
  id: string;
  name: string;
  land_type: LandType;
  state: string;
  lat: number;
  lng: number;
  activities: ActivityCode[];
  body: JSONColumnType<Place>;
}

/** One row, whose number moves with every change to `places`. */
interface PlacesRevisionTable {
  revision: string;
}

interface FeedbackTable {
  id: string;
  category: FeedbackCategory;
  message: string;
  place_id: string | null;
  received_at: Generated<Date>;
  done_at: Date | null;
}

export interface Tables extends ImportTables {
  places: PlacesTable;
  places_revision: PlacesRevisionTable;
  feedback: FeedbackTable;
}
