/** Brings the published places in line with their records and edits. */
import type { Place } from '@nearlands/contract';
import type { Database } from '../../../db/connection';
import { deletePlaces, writePlaces } from '../../places/writes';
import { groupBy, inBatches } from '../lists';
import type { Edit, Heading } from '../records';
import type { OnProgress } from '../report';
import { loadEdits, saveVersions } from '../store/edits';
import { loadPins, loadPlaces } from '../store/places';
import { loadRecordsOfPlaces } from '../store/sourceRecords';
import { mergeContent, mergeIdentity } from './merge';
import { neighborsAmong, placesWithNewNeighbors, type Pin, type Pins } from './neighbors';

/** `headings` holds at least every record of the places in `ids`. */
export async function publish(
  trx: Database,
  ids: ReadonlySet<string>,
  headings: readonly Heading[],
  onProgress?: OnProgress,
): Promise<{ added: string[]; changed: string[] }> {
  const outcome = { added: [] as string[], changed: [] as string[] };
  if (ids.size === 0) return outcome;

  const edits = await loadEdits(trx);
  const before = await loadPins(trx);
  const after = pinsAfter(before, ids, headings, edits);
  const withdrawn = [...ids].filter(id => before.has(id) && !after.has(id));
  await saveVersions(trx, [...(await loadPlaces(trx, withdrawn)).values()]);
  await deletePlaces(trx, withdrawn);

  const neighborsOf = neighborsAmong(after, edits);
  const due = [...ids, ...placesWithNewNeighbors(before, after, edits, ids)].flatMap(
    id => after.get(id) ?? [],
  );
  const now = Date.now();
  let done = 0;
  for await (const pins of inBatches(due)) {
    const batchIds = pins.map(pin => pin.id);
    const records = await loadRecordsOfPlaces(trx, batchIds);
    const published = await loadPlaces(
      trx,
      batchIds.filter(id => before.has(id)),
    );
    const places = pins.flatMap((pin): Place | [] => {
      const own = records.get(pin.id);
      if (!own) return [];
      const content = mergeContent(own, edits.get(pin.id)?.fields);
      const nearby = [...content.nearby, ...neighborsOf(pin).map(asAttraction)];
      return stamped({ id: pin.id, ...content, nearby }, published.get(pin.id), now) ?? [];
    });
    await saveVersions(
      trx,
      places.flatMap(place => published.get(place.id) ?? []),
    );
    await writePlaces(trx, places);
    for (const { id } of places) outcome[published.has(id) ? 'changed' : 'added'].push(id);
    onProgress?.('Publishing', (done += pins.length), due.length);
  }
  return outcome;
}

function pinsAfter(
  before: Pins,
  ids: ReadonlySet<string>,
  headings: readonly Heading[],
  edits: ReadonlyMap<string, Edit>,
): Pins {
  const after = new Map(before);
  const byPlace = groupBy(headings, heading => heading.placeId);
  for (const id of ids) {
    const records = byPlace.get(id);
    const edit = edits.get(id);
    if (!records || edit?.removed) {
      after.delete(id);
      continue;
    }
    const { name, lat, lng } = mergeIdentity(records, edit?.fields);
    const old = before.get(id);
    if (old?.name !== name || old.lat !== lat || old.lng !== lng) {
      after.set(id, { id, name, lat, lng });
    }
  }
  return after;
}

function asAttraction({ id, name, lat, lng }: Pin): Place['nearby'][number] {
  return { name, placeId: id, lat, lng };
}

/** Undefined when nothing changed. The time always moves on, since it names the version. */
function stamped(
  place: Omit<Place, 'updatedAt'>,
  old: Place | undefined,
  now: number,
): Place | undefined {
  if (old && JSON.stringify({ ...place, updatedAt: old.updatedAt }) === JSON.stringify(old)) {
    return undefined;
  }
  const time = old ? Math.max(now, Date.parse(old.updatedAt) + 1) : now;
  return { ...place, updatedAt: new Date(time).toISOString() };
}
