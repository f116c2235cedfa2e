/** Stores what matching found: records of one real place move under one id. */
import type { Database } from '../../../db/connection';
import type { Edit, Heading } from '../records';
import type { Report } from '../report';
import { loadEdits, saveEdits } from '../store/edits';
import { moveRecords } from '../store/sourceRecords';
import { findDoubles, type Standing } from './groups';

/** Updates the headings' place ids too. Returns the ids that were kept, by the id given up. */
export async function joinDoubles(
  trx: Database,
  headings: Heading[],
  { isFresh, isNew }: Omit<Standing, 'isRemoved'>,
  report: Report,
): Promise<Map<string, string>> {
  const edits = await loadEdits(trx);
  const isRemoved = ({ placeId }: Heading): boolean => edits.get(placeId)?.removed ?? false;
  const keptIds = findDoubles(headings, { isFresh, isNew, isRemoved });
  await moveRecords(trx, keptIds);

  // A new record can show that two older places are one. The editors' work on both is kept.
  const olderIds = new Set(headings.filter(each => !isNew(each)).map(each => each.placeId));
  const movedEdits = new Map<string, Edit>();
  for (const [givenUp, kept] of keptIds) {
    if (!olderIds.has(givenUp)) continue;
    report.notes.push(`${givenUp} turned out to be the same place as ${kept}, and has joined it.`);
    const { fields = {}, removed = false } = movedEdits.get(kept) ?? edits.get(kept) ?? {};
    movedEdits.set(kept, { fields: { ...edits.get(givenUp)?.fields, ...fields }, removed });
    movedEdits.set(givenUp, { fields: {}, removed: false });
  }
  await saveEdits(trx, movedEdits);

  for (const heading of headings) heading.placeId = keptIds.get(heading.placeId) ?? heading.placeId;
  const newRecords = headings.filter(isNew);
  const newPlaces = new Set(newRecords.map(each => each.placeId).filter(id => !olderIds.has(id)));
  report.matched = newRecords.length - newPlaces.size;
  return keptIds;
}
