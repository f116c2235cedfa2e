/** Applies a mapping's rules to one row: its amenities, its land type, and whether to leave it out. */
import type { LandType } from '@nearlands/contract';
import { labelDeniesAccess } from '../cleaning/access';
import type { Amenity } from '../cleaning/activities';
import { plainWords } from '../cleaning/text';
import type { Row } from '../files/table';
import type { Condition, Mapping } from './mapping';

const YES = /^(?:y|t|true|x|✓|✔|0*[1-9]\d*(?:[.,]\d+)?|0?[.,]0*[1-9]\d*|yes\b[\s,:;.–-]*(.*))$/is;
const NO = /^(?:|n|f|false|0+(?:[.,]0+)?|no\b.*|none|n\/?a|null|<null>|unknown|-+)$/is;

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
