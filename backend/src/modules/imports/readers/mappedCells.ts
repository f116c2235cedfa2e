/** Applies a mapping's rules to one row: its name, key, amenities and land type, or why to skip it. */
import type { LandType } from '@nearlands/contract';
import { labelDeniesAccess } from '../cleaning/access';
import type { Amenity } from '../cleaning/activities';
import { cleanName } from '../cleaning/names';
import { stateCode } from '../cleaning/stateOutlines';
import { plainWords } from '../cleaning/text';
import type { Row } from '../files/table';
import type { Condition, Mapping } from './mapping';

const YES = /^(?:y|t|true|x|✓|✔|0*[1-9]\d*(?:[.,]\d+)?|0?[.,]0*[1-9]\d*|yes\b[\s,:;.–-]*(.*))$/is;
const NO = /^(?:|n|f|false|0+(?:[.,]0+)?|no\b.*|none|n\/?a|null|<null>|unknown|-+)$/is;

const SURNAME_FIRST_PATTERN = /^(?<surname>\S+) \((?<givenNames>[^()]+)\) /;

export function createNameReader({
  columns,
  surnameFirst,
  replaceInNames,
}: Mapping): (row: Row) => string {
  function readName(row: Row): string {
    const name = cleanName(row.cell(columns.name));
    return surnameFirst ? name.replace(SURNAME_FIRST_PATTERN, '$<givenNames> $<surname> ') : name;
  }
  const replacements = Object.entries(replaceInNames).map(([words, by]) => {
    const literal = words.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');
    return { words: new RegExp(`(?<![\\p{L}\\d])${literal}(?![\\p{L}\\d])`, 'giu'), by };
  });
  return row =>
    replacements.reduce(
      (name, { words, by }) =>
        name
          .replace(words, () => by)
          .replace('  ', ' ')
          .trim(),
      readName(row),
    );
}

/** A file without a key column is keyed by name and state. Spreadsheets turn 012 into 12 or 12.0. */
export function keyOf({ cell }: Row, name: string, { columns }: Mapping): string {
  const parts = columns.key?.map(column => cell(column).replace(/^0{0,9}(\d+)(?:\.0+)?$/, '$1'));
  if (parts) return parts.join(' ').trim();
  return name && `${name} ${stateCode(cell(columns.state)) ?? cell(columns.state)}`;
}

/** A yes may carry a remark, as in "Yes - bank fishing only". A value that is neither is reported. */
export function amenitiesOf({ cell }: Row, { amenities }: Mapping): Amenity[] {
  const ticked = amenities.yesNoColumns.flatMap((column): Amenity | [] => {
    const value = cell(column);
    if (NO.test(value)) return [];
    const yes = YES.exec(value);
    return yes
      ? { word: column, description: yes[1] }
      : { word: `${column} with the value "${value}"` };
  });
  const listed = amenities.separators
    .reduce((text, separator) => text.replaceAll(separator, '\n'), cell(amenities.column))
    .split('\n')
    .flatMap(word => (word.trim() ? { word: word.trim() } : []));
  return [...ticked, ...listed];
}

export function landTypeOf(row: Row, mapping: Mapping): LandType {
  return (mapping.landTypeWhen.find(rule => holds(rule, row)) ?? mapping).landType;
}

export function reasonToLeaveOut(row: Row, { leaveOut, amenities }: Mapping): string | undefined {
  if (labelDeniesAccess(row.cell(amenities.column))) return 'no public access';
  const rule = leaveOut.find(each => holds(each, row));
  return (
    rule &&
    (rule.reason ?? `left out by the mapping, as ${rule.column} is "${row.cell(rule.column)}"`)
  );
}

/** Compares whole words, whatever their case and punctuation. */
function holds({ column, is = [], contains = [] }: Condition, row: Row): boolean {
  const spaced = (text: string): string => ` ${plainWords(text).join(' ')} `;
  const value = spaced(row.cell(column));
  return (
    is.some(text => value === spaced(text)) || contains.some(text => value.includes(spaced(text)))
  );
}
