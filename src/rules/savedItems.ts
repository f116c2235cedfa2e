/** The limits on favorites and saved searches. Each check returns what is wrong, if anything. */
import { textLength } from '@nearlands/contract';
import type { SavedSearch } from '../types/search';

export const MAX_FAVORITES = 500;
export const MAX_NOTE_LENGTH = 500;
export const MAX_SAVED_SEARCHES = 100;
export const MAX_SEARCH_NAME_LENGTH = 60;

export function noteProblem(note: string): string | undefined {
  return textLength(note) > MAX_NOTE_LENGTH
    ? `Keep it to ${MAX_NOTE_LENGTH} characters.`
    : undefined;
}

export function searchNameProblem(name: string, others: SavedSearch[]): string | undefined {
  const length = textLength(name);
  if (length === 0) return 'Give this search a name.';
  if (length > MAX_SEARCH_NAME_LENGTH) return `Keep it to ${MAX_SEARCH_NAME_LENGTH} characters.`;
  const twin = others.find(other => comparable(other.name) === comparable(name));
  return twin && `You already have a search named “${twin.name}”.`;
}

function comparable(name: string): string {
  return name.trim().normalize().toUpperCase();
}
