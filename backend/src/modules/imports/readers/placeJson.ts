/** The readers of Place JSON: an editor's additions and corrections, and the starter places. */
import { applyCorrections } from '../editing/corrections';
import { inBatches } from '../lists';
import type { Report } from '../report';
import { resolveIds } from '../store/sourceRecords';
import { newRecord, readTypedPlaces, type TypedPlace } from './placeRecords';
import type { Reader } from './reader';

const PLACE_JSON = { extensions: ['.json', '.jsonl', '.ndjson'], listsWholeSource: false };

export const editorReader: Reader = {
  ...PLACE_JSON,
  async *read(files, context) {
    const table = files.find(file => /\.[ct]sv$/i.test(file));
    if (table) throw new Error(`${table} is a table, which needs --mapping or --format ridb.`);

    for await (const batch of inBatches(readTypedPlaces(files))) {
      const placeIds = await resolveIds(
        context.trx,
        batch.map(({ place }) => place.id),
      );
      const known = [];
      for (const typed of batch) {
        noteHiddenLinks(typed, context.report);
        const placeId = placeIds.get(typed.place.id);
        const record = placeId ? undefined : newRecord('editor', typed, context.report);
        if (placeId) known.push({ ...typed, placeId });
        if (record) yield record;
      }
      if (known.length > 0) yield* await applyCorrections(known, context);
    }
  },
};

export const starterReader: Reader = {
  ...PLACE_JSON,
  async *read(files, { report }) {
    for await (const typed of readTypedPlaces(files)) {
      const record = newRecord('starter', typed, report);
      if (record) yield record;
    }
  },
};

function noteHiddenLinks({ where, place }: TypedPlace, report: Report): void {
  for (const items of [place.links, place.articles, place.lodging, place.partners]) {
    for (const { url } of items ?? []) {
      if (!url || /^https:\/\//i.test(url)) continue;
      report.notes.push(`${where}: the app hides ${url}, since it is not an https link.`);
    }
  }
}
