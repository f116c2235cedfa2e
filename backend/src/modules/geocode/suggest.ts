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
  const lists = [zip, text].map(part => replayTyping(directories, part));
  return firstDistinct(lists, MAX_SUGGESTIONS).map(locationOf);
}

/** Builds the list letter by letter, as the visitor saw it, so that typing on drops no answer. */
function replayTyping(directories: Directory[], text: string): Entry[] {
  const typed = readTyped(text);
  const shelves = directories.map(directory => directory.entriesLike(typed.key));
  let matching = new Array<Entry>().concat(...shelves).sort(largerFirst);
  let shown: Entry[] = [];

  for (let length = MIN_SUGGEST_LENGTH; length <= typed.key.length; length++) {
    const soFar = { ...typed, key: typed.key.slice(0, length) };
    if (length > MIN_SUGGEST_LENGTH) matching = matching.filter(entry => matches(entry, soFar));
    shown = nextList(shown, matching, soFar);
  }

  const fit = (entry: Entry): number =>
    isExact(entry, typed) ? 1 + Number(isWholeLabel(entry, typed)) : 0;
  return shown.sort((a, b) => fit(b) - fit(a) || largerFirst(a, b));
}

/** What was shown stays while it matches. Free seats go to exact matches, then to the largest. */
function nextList(shown: Entry[], matching: Entry[], typed: Typed): Entry[] {
  const kept = matching.filter(({ directory, row }) =>
    shown.some(entry => entry.row === row && entry.directory === directory),
  );
  const exact = matching.filter(entry => isExact(entry, typed));
  const allButOne = firstDistinct([kept, exact, matching], MAX_SUGGESTIONS - 1);
  // If all of these begin with "spring", none will leave to make room for Spring. It gets in now.
  const stems = matching
    .filter(({ key }) =>
      allButOne.every(entry => entry.key.length > key.length && entry.key.startsWith(key)),
    )
    .sort((a, b) => a.key.length - b.key.length);
  return firstDistinct([allButOne, kept, exact, stems, matching], MAX_SUGGESTIONS);
}

function firstDistinct(lists: Entry[][], count: number): Entry[] {
  const chosen = new Map<string, Entry>();
  for (const list of lists) {
    for (const entry of list) {
      if (chosen.size === count) break;
      entry.identity ??= identityOf(labelOf(locationOf(entry)));
      if (!chosen.has(entry.identity)) chosen.set(entry.identity, entry);
    }
  }
  return [...chosen.values()];
}

/** Equal for "Saint Louis, MO" and "St. Louis, MO". */
function identityOf(label: string): string {
  return keysOf(wordsOf(label))[0]!;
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

/** For an exact match: whether it has its full name and its state. "Leon, IA" is not Leonia's. */
function isWholeLabel(entry: Entry, typed: Typed): boolean {
  const { key } = entry;
  return typed.key.length > key.length && keysOf(wordsOf(locationOf(entry).name)).includes(key);
}
