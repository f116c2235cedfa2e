/** Recognizes a source's own statement that the public may not visit. */

const NO_ACCESS = /\bno public access\b|\b(?:closed|not open) to (?:the )?public\b/i;

const CLOSED = String.raw`(?:(?:is|remains) (?:closed|not open) to (?:the |all )?public|has no public access)`;
const PLACE_IS_CLOSED = new RegExp(
  String.raw`(?:^|, )(?:[Tt]h(?:e|is) (?:refuge|park|preserve)|(?:[A-Z]\w+ ){1,6}Refuge) ${CLOSED}|^No public access$`,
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
export function overviewDeniesAccess(overview: string, hasActivities: boolean): boolean {
  if (!overview.includes('public')) return false;
  return overview
    .split(/[.\n] ?/)
    .filter(sentence => !LIMIT.test(sentence))
    .some(each => PLACE_IS_CLOSED.test(each) || (!hasActivities && IT_IS_CLOSED.test(each)));
}
