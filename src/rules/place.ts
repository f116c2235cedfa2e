/** How a place's facts are cut down for showing and keeping. */
import { STATE_NAMES } from '@nearlands/contract';
import type { PlaceMention } from '../types/place';

const FOLDED_LENGTH = 320;
/** Folding has to hide enough to be worth a tap. */
const MIN_HIDDEN_LENGTH = 80;

export function mentionOf({ id, name, landType, state }: PlaceMention): PlaceMention {
  return { id, name, landType, state };
}

export function stateName(code: string): string {
  return STATE_NAMES[code] ?? code;
}

/** The opening of a long text, cut between words. Undefined for one that is short enough. */
export function openingOf(text: string): string | undefined {
  if (text.length < FOLDED_LENGTH + MIN_HIDDEN_LENGTH) return undefined;
  return `${text.slice(0, FOLDED_LENGTH).replace(/[\s.,;:]+\S*$/, '')}…`;
}
