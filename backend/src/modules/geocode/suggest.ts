/** Chooses the locations to suggest for a typed text. */
import { MAX_SUGGESTIONS, MIN_SUGGEST_LENGTH } from '@nearlands/contract';
import {
  labelOf,
  largerFirst,
  locationOf,
  type Directory,
  type Entry,
  type Location,
} from './directory';
import { beginsEnding, keysOf, namesState, wordsOf } from './spelling';

interface Typed {
  key: string;
  /** The positions in the key at which a word ends. */
  wordEnds: Set<number>;
}

const FINAL_ZIP = /\b(\d{5})(-\d{0,4})?\s*$/;

/** Best first. A ZIP code at the end settles even a whole street address. */
export function suggest(directories: Directory[], text: string): Location[] {
  const zip = FINAL_ZIP.exec(text)?.[1] ?? '';
  const lists = [zip, text].map(part => replayTyping(directories, readTyped(part)));
  return [...fill(new Map(), lists).values()].map(locationOf);
}

/**
 * Builds the list letter by letter. What was shown stays while it matches, so typing on never drops
 * an answer; the room that is freed goes to exact matches, and then to the largest.
 */
function replayTyping(directories: Directory[], typed: Typed): Entry[] {
  const shown = new Map<string, Entry>();
  const shelves = directories.map(directory => directory.entriesLike(typed.key));
  let matching = new Array<Entry>().concat(...shelves).sort(largerFirst);

  for (let length = MIN_SUGGEST_LENGTH; length <= typed.key.length; length++) {
    const soFar = { ...typed, key: typed.key.slice(0, length) };
    for (const [identity, entry] of shown) if (!matches(entry, soFar)) shown.delete(identity);
    matching = matching.filter(entry => matches(entry, soFar));
    fill(shown, [matching.filter(entry => isExact(entry, soFar)), matching]);
  }

  const exactness = (entry: Entry): number => Number(isExact(entry, typed));
  return [...shown.values()].sort((a, b) => exactness(b) - exactness(a) || largerFirst(a, b));
}

/** Adds entries until the list is full. "Saint Louis, MO" and "St. Louis, MO" count as one. */
function fill(shown: Map<string, Entry>, lists: Entry[][]): Map<string, Entry> {
  for (const list of lists) {
    for (const entry of list) {
      if (shown.size === MAX_SUGGESTIONS) return shown;
      const identity = keysOf(wordsOf(labelOf(locationOf(entry))))[0]!;
      if (!shown.has(identity)) shown.set(identity, entry);
    }
  }
  return shown;
}

function readTyped(text: string): Typed {
  const typed: Typed = { key: '', wordEnds: new Set() };
  for (const word of wordsOf(text)) {
    typed.key += word;
    typed.wordEnds.add(typed.key.length);
  }
  return typed;
}

function matches(entry: Entry, typed: Typed): boolean {
  const { key } = entry;
  if (typed.key.length <= key.length) return key.startsWith(typed.key);
  return (
    typed.wordEnds.has(key.length) &&
    typed.key.startsWith(key) &&
    beginsEnding(typed.key.slice(key.length), locationOf(entry).state)
  );
}

/** For an entry that matches: whether the text is its whole name, alone or with its state. */
function isExact(entry: Entry, typed: Typed): boolean {
  const { key } = entry;
  if (typed.key.length <= key.length) return typed.key.length === key.length;
  return namesState(typed.key.slice(key.length), locationOf(entry).state);
}
