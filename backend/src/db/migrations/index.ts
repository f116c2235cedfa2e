/** Every migration. They run in the order of their names. */
import type { Migration } from 'kysely';
import { importsMigration } from '../../modules/imports/tables';
import { feedbackMigration } from './feedback';
import { placesMigration } from './places';

export const MIGRATIONS: Record<string, Migration> = {
  '001_places': placesMigration,
  '002_feedback': feedbackMigration,
  '003_imports': importsMigration,
};
