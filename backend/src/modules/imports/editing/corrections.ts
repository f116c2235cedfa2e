/** Works out which fields an editor changed, so that those alone outlast later imports. */
import type { Place } from '@nearlands/contract';
import { checkIdentity } from '../cleaning/identity';
import type { TypedPlace } from '../readers/placeRecords';
import type { Correction, ReadContext } from '../readers/reader';
import {
  assertFitsOnPhone,
  editableOf,
  fingerprint,
  fingerprintsOf,
  splitNearby,
  type Edit,
  type Editable,
  type Fingerprints,
} from '../records';
import type { Report } from '../report';
import { loadEdits, loadVersions, saveEdits, versionKey } from '../store/edits';
import { loadPlaces } from '../store/places';
import { loadRecordsOfPlaces } from '../store/sourceRecords';

type Fields = Edit['fields'];

export function removedReason(placeId: string): string {
  return `an editor removed it; \`revert ${placeId}\` brings it back`;
}

/**
 * An export is compared with the version that it was taken from, which its `updatedAt` names. So
 * a field that an agency updated since then is not mistaken for the editor's own change.
 */
export async function applyCorrections(
  batch: (TypedPlace & { placeId: string })[],
  { trx, report }: ReadContext,
): Promise<Correction[]> {
  const placeIds = batch.map(typed => typed.placeId);
  const published = await loadPlaces(trx, placeIds);
  const records = await loadRecordsOfPlaces(trx, placeIds);
  const edits = await loadEdits(trx, placeIds);
  const versions = await loadVersions(
    trx,
    batch.map(typed => typed.place.id),
  );

  const newEdits = new Map<string, Edit>();
  const corrections = batch.flatMap(({ where, place, placeId }): Correction | [] => {
    const current = published.get(placeId);
    if (!current) {
      report.skipped.push({ where, name: place.name ?? placeId, reason: removedReason(placeId) });
      return [];
    }
    const earlier = (newEdits.get(placeId) ?? edits.get(placeId))?.fields;
    const latest = fingerprintsOf(editableOf(current));
    const exported =
      place.updatedAt === current.updatedAt
        ? latest
        : versions.get(versionKey(place.id, place.updatedAt));
    // A file that first added a place is compared with what it said, not with what others filled in.
    const own = records
      .get(placeId)
      ?.find(each => each.source === 'editor' && each.id === place.id);
    const base = exported ?? (own ? fingerprintsOf({ ...own.content, ...earlier }) : latest);

    const given = givenFields(place, exported !== undefined);
    const changes = checkedChanges(differing(given, base), current, where, report);
    if (!changes) return [];
    assertFitsOnPhone(changes, where);
    if (exported) noteNewerValues(where, given, changes, exported, latest, report);

    const changed = Object.keys(changes).length > 0;
    if (changed) newEdits.set(placeId, { fields: { ...earlier, ...changes }, removed: false });
    return { placeId, changed };
  });
  await saveEdits(trx, newEdits);
  return corrections;
}

/** Only an export shows the nearest places, so only there does their absence mean anything. */
function givenFields(place: TypedPlace['place'], isExport: boolean): Fields {
  const { id: _id, updatedAt: _at, lat, lng, nearby, ...rest } = place;
  const fields: Fields = { ...rest, ...(nearby && splitNearby(nearby)) };
  if (!isExport) delete fields.neighbors;
  if (lat !== undefined) fields.lat = lat ?? NaN;
  if (lng !== undefined) fields.lng = lng ?? NaN;
  return fields;
}

function differing(fields: Fields, from: Fingerprints): Fields {
  return Object.fromEntries(
    Object.entries(fields).filter(
      ([field, value]) => fingerprint(value) !== from[field as keyof Editable],
    ),
  );
}

/** A corrected point is kept whole, with its state, so that no import can move half of it. */
function checkedChanges(
  changes: Fields,
  current: Place,
  where: string,
  report: Report,
): Fields | undefined {
  const hasMoved = 'lat' in changes || 'lng' in changes;
  if (!hasMoved && !changes.state && !changes.name) return changes;
  const corrected = { ...current, ...changes };
  const identity = checkIdentity({ ...corrected, where, states: [corrected.state] }, report);
  if (!identity) return undefined;
  const { state, lat, lng } = identity;
  return hasMoved ? { ...changes, state, lat, lng } : changes;
}

function noteNewerValues(
  where: string,
  given: Fields,
  changes: Fields,
  exported: Fingerprints,
  latest: Fingerprints,
  report: Report,
): void {
  if (exported === latest) return;
  for (const field of Object.keys(differing(given, latest)) as (keyof Editable)[]) {
    if (field === 'neighbors' || exported[field] === latest[field]) continue;
    const outcome = field in changes ? 'Your change replaces that.' : 'The newer value stays.';
    report.notes.push(`${where}: ${field} changed after this export was made. ${outcome}`);
  }
}
