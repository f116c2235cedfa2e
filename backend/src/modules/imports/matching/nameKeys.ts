/** Reduces a place's name to the parts by which two sources can be compared. */
import { plainWords } from '../cleaning/text';
import type { Identity } from '../records';

export interface NameKeys {
  /** The name without case, accents, punctuation, spaces or abbreviations. */
  whole: string;
  /** The same without its designation: "whitesands" for White Sands National Park. */
  core: string;
  coreWords: string[];
  /** Empty when the name has none. */
  designation: string;
}

const SPELLINGS = new Map([
  ['the', ''],
  ['and', ''],
  ['mount', 'mt'],
  ['fort', 'ft'],
  ['saint', 'st'],
  ['street', 'st'],
  ['avenue', 'ave'],
  ['rec', 'recreation'],
  ['historical', 'historic'],
  ['parks', 'park'],
  ['forests', 'forest'],
  ['sp', 'state park'],
  ['nf', 'national forest'],
  ['np', 'national park'],
  ['nra', 'national recreation area'],
  ['nwr', 'national wildlife refuge'],
  ['wmd', 'wetland management district'],
]);

/** A trail or heritage area is a different place from the park that shares its name. */
const DESIGNATION =
  / (?:(?:national|state) (?!.*(?:trail|heritage|byway))(?:\w+ ){0,3}?(?:park|forest|monument(?: of america)?|memorial|refuge|area|site|beach|(?:lake|sea)shore|river|p?reserve|reservation|battlefield)|recreation (?:area|site)|park|unit)$/;

export function nameKeys({ name, landType }: Identity): NameKeys {
  const whole = plainWords(name)
    .map(word => SPELLINGS.get(word) ?? word)
    .filter(Boolean)
    .join(' ');
  const designation = DESIGNATION.exec(whole)?.[0] ?? '';
  const bare = whole.slice(0, whole.length - designation.length);
  // Lists disagree on whether a state park's name includes its lake.
  const coreWords = (
    landType === 'state_park' ? bare.replace(/ (?:lake|reservoir)$/, '') : bare
  ).split(' ');
  return { whole: whole.replaceAll(' ', ''), core: coreWords.join(''), coreWords, designation };
}

const LOST_LETTER = /[?_\ufffd…]|\.{3}/;

/** Whether `garbled` is `name` with letters lost to a wrong encoding, as in "Haleakal?". */
export function isGarbledFormOf(garbled: string, name: string): boolean {
  if (!LOST_LETTER.test(garbled)) return false;
  const pieces = garbled.split(LOST_LETTER).map(piece => plainWords(piece).join(''));
  return new RegExp(`^${pieces.join('.')}$`, 'u').test(plainWords(name).join(''));
}
