/** Maps a source's amenity words to our activities, and counts the words that it cannot map. */
import { ACTIVITY_CODES, type ActivityCode, type Place } from '@nearlands/contract';
import { append } from '../lists';
import type { Report } from '../report';
import { plainWords, readableLine, readableText } from './text';
import { VOCABULARY } from './vocabulary';

export interface Amenity {
  word: string;
  description?: string;
}

export type Vocabulary = (word: string) => readonly ActivityCode[] | undefined;

const MAX_PHRASE_LENGTH = 200;

/** Only remarks known to be harmless are ignored: "Pool (Indoor)" maps, "Pool (Closed)" does not. */
const HARMLESS_REMARK =
  /\((?:indoor|outdoor|half|full|lighted|hand carry|motorized|nature play|ada compliant|see also [^()]*)\)/gi;

/** The built-in phrases, with a mapping's own on top. */
export function vocabularyWith(own: Partial<Record<ActivityCode, string[]>> = {}): Vocabulary {
  const builtIn = byPhrase(code => [code, ...VOCABULARY[code].split(',')]);
  const added = byPhrase(code => own[code] ?? []);
  const answers = new Map<string, ActivityCode[] | undefined>();
  return word => {
    if (word.length > MAX_PHRASE_LENGTH) return undefined;
    if (!answers.has(word)) {
      answers.set(word, added.get(phraseKey(word)) ?? builtIn.get(phraseKey(word)));
    }
    return answers.get(word);
  };
}

export function mapActivities(
  amenities: readonly Amenity[],
  vocabulary: Vocabulary,
  report: Report,
): Place['activities'] {
  const descriptions = new Map<ActivityCode, string>();
  const unmapped = new Set<string>();
  for (const { word, description = '' } of amenities) {
    const codes = vocabulary(word);
    if (!codes && word) unmapped.add(readableLine(word));
    for (const code of codes ?? []) {
      if (descriptions.get(code)) continue;
      const text = readableText(description);
      const onlyNamesIt = vocabulary(text)?.includes(code) || !/\p{L}/u.test(text);
      descriptions.set(code, onlyNamesIt ? '' : text);
    }
  }
  for (const word of unmapped) {
    report.unmappedWords.set(word, (report.unmappedWords.get(word) ?? 0) + 1);
  }
  return ACTIVITY_CODES.filter(code => descriptions.has(code)).map(code => ({
    code,
    description: descriptions.get(code) ?? '',
  }));
}

function byPhrase(phrasesOf: (code: ActivityCode) => string[]): Map<string, ActivityCode[]> {
  const codes = new Map<string, ActivityCode[]>();
  for (const code of ACTIVITY_CODES) {
    for (const phrase of phrasesOf(code)) append(codes, phraseKey(phrase), code);
  }
  return codes;
}

/** "Tennis Courts (Outdoor)" and "TENNISCOURT" give the same key. */
function phraseKey(phrase: string): string {
  return plainWords(phrase.replace(HARMLESS_REMARK, '')).join('').replace(/s$/, '');
}
