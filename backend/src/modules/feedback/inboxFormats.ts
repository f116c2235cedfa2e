/** Writes inbox items for a terminal, a spreadsheet or a program. In each, a message stays text. */
import { stringify } from 'csv-stringify/sync';
import { terminalText } from '../../commands/terminalText';
import type { InboxItem } from './inbox';

export type InboxFormat = (items: AsyncIterable<InboxItem>) => AsyncGenerator<string>;

const CSV_COLUMNS: (keyof InboxItem)[] = [
  'id',
  'receivedAt',
  'doneAt',
  'category',
  'placeId',
  'placeName',
  'message',
];

export const asListing: InboxFormat = async function* (items) {
  let count = 0;
  for await (const item of items) {
    count++;
    const time = `${item.receivedAt.toISOString().slice(0, 16).replace('T', ' ')} UTC`;
    const place = item.placeId && `${item.placeName ?? 'Not listed'} (${item.placeId})`;
    const heading = [item.id, time, item.category, item.doneAt && 'done', place].filter(Boolean);
    const message = multilineText(item.message).replaceAll('\n', '\n    ');
    yield `${terminalText(heading.join('  '))}\n    ${message}\n\n`;
  }
  yield count === 0 ? 'No feedback to show.\n' : `${itemCount(count)}.\n`;
};

export const asJson: InboxFormat = async function* (items) {
  yield '[';
  let separator = '\n';
  for await (const item of items) {
    yield separator + terminalText(JSON.stringify(item));
    separator = ',\n';
  }
  yield '\n]\n';
};

export const asCsv: InboxFormat = async function* (items) {
  // Excel reads UTF-8 only after a byte order mark.
  yield stringify([CSV_COLUMNS], { bom: true });
  for await (const item of items) {
    const cells = CSV_COLUMNS.map(column => item[column]).map(value =>
      value instanceof Date ? value.toISOString() : multilineText(value ?? ''),
    );
    yield stringify([cells], { quoted: true, escape_formulas: true });
  }
};

export function itemCount(count: number): string {
  return count === 1 ? '1 item' : `${count} items`;
}

/** Safe for a terminal, with its tabs and line breaks left as they are. */
function multilineText(text: string): string {
  return text
    .split(/(\r?\n|\t)/)
    .map((part, index) => (index % 2 === 0 ? terminalText(part) : part))
    .join('');
}
