/** Takes places out of the app, and undoes what editors did. */
import type { Database } from '../../../db/connection';
import { groupBy } from '../lists';
import { publish } from '../publishing/publish';
import { RANK, type Edit, type Heading } from '../records';
import { hasCorrections, loadEdits, saveEdits } from '../store/edits';
import { demoteRecords, loadHeadings, resolveIds } from '../store/sourceRecords';
import { changePlaces } from '../store/transaction';

export interface Outcome {
  id: string;
  result:
    | 'removed'
    | 'already removed'
    | 'restored'
    | 'restored with corrections'
    | 'reverted'
    | 'not edited';
}

/** The ids of the places that these ids name, or an error for the first that names none. */
export async function requirePlaceIds(trx: Database, ids: string[]): Promise<string[]> {
  const placeIds = await resolveIds(trx, ids);
  const resolved = ids.map(id => {
    const placeId = placeIds.get(id);
    if (!placeId) throw new Error(`No place has the id ${id}. Look it up with \`find NAME\`.`);
    return placeId;
  });
  return [...new Set(resolved)];
}

export function removePlaces(db: Database, ids: string[], onWait?: () => void): Promise<Outcome[]> {
  return changePlaces(db, { onWait }, async trx => {
    const placeIds = await requirePlaceIds(trx, ids);
    const edits = await loadEdits(trx, placeIds);
    const outcomes = placeIds.map((id): Outcome => {
      const edit = edits.get(id);
      edits.set(id, { fields: edit?.fields ?? {}, removed: true });
      return { id, result: edit?.removed ? 'already removed' : 'removed' };
    });
    await saveAndPublish(trx, edits);
    return outcomes;
  });
}

/** A removed place comes back with its corrections, so that a slip of `remove` loses no work. */
export function revertPlaces(db: Database, ids: string[], onWait?: () => void): Promise<Outcome[]> {
  return changePlaces(db, { onWait }, async trx => {
    const placeIds = await requirePlaceIds(trx, ids);
    const edits = await loadEdits(trx, placeIds);
    const records = groupBy(await loadHeadings(trx, placeIds), heading => heading.placeId);
    const givenUp: Heading[] = [];
    const outcomes = placeIds.map((id): Outcome => {
      const edit = edits.get(id);
      edits.set(id, { fields: edit?.removed ? edit.fields : {}, removed: false });
      if (edit?.removed) {
        return { id, result: hasCorrections(edit) ? 'restored with corrections' : 'restored' };
      }
      const overriding = editorRecordsOverOthers(records.get(id) ?? []);
      givenUp.push(...overriding);
      return { id, result: edit || overriding.length > 0 ? 'reverted' : 'not edited' };
    });
    await demoteRecords(trx, givenUp);
    await saveAndPublish(trx, edits);
    return outcomes;
  });
}

/** An editor added the place, and a source has listed it since. */
function editorRecordsOverOthers(records: Heading[]): Heading[] {
  if (records.every(record => record.source === 'editor')) return [];
  return records.filter(record => record.rank === RANK.editor);
}

async function saveAndPublish(trx: Database, edits: Map<string, Edit>): Promise<void> {
  const ids = [...edits.keys()];
  await saveEdits(trx, edits);
  await publish(trx, new Set(ids), await loadHeadings(trx, ids));
}
