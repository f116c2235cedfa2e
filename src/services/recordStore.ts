/** Versioned, schema-checked records of one kind, each under its own key. */
import { z, type ZodType } from 'zod';
import type { KeyValueStore } from '../types/services';

const FORMAT_VERSION = 1;

export interface ReadRecords<Value> {
  values: Value[];
  /** Damaged, or written by a later version of the app. */
  unreadableIds: string[];
}

/** Every call rejects when the storage does, so a failed read never looks like an empty store. */
export interface RecordStore<Value> {
  /** Reads the given records in their order, or all of this kind. */
  read: (ids?: string[]) => Promise<ReadRecords<Value>>;
  write: (id: string, value: Value) => Promise<void>;
  remove: (ids: string[]) => Promise<void>;
  keyOf: (id: string) => string;
  /** The stored text, for a write that spans several kinds. */
  textOf: (value: Value) => string;
}

export function createRecordStore<Value>(
  storage: KeyValueStore,
  kind: string,
  schema: ZodType<Value>,
): RecordStore<Value> {
  const envelopeSchema = z.object({ version: z.literal(FORMAT_VERSION), value: schema });
  const unreadableTexts = new Map<string, string>();
  const prefix = `${kind}/`;
  const keyOf = (id: string): string => prefix + id;
  const textOf = (value: Value): string => JSON.stringify({ version: FORMAT_VERSION, value });

  return {
    keyOf,
    textOf,

    async read(ids) {
      const keys =
        ids?.map(keyOf) ?? (await storage.getAllKeys()).filter(key => key.startsWith(prefix));
      const texts = await storage.getMany(keys);
      const found: ReadRecords<Value> = { values: [], unreadableIds: [] };
      for (const key of keys) {
        const text = texts[key];
        if (typeof text !== 'string') continue;
        try {
          found.values.push(envelopeSchema.parse(JSON.parse(text)).value);
        } catch {
          unreadableTexts.set(key, text);
          found.unreadableIds.push(key.slice(prefix.length));
        }
      }
      return found;
    },

    async write(id, value) {
      const key = keyOf(id);
      const entries = { [key]: textOf(value) };
      // An unreadable record is moved aside in the same write, never overwritten.
      const unreadable = unreadableTexts.get(key);
      if (unreadable !== undefined) entries[`unreadable/${key}/${Date.now()}`] = unreadable;
      await storage.setMany(entries);
      unreadableTexts.delete(key);
    },

    remove: ids => storage.removeMany(ids.map(keyOf)),
  };
}
