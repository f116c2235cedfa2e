/** Chooses, in memory, the locations to suggest for a typed text. */
import { setImmediate as letRequestsRun } from 'node:timers/promises';
import { MAX_SUGGESTIONS, MIN_SUGGEST_LENGTH } from '@nearlands/contract';
import { labelOf, type Lead, type Location } from './locations';
import { beginsEnding, identityOf, namesState, wordsOf } from './spelling';

/** Best first. */
export type SuggestIndex = (text: string) => Location[];

interface Typed {
  key: string;
  /** The positions in the key at which a word ends. */
  wordEnds: Set<number>;
}

const FINAL_ZIP = /\b(\d{5})(-\d{0,4})?\s*$/;

export async function buildSuggestIndex(leads: Iterable<Lead>): Promise<SuggestIndex> {
  const shelves = new Map<string, Lead[]>();
  for (const lead of leads) {
    const start = lead.key.slice(0, MIN_SUGGEST_LENGTH);
    const shelf = shelves.get(start);
    if (shelf) shelf.push(lead);
    else shelves.set(start, [lead]);
  }
  for (const shelf of shelves.values()) {
    shelf.sort(largerFirst);
    await letRequestsRun();
  }

  function choose(text: string): Lead[] {
    const typed = readTyped(text);
    return replayTyping(typed, shelves.get(typed.key.slice(0, MIN_SUGGEST_LENGTH)) ?? []);
  }

  // A ZIP code at the end settles even a whole street address.
  return text => {
    const zip = FINAL_ZIP.exec(text)?.[1];
    const chosen = zip ? firstDistinct(choose(zip), choose(text)) : choose(text);
    return chosen.map(lead => lead.location);
  };
}

/**
 * Builds the list letter by letter. What was shown stays while it matches, so typing on never drops
 * an answer; the room that is freed goes to exact matches, and then to the largest.
 */
function replayTyping(typed: Typed, shelf: Lead[]): Lead[] {
  let matching = shelf;
  let shown: Lead[] = [];
  for (let length = MIN_SUGGEST_LENGTH; length <= typed.key.length; length++) {
    const soFar = { ...typed, key: typed.key.slice(0, length) };
    matching = matching.filter(lead => matches(lead, soFar));
    shown = firstDistinct(
      shown.filter(lead => matches(lead, soFar)),
      matching.filter(lead => isExact(lead, soFar)),
      matching,
    );
  }
  const exactness = (lead: Lead): number => Number(isExact(lead, typed));
  return shown.sort((a, b) => exactness(b) - exactness(a) || largerFirst(a, b));
}

function readTyped(text: string): Typed {
  const typed: Typed = { key: '', wordEnds: new Set() };
  for (const word of wordsOf(text)) {
    typed.key += word;
    typed.wordEnds.add(typed.key.length);
  }
  return typed;
}

function matches({ key, location }: Lead, typed: Typed): boolean {
  if (typed.key.length <= key.length) return key.startsWith(typed.key);
  return (
    typed.wordEnds.has(key.length) &&
    typed.key.startsWith(key) &&
    beginsEnding(typed.key.slice(key.length), location.state)
  );
}

/** For a lead that matches: whether the text is its whole name, alone or with its state. */
function isExact({ key, location }: Lead, typed: Typed): boolean {
  if (typed.key.length <= key.length) return typed.key.length === key.length;
  return namesState(typed.key.slice(key.length), location.state);
}

function largerFirst(a: Lead, b: Lead): number {
  return b.size - a.size || a.key.length - b.key.length;
}

function firstDistinct(...lists: Lead[][]): Lead[] {
  const chosen = new Map<string, Lead>();
  for (const list of lists) {
    for (const lead of list) {
      if (chosen.size === MAX_SUGGESTIONS) break;
      const identity = identityOf(labelOf(lead.location));
      if (!chosen.has(identity)) chosen.set(identity, lead);
    }
  }
  return [...chosen.values()];
}
