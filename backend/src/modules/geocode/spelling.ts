/** Reduces names and typed text to keys, in which case, accents, spaces and punctuation are gone. */
import { STATE_NAMES } from '@nearlands/contract';

const ABBREVIATIONS = Object.entries({
  saint: 'st',
  sainte: 'ste',
  fort: 'ft',
  mount: 'mt',
  mountain: 'mtn',
  point: 'pt',
  heights: 'hts',
  junction: 'jct',
});
const SHORT_WORDS = new Map(ABBREVIATIONS);
const LONG_WORDS = new Map(ABBREVIATIONS.map(([long, short]) => [short, long]));

/** For each state, all that may follow a name there: "utusa", "utahusa" and so on. */
const ENDINGS = new Map(
  Object.entries(STATE_NAMES).map(([code, name]) => {
    const states = [code, name, name.replace('U.S. ', '')].map(text => wordsOf(text).join(''));
    const full = states.flatMap(state => [`${state}usa`, `${state}unitedstatesofamerica`]);
    return [code, { states, full }];
  }),
);

export function wordsOf(text: string): string[] {
  const plain = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}\p{Lm}'`‘’]/gu, '')
    .replaceAll('&', ' and ');
  return plain.match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** The keys of a name: abbreviated, as written and spelled out. The first identifies the name. */
export function keysOf(words: string[]): string[] {
  const written = words.join('');
  if (!words.some(word => SHORT_WORDS.has(word) || LONG_WORDS.has(word))) return [written];
  const using = (forms: Map<string, string>): string =>
    words.map(word => forms.get(word) ?? word).join('');
  return [...new Set([using(SHORT_WORDS), written, using(LONG_WORDS)])];
}

/** Whether the key is the start of the state, a ZIP code and the country, in that order. */
export function beginsEnding(key: string, state: string): boolean {
  const letters = withoutZip(key);
  return ENDINGS.get(state)?.full.some(ending => ending.startsWith(letters)) ?? false;
}

/** For a key that begins an ending: whether it holds the state's whole code or name. */
export function namesState(key: string, state: string): boolean {
  const letters = withoutZip(key);
  return ENDINGS.get(state)?.states.some(name => letters.startsWith(name)) ?? false;
}

function withoutZip(key: string): string {
  return key.replace(/\d+/, '');
}
