/** Gives names their case back, and recognizes those that name nothing. */
import { plainWords, readableLine } from './text';

const INITIALS =
  /^(?:[ivx]{1,4}|[ns][ew]|atv|blm|ccc|dc|dnr|fdr|jfk|lbj|mlk|nra|nwr|ohv|orv|rv|us|usa|uss|vfw|wma|wmd|ymca)$/;
const WORD = /[\p{L}\d][\p{L}\p{M}\d'’ʻ]*/gu;

const PLACEHOLDERS = [
  /^(unknown|unnamed|untitled|no name)( (state )?park| site| area)?( \d+)?$/,
  /^unnamed /,
  /^(n a|na|none|null|tbd|test|placeholder|\d+)$/,
  /^(park|state park|playground|open space)$/,
];

export function cleanName(text: string): string {
  const name = readableLine(text);
  const hasOneCase = name === name.toUpperCase() || name === name.toLowerCase();
  return mendTitleCase(hasOneCase ? name.toLowerCase().replace(WORD, capitalize) : name);
}

export function isPlaceholder(name: string): boolean {
  const words = plainWords(name).join(' ');
  return !words || PLACEHOLDERS.some(placeholder => placeholder.test(words));
}

function capitalize(word: string): string {
  if (INITIALS.test(word)) return word.toUpperCase();
  return word.replace(/^(?:o['’])?./u, start => start.toUpperCase());
}

/** Undoes what capitalizing every word gets wrong: Veteran'S, 55Th, Mcgee, Ii, Lake Of The Woods. */
function mendTitleCase(name: string): string {
  const lower = (text: string): string => text.toLowerCase();
  return name
    .replace(/(?<=\p{Ll}['’])S\b|(?<=\d)(?:St|Nd|Rd|Th)\b/gu, lower)
    .replace(/(?<=[\p{L}\d.] )(?:Of|And|At|On|In|For|To|By)(?= )/gu, lower)
    .replace(/(?<= (?:of|and|at|on|in|for|to|by) )The(?= )/g, lower)
    .replace(/(?<=\bMc)[a-z](?=[a-z]{2})|\bI(?:ii?|v)\b/g, text => text.toUpperCase());
}
