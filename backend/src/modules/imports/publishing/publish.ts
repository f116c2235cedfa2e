/** Brings the published places in line with their records and edits. */
import { setImmediate } from 'node:timers/promises';
import type { Place } from '@nearlands/contract';
import type { Database } from '../../../db/connection';
import { deletePlaces, writePlaces } from '../../places/writes';
import { groupBy, inBatches } from '../lists';
import type { Content, Edit, Heading } from '../records';
import type { OnProgress } from '../report';
import { loadEdits, saveVersions } from '../store/edits';
import { loadPins, loadPlaces } from '../store/places';
import { loadRecordsOfPlaces } from '../store/sourceRecords';
import { mergeContent, mergeIdentity } from './merge';
import { neighborsAmong, placesWithNewNeighbors, type Pin, type Pins } from './neighbors';

interface Batch {
  places: Place[];
  replaced: Map<string, Place>;
}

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
  const store = async ({ places, replaced }: Batch): Promise<void> => {
    await saveVersions(
      trx,
      places.flatMap(place => replaced.get(place.id) ?? []),
    );
    await writePlaces(trx, places);
    for (const { id } of places) outcome[replaced.has(id) ? 'changed' : 'added'].push(id);
  };

  let ready: Batch = { places: [], replaced: new Map() };
  let done = 0;
  for await (const pins of inBatches(due)) {
    const batchIds = pins.map(pin => pin.id);
    const records = await loadRecordsOfPlaces(trx, batchIds);
    const replaced = await loadPlaces(
      trx,
      batchIds.filter(id => before.has(id)),
    );
    const build = (pin: Pin): Place | [] => {
      const own = records.get(pin.id);
      if (!own) return [];
      const content = mergeContent(own, edits.get(pin.id)?.fields);
      content.nearby = [...content.nearby, ...neighborsOf(pin).map(asAttraction)];
      return stamped(pin.id, content, replaced.get(pin.id), now) ?? [];
    };
    // PostgreSQL writes one batch while the next is built.
    const [, places] = await Promise.all([
      store(ready),
      setImmediate().then(() => pins.flatMap(build)),
    ]);
    ready = { places, replaced };
    onProgress?.('Publishing', (done += pins.length), due.length);
  }
  await store(ready);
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
  id: string,
  content: Content,
  old: Place | undefined,
  now: number,
): Place | undefined {
  const place: Place = Object.assign({ id }, content, { updatedAt: old?.updatedAt ?? '' });
  if (old && JSON.stringify(place) === JSON.stringify(old)) return undefined;
  place.updatedAt = new Date(
    old ? Math.max(now, Date.parse(old.updatedAt) + 1) : now,
  ).toISOString();
  return place;
}
