/** Recognizes a source's own statement that the public may not visit. */
import type { Content } from '../records';

const NO_ACCESS = /\bno public access\b|\b(?:closed|not open) to (?:the )?public\b/i;

const CLOSED = String.raw`(?:(?:is|remains) (?:closed|not open) to (?:the |all )?public|has no public access)`;
const PLACE_IS_CLOSED = new RegExp(
  String.raw`(?:^|, )(?:[Tt]h(?:e|is) (?:refuge|park|preserve)|((?:[A-Z]\w+ ){1,6})Refuge) ${CLOSED}|^No public access$`,
);
const IT_IS_CLOSED = new RegExp(`^It ${CLOSED}`);
const LIMIT =
  /\b(?:except|but|however|unless|only|during|from|between|until|when|after|at|on|in)\b/i;

/** For a name or a list of amenities, where the words can only mean the whole place. */
export function labelDeniesAccess(label: string): boolean {
  return NO_ACCESS.test(label);
}

/**
 * Overviews often close a part or a season, so only a sentence about the whole place, with no
 * limit, counts. "It" may be a cave or a building, so that counts only where nothing is offered.
 */
export function overviewDeniesAccess({
  name,
  overview,
  activities,
}: Pick<Content, 'name' | 'overview' | 'activities'>): boolean {
  if (!overview.includes('public')) return false;
  return overview.split(/[.\n] ?/).some(sentence => {
    if (LIMIT.test(sentence)) return false;
    const [closure, namedRefuge = ''] = PLACE_IS_CLOSED.exec(sentence) ?? [];
    return closure
      ? name.startsWith(namedRefuge)
      : activities.length === 0 && IT_IS_CLOSED.test(sentence);
  });
}
